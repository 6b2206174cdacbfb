/** A cursor is `epoch * EPOCH_FACTOR + sequence`. */
export const EPOCH_FACTOR = 2 ** 32;

/** Keeps every cursor a safe integer. */
export const MAX_EPOCH = 2 ** 21 - 1;

/** Returns the start of the feed in the epoch of `cursor`. Unlike null, it still lets the server report a restore. */
export function rewindCursor(cursor: number): number {
  return cursor - (cursor % EPOCH_FACTOR);
}
