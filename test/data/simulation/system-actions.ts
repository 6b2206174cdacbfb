import assert from 'node:assert/strict';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { createBackup, restoreBackup } from '../../support/backups';
import { endShare, shareWith } from '../../support/sharing';
import { checkConvergence, loadDeviceRecords, loadServerRecords } from './invariants';

const CLOCK_ERRORS_MS = [0, 2 * MINUTE_MS, -2 * MINUTE_MS, 3 * DAY_MS, -3 * DAY_MS];

/** Resolves to whether the device has nothing left to send. */
export async function syncDevice(simulation, device) {
  if (device.isSyncing) return false;
  simulation.logEvent('sync', device.label);
  device.isSyncing = true;
  await simulation.network.runAs(device, device.account.sync.syncRecords);
  device.isSyncing = false;

  const { failure } = device.account.sync.status.getValue();
  if (failure === 'offline' && simulation.network.hasFaults) return false;
  assert.equal(failure, null);
  device.isClockKnown = true;
  if ((await device.loadUnsentWork()).changeCount > 0) return false;
  await checkConvergence(device, await loadServerRecords(simulation.server), simulation.access);
  return true;
}

export async function restartDevice(simulation, device) {
  if (device.isSyncing) return;
  simulation.logEvent('restart', device.label);
  await device.restartApp();
}

export function changeClock(simulation, device) {
  device.clockError = simulation.random.drawItem(CLOCK_ERRORS_MS);
  device.isClockKnown = false;
  simulation.logEvent('clockChange', device.label, device.clockError);
}

export function replayPush(simulation) {
  return simulation.network.replayPush();
}

/** Sharing a target again changes its role. */
export async function shareTarget(simulation) {
  const { random, access, users } = simulation;
  const targets = [...(await loadServerRecords(simulation.server)).values()]
    .filter(({ table, deleted }) => ['apiaries', 'hives'].includes(table) && !deleted)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  const target = random.drawItem(targets);
  if (!target) return;
  const owner = users.find((user) => user.id === target.ownerId);
  const member = random.drawItem(users.filter((user) => user !== owner));
  const role = random.drawItem(['editor', 'editor', 'editor', 'viewer']);
  simulation.logEvent('share', target.table, target.id, `user${users.indexOf(member)}`, role);

  const id = await shareWith(owner, member, { [target.table === 'hives' ? 'hiveId' : 'apiaryId']: target.id }, role);
  const otherShares = access.shares.filter((share) => share.id !== id);
  access.shares = [...otherShares, { id, ownerId: owner.id, userId: member.id, targetId: target.id, role }];
  simulation.markPermittedEdits();
}

export async function revokeShare(simulation) {
  const { random, access, users } = simulation;
  const share = random.drawItem(access.shares);
  if (!share) return;
  simulation.logEvent('revocation', share.targetId, `user${users.findIndex((user) => user.id === share.userId)}`);
  await endShare(
    users.find((user) => user.id === share.ownerId),
    share.id,
  );
  access.shares = access.shares.filter((other) => other !== share);
}

export async function backUpServer(simulation) {
  simulation.logEvent('backup');
  const { server, access } = simulation;
  simulation.backup = {
    tables: await createBackup(server),
    records: await loadServerRecords(server),
    shares: access.shares,
  };
}

export async function restoreServer(simulation) {
  simulation.logEvent('restore');
  const { backup, devices } = simulation;
  const recordsByDevice = new Map();
  for (const device of devices) recordsByDevice.set(device, await loadDeviceRecords(device));
  // A revoked member's device has deleted the record. Their edit survives only in the backup or with the owner.
  for (const edit of simulation.edits.filter(({ device, id }) => !recordsByDevice.get(device).has(id))) {
    const ownerCopies = devices
      .filter(({ store }) => store.userId === edit.ownerId)
      .map((device) => recordsByDevice.get(device));
    const hasCopy = [backup.records, ...ownerCopies].some(
      (records) => records.get(edit.id)?.[edit.field] === edit.value,
    );
    edit.isUnrecoverable ||= edit.field === 'deleted' || !hasCopy;
  }
  await restoreBackup(simulation.server, backup.tables);
  simulation.access.shares = backup.shares;
  simulation.markPermittedEdits();
}
