import { createHash, randomBytes } from 'node:crypto';
import { encodeId, ID_LENGTH } from '../domain/id';

export function createId(): string {
  return encodeId(randomBytes(ID_LENGTH));
}

/** Returns the same id for the same `parts`. */
export function hashToId(parts: unknown[]): string {
  return encodeId(createHash('sha256').update(JSON.stringify(parts)).digest());
}
