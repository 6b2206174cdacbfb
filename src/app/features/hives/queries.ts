import { indexById } from '../../../domain/collections';
import { assessHiveCondition, type HiveCondition } from '../../../domain/hives/hive-condition';
import type { Apiary, Hive, RecordOf } from '../../../domain/records/registry';
import { isSensorOffline } from '../../../domain/sensors/reading';
import { isTaskOverdue } from '../../../domain/tasks/overdue';
import type { VisitSummary } from '../../../domain/visits/visit-summary';
import { type Access, loadAccess } from '../../data/access';
import type { Reader } from '../../data/reader';
import { loadVisitSummaries } from '../../data/visit-summaries';

export interface HiveOverview {
  hive: Hive;
  summary: VisitSummary | null;
  condition: HiveCondition;
  sensor: RecordOf<'sensors'> | null;
  hasOfflineSensor: boolean;
}

export interface HiveDetail extends HiveOverview {
  apiary: Apiary | null;
  access: Access;
}

export async function loadHiveOverviews(reader: Reader, hives: Hive[], now: number): Promise<HiveOverview[]> {
  const hiveIds = hives.map((hive) => hive.id);
  const [summaries, apiaries, openTasks, urgentAlerts, sensors] = await Promise.all([
    loadVisitSummaries(reader, hiveIds),
    reader.listRecords('apiaries', { id: [...new Set(hives.map((hive) => hive.apiaryId))] }),
    reader.listRecords('tasks', { status: 'open', hiveId: hiveIds }),
    reader.listRecords('alerts', { urgent: true, acknowledged: false }),
    reader.listRecords('sensors', { id: hives.flatMap((hive) => hive.sensorId ?? []) }),
  ]);
  const apiariesById = indexById(apiaries);
  const sensorsByHiveId = new Map(sensors.map((sensor) => [sensor.hiveId, sensor]));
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
    const sensor = sensorsByHiveId.get(hive.id) ?? null;
    return { hive, summary, condition, sensor, hasOfflineSensor: sensor !== null && isSensorOffline(sensor, now) };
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
