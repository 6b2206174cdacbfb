import { createHmac, timingSafeEqual } from 'node:crypto';

/** The first element names the purpose, so that a signature made for one use is invalid for any other. */
export type SignedMessage = [purpose: string, ...values: (string | number)[]];

export function signMessage(secret: string, message: SignedMessage): string {
  return createHmac('sha256', secret).update(JSON.stringify(message)).digest('base64url');
}

/** Returns a 256-bit key that serves `purpose` only. */
export function deriveKey(secret: string, purpose: string): Uint8Array {
  return Buffer.from(signMessage(secret, [purpose]), 'base64url');
}

export function verifySignature(secret: string, message: SignedMessage, signature: string): boolean {
  const expected = Buffer.from(signMessage(secret, message));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
