export const MEBIBYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 60;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_HIVES_PER_ACTION = 5000;
/** With fewer living colonies, rounds and the label scanner have no button on the main screens. */
export const MIN_COLONIES_FOR_SHORTCUTS = 4;

export const MAX_PHOTOS_PER_VISIT = 10;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_PHOTO_BYTES = 10 * MEBIBYTE;

export const MAX_PUSH_RECORDS = 5000;
export const MAX_PUSH_BYTES = 32 * MEBIBYTE;
/** Fields per record that a newer app version may send and this version stores without knowing them. */
export const MAX_UNKNOWN_FIELDS = 32;
