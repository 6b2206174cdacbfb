import type { Row } from '../../src/domain/records/row';

// The parts of LokiJS that this directory uses. The package has no types.

export type LokiRow = Row & { $loki: number };

export interface LokiCollection {
  name: string;
  maxId: number;
  /** Set for a new collection, and by any change to its rows or indices. */
  dirty: boolean;
  /** The `$loki` of each row that was inserted, updated or removed. */
  dirtyIds: number[];
  /** When false, a write only marks the indices as dirty, and the next query that needs one rebuilds it. */
  adaptiveBinaryIndices: boolean;
  binaryIndices: Record<string, { dirty: boolean }>;
  get(lokiId: number): LokiRow | null;
  by(uniqueField: 'id', value: string): LokiRow | undefined;
}

export interface Loki {
  collections: LokiCollection[];
  getCollection(name: string): LokiCollection;
}
