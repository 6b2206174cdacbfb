const ID_ALPHABET = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

export const ID_LENGTH = 16;
export const ID_PATTERN = /^[a-zA-Z0-9]{16}$/;

/** Encodes the first `ID_LENGTH` of `bytes` (random or a digest) as a record id. */
export function encodeId(bytes: Uint8Array): string {
  return Array.from(bytes.subarray(0, ID_LENGTH), (byte) => ID_ALPHABET[byte % ID_ALPHABET.length]).join('');
}

/** An arbitrary base-62 number, coprime to 62, so that a chain of successors never returns to an earlier id. */
const SUCCESSOR_INCREMENT = 'Mt4xQ9cLw2ZrG7nb';

/** Returns the id that every device gives to the record that follows `id`. */
export function deriveSuccessorId(id: string): string {
  return deriveId(id, SUCCESSOR_INCREMENT);
}

/** Returns `id` plus `offset`, in base 62. Both have `ID_LENGTH` digits. */
export function deriveId(id: string, offset: string): string {
  const digits = new Uint8Array(ID_LENGTH);
  let carry = 0;
  for (let index = ID_LENGTH - 1; index >= 0; index -= 1) {
    const sum = ID_ALPHABET.indexOf(id.charAt(index)) + ID_ALPHABET.indexOf(offset.charAt(index)) + carry;
    digits[index] = sum % ID_ALPHABET.length;
    carry = Math.floor(sum / ID_ALPHABET.length);
  }
  return encodeId(digits);
}

/** The number 1, as an id. */
const UNIT_ID = 'aaaaaaaaaaaaaaab';

/**
 * Returns `id` minus `sourceAccountId` plus `targetAccountId`: the id of a record's copy in another account.
 * It maps one account's id to the other's, is reversible, and keeps derived ids in step with their sources.
 */
export function translateId(id: string, sourceAccountId: string, targetAccountId: string): string {
  const complement = encodeId(
    Uint8Array.from([...sourceAccountId], (digit) => ID_ALPHABET.length - 1 - ID_ALPHABET.indexOf(digit)),
  );
  return [complement, UNIT_ID, targetAccountId].reduce(deriveId, id);
}

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}
