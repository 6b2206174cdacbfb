import type { Coordinates } from '../../src/domain/coordinates';
import type { ServerContext } from '../../src/server/context';
import { pushChanges } from '../../src/server/features/sync/push';
import { PushBatcher } from '../../src/server/features/sync/push-batcher';
import type { ChangeSet } from '../change-set';
import type { SeededRandom } from '../random';

export const DEMO_EMAIL = 'demo@example.org';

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

export async function pushDemoRecords(context: ServerContext, userId: string, { changes }: ChangeSet): Promise<void> {
  const { rejected, deferred } = await pushChanges(new PushBatcher(context), userId, changes);
  const [failure] = [...rejected, ...deferred];
  if (failure) throw new Error(`A demo record was not stored: ${JSON.stringify(failure)}`);
}
