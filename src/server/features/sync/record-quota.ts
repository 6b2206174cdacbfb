import type { Row } from '../../../domain/records/row';

export function countJsonBytes(value: object | undefined): number {
  return value ? Buffer.byteLength(JSON.stringify(value)) : 0;
}

/** Stamps are left out, because a deletion or a shorter text adds one too. */
export function isLargerRow(next: Row, current: Row | undefined): boolean {
  return !current || countJsonBytes({ ...next, stamps: '' }) > countJsonBytes({ ...current, stamps: '' });
}
