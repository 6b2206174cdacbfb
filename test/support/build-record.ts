import { createValues } from '../../src/domain/records/row';
import { createId } from '../../src/server/create-id';

/** Builds a record as a query returns it, with the defaults of its declaration. */
export function buildRecord(table, fields) {
  return { id: createId(), createdAt: 0, deleted: false, ownerId: 'owner', ...createValues(table), ...fields };
}
