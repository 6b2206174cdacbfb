import { indexById } from '../../../domain/collections';
import type { Hive } from '../../../domain/records/registry';
import { isAlertActive } from '../../../domain/sensors/alert-policy';
import type { Alert } from '../../../domain/sensors/finding';
import { loadAccess } from '../../data/access';
import type { Reader } from '../../data/reader';

export interface AlertItem {
  alert: Alert;
  hive: Hive;
  apiaryName: string;
  isActive: boolean;
  canAcknowledge: boolean;
}

/** Newest first. Leaves out the alerts of deleted hives. */
async function loadAlertItems(reader: Reader, alerts: Alert[], now: number): Promise<AlertItem[]> {
  if (alerts.length === 0) return [];
  const [hivesById, apiariesById, access] = await Promise.all([
    reader.listRecords('hives', { id: [...new Set(alerts.map((alert) => alert.hiveId))] }).then(indexById),
    reader.listWithDeleted('apiaries').then(indexById),
    loadAccess(reader),
  ]);
  return [...alerts]
    .sort((left, right) => right.at - left.at)
    .flatMap((alert) => {
      const hive = hivesById.get(alert.hiveId);
      if (!hive) return [];
      const isActive = isAlertActive(alert, now);
      const canAcknowledge = isActive && access.canEdit('alerts', alert, { acknowledged: true });
      return { alert, hive, apiaryName: apiariesById.get(hive.apiaryId)?.name ?? '', isActive, canAcknowledge };
    });
}

/** Urgent alerts come first. */
export async function listActiveAlerts(reader: Reader, now: number): Promise<AlertItem[]> {
  const alerts = await reader.listRecords('alerts', { acknowledged: false });
  const items = await loadAlertItems(
    reader,
    alerts.filter((alert) => isAlertActive(alert, now)),
    now,
  );
  return [...items.filter(({ alert }) => alert.urgent), ...items.filter(({ alert }) => !alert.urgent)];
}

export async function listHiveAlerts(reader: Reader, hiveId: string, now: number): Promise<AlertItem[]> {
  return loadAlertItems(reader, await reader.listRecords('alerts', { hiveId }), now);
}
