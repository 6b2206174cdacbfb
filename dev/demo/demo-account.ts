import type { ServerContext } from '../../src/server/context';
import { findOrCreateUser } from '../../src/server/features/accounts/users';
import { pushChanges } from '../../src/server/features/sync/push';
import { ChangeSet } from '../change-set';
import { SeededRandom } from '../random';
import { addDemoApiaries } from './demo-apiaries';
import { addDemoHarvests } from './demo-harvests';
import { addDemoInventory } from './demo-inventory';
import type { DemoPlan } from './demo-plan';
import { addDemoScales } from './demo-scales';
import { addDemoTasks } from './demo-tasks';
import { addDemoVisits } from './demo-visits';

export const DEMO_EMAIL = 'demo@example.org';

const DEMO_PARTS: ((plan: DemoPlan) => void | Promise<void>)[] = [
  addDemoApiaries,
  addDemoVisits,
  addDemoHarvests,
  addDemoTasks,
  addDemoInventory,
  addDemoScales,
];

/** Fills the demo account through the same push as any device, unless it already holds records. */
export async function createDemoAccount(context: ServerContext): Promise<void> {
  const { id: userId } = await findOrCreateUser(context.db, DEMO_EMAIL, 'en');
  if (await context.db.selectFrom('records').select('id').where('owner_id', '=', userId).limit(1).executeTakeFirst())
    return;

  const year = new Date().getFullYear();
  const plan: DemoPlan = {
    userId,
    changeSet: new ChangeSet(),
    random: new SeededRandom(7),
    now: Date.now(),
    seasons: [year - 2, year - 1, year],
    apiaries: [],
    afterPush: [],
  };
  for (const addPart of DEMO_PARTS) await addPart(plan);

  const { rejected, deferred } = await pushChanges(context, userId, plan.changeSet.changes);
  const [failure] = [...rejected, ...deferred];
  if (failure) throw new Error(`A demo record was not stored: ${JSON.stringify(failure)}`);
  for (const runStep of plan.afterPush) await runStep(context);
}
