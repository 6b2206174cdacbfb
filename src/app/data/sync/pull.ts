import { TABLE_NAMES } from '../../../domain/records/registry';
import type { PullResponse } from '../../../domain/sync/protocol';
import { SECOND_MS } from '../../../domain/time';
import { NetworkError } from '../api/http';
import { applyPulledRows } from './pulled-rows';
import { postSyncRequest, type SyncRun } from './sync-context';
import { loadSyncState, PULL_TIME_RESOLUTION_MS, putSyncState } from './sync-state';

const CLOCK_TOLERANCE_MS = SECOND_MS;

/** The server read its clock between `sentAt` and now. The offset changes only when that interval rules it out. */
function estimateClockOffset(currentOffset: number, serverTime: number, sentAt: number): number {
  const minOffset = serverTime - Date.now();
  const maxOffset = serverTime - sentAt;
  const isPlausible =
    currentOffset >= minOffset - CLOCK_TOLERANCE_MS && currentOffset <= maxOffset + CLOCK_TOLERANCE_MS;
  return isPlausible ? currentOffset : Math.round((minOffset + maxOffset) / 2);
}

/** Pulls one page, and stores it in one transaction with its cursor. */
async function pullPage(context: SyncRun): Promise<PullResponse> {
  const { database, userId } = context.store;
  const state = await loadSyncState(database);
  const sentAt = Date.now();
  const page = await postSyncRequest<PullResponse>(context, '/sync/pull', { lastPulledAt: state.cursor });
  if (!page?.changes || !page.timestamp) throw new NetworkError('The pull response lacks changes or timestamp.');

  const clockOffset = estimateClockOffset(state.clockOffset, page.serverTime, sentAt);
  const isPullTimeCurrent = Math.abs(sentAt - state.pulledAt) < PULL_TIME_RESOLUTION_MS;
  if (page.timestamp === state.cursor && clockOffset === state.clockOffset && isPullTimeCurrent) return page;
  await database.runTransaction(async (batch) => {
    for (const table of TABLE_NAMES) {
      const rows = page.changes[table]?.updated;
      if (rows) await applyPulledRows({ ...context, batch, state }, table, rows);
    }
    const hasCompletedFirstSync = state.hasCompletedFirstSync || !page.hasMore;
    const pulledAt = page.hasMore ? state.pulledAt : sentAt;
    putSyncState(batch, { ...state, userId, cursor: page.timestamp, clockOffset, hasCompletedFirstSync, pulledAt });
  });
  return page;
}

export async function pullChanges(context: SyncRun, onProgress: (fraction: number) => void): Promise<void> {
  for (let page = await pullPage(context); page.hasMore; page = await pullPage(context)) onProgress(page.progress);
}
