import { type Language, selectLanguage } from '../../../domain/language';
import type { ServerConfig } from '../../../domain/server-config';
import { notificationTerms } from '../../../domain/text/notification-terms';
import { SECOND_MS } from '../../../domain/time';
import type { Device } from '../../device';
import { hasErrorCode, NetworkError } from '../api/http';
import type { Session, SessionStore } from '../api/session-store';
import { ObservableValue } from '../observable-value';
import { loadProfile } from '../profile';
import { createSerialTask } from '../serial-task';
import type { SyncContext } from '../sync/sync-context';
import type { NotificationService, PermissionState } from './notification-service';
import { listReminders } from './reminder-queries';
import { ReminderSchedule } from './reminder-schedule';

const REPORT_TIMEOUT_MS = 5 * SECOND_MS;

/** Notifications never fail a save or a sync. The sync line already reports a missing connection or session. */
function logFailure(error: unknown): void {
  if (!(error instanceof NetworkError) && !hasErrorCode(error, 'sessionEnded')) console.warn(error);
}

/** Keeps this device's reminders and push token synchronized with the account. Its methods never reject. */
export class AccountNotifications {
  /** Null until the permission has been read. */
  readonly permission = new ObservableValue<PermissionState | null>(null);
  private readonly service: NotificationService;
  private readonly schedule: ReminderSchedule;
  private channelLanguage: Language | undefined;
  private localVersions: string[] = [];
  private lastReport: { session: Session | null; versionsJson: string } | undefined;
  private registeredSession: Session | null = null;
  private isClosed = false;

  constructor(
    private readonly context: Pick<SyncContext, 'store' | 'api'>,
    private readonly device: Pick<Device, 'notifications' | 'languageTags'>,
    private readonly sessions: SessionStore,
  ) {
    this.service = device.notifications;
    this.schedule = new ReminderSchedule(this.service, context.store.database);
  }

  /** Shows the system's dialog, unless the user has already decided. Browsers need the call to follow a press. */
  readonly requestPermission = async (): Promise<void> => {
    if (this.permission.getValue() !== 'prompt') return;
    await this.service.requestPermission().catch(logFailure);
    await this.syncReminders();
    await this.registerPushToken();
  };

  /** Reads the permission, refills the local schedule, and tells the server which reminders it covers. */
  readonly syncReminders = async (): Promise<void> => {
    await this.refillSchedule().catch(logFailure);
    await this.reportSchedule().catch(logFailure);
  };

  /** Sends the token once per access token, which also picks up a token that the system has rotated. */
  readonly registerPushToken = createSerialTask(async () => {
    const session = this.sessions.getValue();
    if (this.isClosed || this.permission.getValue() !== 'granted' || this.registeredSession === session) return;
    this.registeredSession = session;
    await this.sendPushToken().catch((error: unknown) => {
      if (error instanceof NetworkError) this.registeredSession = null;
      logFailure(error);
    });
  });

  /** Runs `syncReminders` after each change that may affect a reminder. Returns the function that stops it. */
  observeReminders(): () => void {
    return this.context.store.observeQuery(listReminders, this.syncReminders, logFailure);
  }

  /** For sign-out. Deleting the token stops pushes even when the server could not be told. */
  async closeNotifications(): Promise<void> {
    this.isClosed = true;
    // Waits for a refill that is in progress.
    await this.refillSchedule();
    await this.service.clearNotifications().catch(logFailure);
    void this.service.deletePushToken().catch(logFailure);
  }

  private readonly refillSchedule = createSerialTask(async () => {
    if (this.isClosed) return;
    const { store } = this.context;
    const language = (await store.runQuery(loadProfile)).locale ?? selectLanguage(this.device.languageTags);
    if (language !== this.channelLanguage) await this.service.setChannelNames(notificationTerms[language].channels);
    this.channelLanguage = language;

    const permission = await this.service.getPermission();
    this.permission.setValue(permission);
    const reminders = permission === 'granted' ? await store.runQuery(listReminders) : [];
    this.localVersions = await this.schedule.applyReminders(reminders, language);
  });

  private readonly reportSchedule = createSerialTask(async () => {
    const versions = this.localVersions;
    const report = { session: this.sessions.getValue(), versionsJson: JSON.stringify(versions) };
    const isReported =
      this.lastReport?.session === report.session && this.lastReport.versionsJson === report.versionsJson;
    if (this.isClosed || isReported) return;
    await this.context.api.requestJson('/notifications/local-reminders', {
      body: { versions },
      timeoutMs: REPORT_TIMEOUT_MS,
    });
    this.lastReport = report;
  });

  private async sendPushToken(): Promise<void> {
    const { api } = this.context;
    const platform = this.service.pushPlatform;
    const config = await api.requestJson<ServerConfig>('/config');
    if (!config.pushPlatforms.includes(platform)) return;
    const token = await this.service.getPushToken(config);
    await api.requestJson('/notifications/token', { body: { platform, token } });
  }
}
