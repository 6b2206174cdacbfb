import { resolveGrants } from '../../../domain/access/grants';
import type { Hive } from '../../../domain/records/registry';
import { mergeFindings } from '../../../domain/sensors/alert-merging';
import { isAlertMuted, isPartOfNotifiedBacklog } from '../../../domain/sensors/alert-policy';
import { describeAlert } from '../../../domain/sensors/alert-text';
import { type Alert, type Finding, isUrgentCause } from '../../../domain/sensors/finding';
import { createId } from '../../create-id';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { loadSharingState } from '../sync/sharing-state';
import type { WriteTransaction } from '../sync/write-transaction';
import type { SensorSubject } from './sensor-findings';

type PushedAlert = Pick<Alert, 'id' | 'kind' | 'cause' | 'value' | 'at' | 'eventAt' | 'rungAt'>;

async function listRecipientIds({ client }: WriteTransaction, hive: Hive): Promise<string[]> {
  const ownerId = String(hive.ownerId);
  const { shares, hives } = await loadSharingState(client, ownerId);
  const memberIds = [...new Set(shares.map(({ userId }) => userId))];
  return [ownerId, ...memberIds.filter((userId) => resolveGrants(userId, shares, hives).hiveRoles.has(hive.id))];
}

async function pushAlert(transaction: WriteTransaction, hive: Hive, alert: PushedAlert): Promise<void> {
  const apiary = await transaction.findRecord('apiaries', hive.apiaryId);
  for (const userId of await listRecipientIds(transaction, hive)) {
    await enqueueNotification(transaction.db, {
      userId,
      category: 'alert',
      isUrgent: alert.rungAt !== null,
      collapseKey: `alert-${alert.id}`,
      path: `/hives/${hive.id}?tab=sensors`,
      buildText(recipient) {
        const { fact, explanation } = describeAlert(alert, hive.name, recipient);
        return { title: `${hive.name} · ${apiary?.name}`, body: `${fact} ${explanation}` };
      },
    });
  }
}

/** The owner's account lock makes two workers take turns, so the second one finds the alert of the first. */
export async function raiseAlerts(
  transaction: WriteTransaction,
  { sensor, hive }: SensorSubject,
  findings: Finding[],
): Promise<void> {
  const { now } = transaction;
  const storedAlerts = await transaction.findRecords('alerts', 'hive_id', [hive.id]);
  const reportedAlerts: Pick<Alert, 'kind' | 'rungAt'>[] = [...storedAlerts];
  // Newest first, so that a backlog's urgent push is for its latest event.
  for (const { id, at, finding } of mergeFindings(storedAlerts, findings).reverse()) {
    const { kind, cause, value } = finding;
    const isMuted = isAlertMuted(hive, kind);
    const urgent = isUrgentCause(cause) && !isMuted;
    const rungAt = urgent && !isPartOfNotifiedBacklog(finding, reportedAlerts, now) ? now : null;
    reportedAlerts.push({ kind, rungAt });

    const alertId = id ?? createId();
    const report = { kind, cause, value, at, eventAt: finding.at, rungAt };
    // A quiet alert that only gains its cause is not announced a second time.
    const isAnnounced = id === null || urgent;
    await transaction.editRecord({
      table: 'alerts',
      id: alertId,
      fields: {
        ...report,
        ownerId: hive.ownerId,
        hiveId: hive.id,
        sensorId: sensor.id,
        urgent,
        ...(isAnnounced && { acknowledged: isMuted }),
      },
    });
    if (isAnnounced && !isMuted) await pushAlert(transaction, hive, { id: alertId, ...report });
  }
}
