import { randomBytes } from 'node:crypto';
import { encodeId, ID_LENGTH } from '../domain/id';

export function createId(): string {
  return encodeId(randomBytes(ID_LENGTH));
}
