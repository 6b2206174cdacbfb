import { MAX_LINE_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import type { Field, Fields } from './declaration';

export const NAME_FIELD = { kind: 'text', max: MAX_NAME_LENGTH, required: true } as const satisfies Field;
export const LINE_FIELD = { kind: 'text', max: MAX_LINE_LENGTH } as const satisfies Field;
export const NOTES_FIELD = { kind: 'text', max: MAX_NOTES_LENGTH, searchable: true } as const satisfies Field;

/** The `hiveId` of a table whose scope is `hiveChild`. */
export const PARENT_HIVE_FIELD = {
  kind: 'id',
  parent: 'hives',
  required: true,
  indexed: true,
  immutable: true,
} as const satisfies Field;

/** Shared by the records that one entry wrote on several hives. Null when it wrote one. */
export const GROUP_FIELD = { kind: 'id', indexed: true } as const satisfies Field;

/** Fields that every synced record has. */
export const BASE_FIELDS = {
  createdAt: { kind: 'instant' },
  deleted: { kind: 'boolean', default: false },
  ownerId: { kind: 'id', serverOwned: true },
  authorId: { kind: 'id', serverOwned: true },
  // Blank when the author is the owner.
  authorName: { ...LINE_FIELD, serverOwned: true },
} as const satisfies Fields;
