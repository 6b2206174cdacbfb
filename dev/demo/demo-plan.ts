import type { Coordinates } from '../../src/domain/coordinates';
import type { ServerContext } from '../../src/server/context';
import type { ChangeSet } from '../change-set';
import type { SeededRandom } from '../random';

export interface DemoApiary extends Coordinates {
  id: string;
  hiveIds: string[];
}

/** What each part of the demo account receives. */
export interface DemoPlan {
  userId: string;
  changeSet: ChangeSet;
  random: SeededRandom;
  now: number;
  /** Two past years and the current one. */
  seasons: number[];
  apiaries: DemoApiary[];
  /** Steps that need the records to be stored first. */
  afterPush: ((context: ServerContext) => Promise<void>)[];
}
