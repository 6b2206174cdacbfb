import type { Invitation } from '../../src/domain/sharing/invitation';
import { DAY_MS } from '../../src/domain/time';
import type { ServerContext } from '../../src/server/context';
import { findOrCreateUser } from '../../src/server/features/accounts/users';
import { inviteUser } from '../../src/server/features/sharing/invitations';
import { ACCEPT_SHARE, changeShare } from '../../src/server/features/sharing/share-changes';
import { ChangeSet } from '../change-set';
import { DEMO_EMAIL, type DemoPlan, pushDemoRecords } from './demo-plan';

async function createAcceptedShare(context: ServerContext, ownerId: string, memberId: string, invitation: Invitation) {
  for (const shareId of await inviteUser(context, ownerId, invitation))
    await changeShare(context, memberId, shareId, ACCEPT_SHARE);
}

/** An employee edits the first apiary. A neighbour views one of its hives, and has sent an invitation in return. */
export function addDemoSharing({ userId, apiaries: [apiary], now, afterPush }: DemoPlan): void {
  const hiveId = apiary?.hiveIds[0];
  afterPush.push(async (context) => {
    const employee = await findOrCreateUser(context.db, 'editor@example.org', 'en', 'Demo employee');
    await createAcceptedShare(context, userId, employee.id, {
      apiaryId: apiary?.id,
      email: employee.email,
      role: 'editor',
    });
    const employeeChanges = new ChangeSet();
    employeeChanges.addRecord('visits', {
      hiveId,
      at: now - 3 * DAY_MS,
      notes: 'The wind had lifted the roof. Strapped it down.',
    });
    await pushDemoRecords(context, employee.id, employeeChanges);

    const neighbor = await findOrCreateUser(context.db, 'viewer@example.org', 'en', 'Demo neighbour');
    await createAcceptedShare(context, userId, neighbor.id, { hiveId, email: neighbor.email, role: 'viewer' });
    const neighborChanges = new ChangeSet();
    const apiaryId = neighborChanges.addRecord('apiaries', { name: 'Les Tilleuls', lat: 44.7041, lon: 5.0712 });
    for (const name of ['Bleue', 'Jaune']) neighborChanges.addRecord('hives', { apiaryId, name, type: 'Warré' });
    await pushDemoRecords(context, neighbor.id, neighborChanges);
    await inviteUser(context, neighbor.id, { apiaryId, email: DEMO_EMAIL, role: 'editor' });
  });
}
