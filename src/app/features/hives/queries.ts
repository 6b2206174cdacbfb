import { indexById } from '../../../domain/collections';
import { assessHiveCondition, type HiveCondition } from '../../../domain/hives/hive-condition';
import type { Apiary, Hive } from '../../../domain/records/registry';
import { isTaskOverdue } from '../../../domain/tasks/overdue';
import type { VisitSummary } from '../../../domain/visits/visit-summary';
import { type Access, loadAccess } from '../../data/access';
import type { Reader } from '../../data/reader';
import { loadVisitSummaries } from '../../data/visit-summaries';

export interface HiveOverview {
  hive: Hive;
  summary: VisitSummary | null;
  condition: HiveCondition;
}

export interface HiveDetail extends HiveOverview {
  apiary: Apiary | null;
  access: Access;
}

export async function loadHiveOverviews(reader: Reader, hives: Hive[], now: number): Promise<HiveOverview[]> {
  const hiveIds = hives.map((hive) => hive.id);
  const [summaries, apiaries, openTasks, urgentAlerts] = await Promise.all([
    loadVisitSummaries(reader, hiveIds),
    reader.listRecords('apiaries', { id: [...new Set(hives.map((hive) => hive.apiaryId))] }),
    reader.listRecords('tasks', { status: 'open', hiveId: hiveIds }),
    reader.listRecords('alerts', { urgent: true, acknowledged: false }),
  ]);
  const apiariesById = indexById(apiaries);
  const overdueHiveIds = new Set(openTasks.filter((task) => isTaskOverdue(task, now)).map((task) => task.hiveId));
  const alertedHiveIds = new Set(urgentAlerts.map((alert) => alert.hiveId));

  return hives.map((hive) => {
    const summary = summaries.get(hive.id) ?? null;
    const condition = assessHiveCondition({
      status: hive.status,
      summary,
      hasOverdueTask: overdueHiveIds.has(hive.id),
      hasUrgentAlert: alertedHiveIds.has(hive.id),
      latitude: apiariesById.get(hive.apiaryId)?.lat ?? null,
      now,
    });
    return { hive, summary, condition };
  });
}

export async function loadHiveDetail(reader: Reader, hiveId: string, now: number): Promise<HiveDetail | null> {
  const [overview] = await loadHiveOverviews(reader, await reader.listRecords('hives', { id: hiveId }), now);
  if (!overview) return null;
  const [apiary, access] = await Promise.all([
    reader.findRecord('apiaries', overview.hive.apiaryId),
    loadAccess(reader),
  ]);
  return { ...overview, apiary, access };
}
