import { groupByKey, indexById } from '../../../domain/collections';
import { assessHiveCondition, getDisplayStatus, type HiveCondition } from '../../../domain/hives/hive-condition';
import type { Apiary, Hive, RecordOf, Treatment } from '../../../domain/records/registry';
import { isSensorOffline } from '../../../domain/sensors/reading';
import { isTaskOverdue } from '../../../domain/tasks/overdue';
import type { VisitSummary } from '../../../domain/visits/visit-summary';
import { type Access, loadAccess } from '../../data/access';
import type { Reader } from '../../data/reader';
import { loadSyncHorizon } from '../../data/sync/sync-state';
import { loadVisitSummaries } from '../../data/visit-summaries';
import { listRunningTreatments } from '../treatments/queries';

export interface HiveOverview {
  hive: Hive;
  summary: VisitSummary | null;
  condition: HiveCondition;
  sensor: RecordOf<'sensors'> | null;
  hasOfflineSensor: boolean;
  runningTreatments: Treatment[];
}

export interface HiveDetail extends HiveOverview {
  apiary: Apiary | null;
  access: Access;
  /** Whether it has a varroa count or a feeding. */
  hasHealthRecords: boolean;
}

export async function loadHiveOverviews(reader: Reader, hives: Hive[], now: number): Promise<HiveOverview[]> {
  const hiveIds = hives.map((hive) => hive.id);
  const [summaries, apiaries, openTasks, urgentAlerts, sensors, runningTreatments] = await Promise.all([
    loadVisitSummaries(reader, hives),
    reader.listRecords('apiaries', { id: [...new Set(hives.map((hive) => hive.apiaryId))] }),
    reader.listRecords('tasks', { status: 'open', hiveId: hiveIds }),
    reader.listRecords('alerts', { urgent: true, acknowledged: false }),
    reader.listRecords('sensors', { id: hives.flatMap((hive) => hive.sensorId ?? []) }),
    listRunningTreatments(reader),
  ]);
  // Read only when it matters, because every draft and sync would then run this query again.
  const syncHorizon = sensors.some((sensor) => isSensorOffline(sensor, now)) ? await loadSyncHorizon(reader, now) : now;
  const apiariesById = indexById(apiaries);
  const sensorsByHiveId = new Map(sensors.map((sensor) => [sensor.hiveId, sensor]));
  const treatmentsByHive = groupByKey(runningTreatments, (treatment) => treatment.hiveId);
  const overdueHiveIds = new Set(openTasks.filter((task) => isTaskOverdue(task, now)).map((task) => task.hiveId));
  const alertedHiveIds = new Set(urgentAlerts.map((alert) => alert.hiveId));

  return hives.map((hive) => {
    const summary = summaries.get(hive.id) ?? null;
    const condition = assessHiveCondition({
      status: getDisplayStatus(hive),
      summary,
      hasOverdueTask: overdueHiveIds.has(hive.id),
      hasUrgentAlert: alertedHiveIds.has(hive.id),
      latitude: apiariesById.get(hive.apiaryId)?.lat ?? null,
      now,
    });
    const sensor = sensorsByHiveId.get(hive.id) ?? null;
    return {
      hive,
      summary,
      condition,
      sensor,
      hasOfflineSensor: sensor !== null && isSensorOffline(sensor, syncHorizon),
      runningTreatments: treatmentsByHive.get(hive.id) ?? [],
    };
  });
}

export async function loadHiveDetail(reader: Reader, hiveId: string, now: number): Promise<HiveDetail | null> {
  const [overview] = await loadHiveOverviews(reader, await reader.listRecords('hives', { id: hiveId }), now);
  if (!overview) return null;
  const [apiary, access, varroaRows, feedingRows] = await Promise.all([
    reader.findRecord('apiaries', overview.hive.apiaryId),
    loadAccess(reader),
    reader.findRows('varroa_counts', { hiveId, deleted: false }),
    reader.findRows('feedings', { hiveId, deleted: false }),
  ]);
  return { ...overview, apiary, access, hasHealthRecords: varroaRows.length + feedingRows.length > 0 };
}
