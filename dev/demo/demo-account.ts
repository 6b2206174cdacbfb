import type { ServerContext } from '../../src/server/context';
import { findOrCreateUser } from '../../src/server/features/accounts/users';
import { ChangeSet } from '../change-set';
import { SeededRandom } from '../random';
import { addDemoApiaries } from './demo-apiaries';
import { addDemoHarvests } from './demo-harvests';
import { addDemoHealth } from './demo-health';
import { addDemoInventory } from './demo-inventory';
import { addDemoLots } from './demo-lots';
import { DEMO_EMAIL, type DemoPlan, pushDemoRecords } from './demo-plan';
import { addDemoScales } from './demo-scales';
import { addDemoSharing } from './demo-sharing';
import { addDemoTasks } from './demo-tasks';
import { addDemoVisits } from './demo-visits';

const DEMO_PARTS: ((plan: DemoPlan) => void | Promise<void>)[] = [
  addDemoApiaries,
  addDemoVisits,
  addDemoHarvests,
  addDemoHealth,
  addDemoTasks,
  addDemoInventory,
  addDemoScales,
  addDemoSharing,
  addDemoLots,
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

  await pushDemoRecords(context, userId, plan.changeSet);
  for (const runStep of plan.afterPush) await runStep(context);
}
