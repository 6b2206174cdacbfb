import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { IDBFactory } from 'fake-indexeddb';
import { SeededRandom } from '../../../dev/random';
import { DAY_MS, SECOND_MS } from '../../../src/domain/time';
import { createSession } from '../../../src/server/features/accounts/sessions';
import { findOrCreateUser } from '../../../src/server/features/accounts/users';
import { ApiUser } from '../../support/api-user';
import { TestDevice } from '../../support/test-device';
import { AccessModel } from './access-model';
import { createApiary, createHive, createVisit, editField, moveHive, toggleDeletion } from './edit-actions';
import { FaultyNetwork } from './faulty-network';
import { checkConvergence, checkEdits, checkHiveLocations, loadServerRecords } from './invariants';
import {
  backUpServer,
  changeClock,
  replayPush,
  restartDevice,
  restoreServer,
  revokeShare,
  shareTarget,
  syncDevice,
} from './system-actions';

const ACTION_COUNT = 60;
/** The user of each device. */
const USER_INDEXES = [0, 0, 1, 2];
const MAX_FINAL_ROUNDS = 3;

const WEIGHTED_ACTIONS = [
  [syncDevice, 28],
  [editField, 24],
  [createVisit, 8],
  [toggleDeletion, 7],
  [moveHive, 6],
  [shareTarget, 5],
  [createHive, 4],
  [changeClock, 4],
  [replayPush, 4],
  [restartDevice, 3],
  [revokeShare, 3],
  [createApiary, 1],
  [backUpServer, 2],
  [restoreServer, 2],
].flatMap(([action, weight]) => Array(weight).fill(action));

class Simulation {
  access = new AccessModel();
  users = [];
  devices = [];
  /** One entry per field of each saved edit. */
  edits = [];
  events = [];
  concurrentErrors = [];
  backup;

  constructor(
    readonly server,
    seed,
  ) {
    // Hashed, because the generator's outputs for consecutive seeds are correlated.
    this.random = new SeededRandom(createHash('sha256').update(String(seed)).digest().readUInt32BE());
    // The device would take an error thrown inside its request for a lost connection.
    const runConcurrentAction = () => this.runAction().catch((error) => this.concurrentErrors.push(error));
    this.network = new FaultyNetwork(this.random, this.logEvent, runConcurrentAction);
  }

  logEvent = (...event) => void this.events.push(event);

  /** An edit may reach the server at any later time, so it is forbidden only if its user never becomes an editor. */
  markPermittedEdits() {
    for (const edit of this.edits)
      edit.wasPermitted ||= this.access.canEditAnyRecord(edit.device.store.userId, edit.ownerId);
  }

  /** Skips the mailed code, which would be a tenth of a seed's requests. */
  async createApiUser(email) {
    const { context, url } = this.server;
    const user = await findOrCreateUser(context.db, email, 'en');
    return new ApiUser(url, { ...(await createSession(context, user.id)), user });
  }

  async createInitialState() {
    await this.server.context.pool.query('delete from users; delete from records; delete from feed');
    globalThis.indexedDB = new IDBFactory();
    for (const [index, userIndex] of USER_INDEXES.entries()) {
      this.users[userIndex] = await this.createApiUser(`user${userIndex}@example.org`);
      const device = await new TestDevice(this.server).startSession(this.users[userIndex]);
      this.devices.push(Object.assign(device, { label: `user${userIndex}.device${index}`, clockError: 0 }));
    }
    const [firstDevice] = this.devices;
    const actions = [
      createApiary,
      createApiary,
      createHive,
      createHive,
      createVisit,
      syncDevice,
      shareTarget,
      shareTarget,
      shareTarget,
      backUpServer,
    ];
    for (const action of actions) await action(this, firstDevice);
    await this.syncAllDevices();
  }

  async runAction() {
    this.network.serverTime += this.random.drawInteger(0, 10) * SECOND_MS;
    await this.random.drawItem(WEIGHTED_ACTIONS)(this, this.random.drawItem(this.devices));
    if (this.concurrentErrors.length > 0) throw this.concurrentErrors[0];
  }

  /** Resolves to whether every device has sent everything. */
  async syncAllDevices() {
    const results = [];
    for (const device of this.devices) results.push(await syncDevice(this, device));
    return results.every(Boolean);
  }

  async drainQueues() {
    for (let round = 1; !(await this.syncAllDevices()); round += 1) {
      assert(round < MAX_FINAL_ROUNDS, 'A sync queue never empties.');
      // Ends the wait of recovered records whose parent no device could bring back.
      if (round === MAX_FINAL_ROUNDS - 1) for (const device of this.devices) device.clockError = 40 * DAY_MS;
    }
    await this.syncAllDevices();
  }

  async checkFinalState() {
    const records = await loadServerRecords(this.server);
    checkHiveLocations(records);
    for (const device of this.devices) {
      await checkConvergence(device, records, this.access);
      await checkEdits(device, this.edits, records);
    }
  }
}

/** Deletes every account on `server`, then runs one seed. Resolves to its events. A failure lists them as its cause. */
export async function runSimulation(server, seed) {
  const simulation = new Simulation(server, seed);
  try {
    await simulation.createInitialState();
    simulation.network.hasFaults = true;
    for (let index = 0; index < ACTION_COUNT; index += 1) await simulation.runAction();
    simulation.network.hasFaults = false;
    await simulation.drainQueues();
    await simulation.checkFinalState();
    return simulation.events;
  } catch (error) {
    error.cause ??= new Error(
      `Events of seed ${seed}:\n${simulation.events.map((event) => event.join(' ')).join('\n')}`,
    );
    throw error;
  } finally {
    simulation.network.restoreGlobals();
  }
}
