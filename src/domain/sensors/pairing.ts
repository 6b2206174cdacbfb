export const SERIAL_PATTERN = /^[A-Z0-9][A-Z0-9_-]{0,39}$/;
export const PAIRING_CODE_PATTERN = /^\d{6}$/;

export function normalizeSerial(serial: string): string {
  return serial.trim().toUpperCase();
}

export interface ScaleCredentials {
  serial: string;
  secret: string;
}

export const OWN_SERIAL_PREFIX = 'OWN';

/** Whether a keeper added the scale, as opposed to the operator. */
export function isOwnScale(serial: string): boolean {
  return serial.startsWith(`${OWN_SERIAL_PREFIX}-`);
}
