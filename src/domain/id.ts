const ID_ALPHABET = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

export const ID_LENGTH = 16;
export const ID_PATTERN = /^[a-zA-Z0-9]{16}$/;

/** Encodes the first `ID_LENGTH` of `bytes` (random or a digest) as a record id. */
export function encodeId(bytes: Uint8Array): string {
  return Array.from(bytes.subarray(0, ID_LENGTH), (byte) => ID_ALPHABET[byte % ID_ALPHABET.length]).join('');
}

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}
