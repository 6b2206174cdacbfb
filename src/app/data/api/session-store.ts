import type { SignInResponse } from '../../../domain/account';
import type { SecretStore } from '../../device';
import { ObservableValue } from '../observable-value';

const SESSION_SECRET_KEY = 'session';

export interface Session extends SignInResponse {
  storageName: string;
  /** The server refused the refresh token. The records stay usable, and sync resumes after a new sign-in. */
  isEnded: boolean;
}

export type SignOutReason = 'userRequest' | 'accountDeleted' | 'userChanged';

/** The current sign-in, kept in the keychain. */
export class SessionStore extends ObservableValue<Session | null> {
  /** Why the previous user was signed out. Null if none has been since the app started. */
  signOutReason: SignOutReason | null = null;

  private constructor(
    private readonly secrets: SecretStore,
    session: Session | null,
  ) {
    super(session);
  }

  static async loadSession(secrets: SecretStore): Promise<SessionStore> {
    return new SessionStore(secrets, JSON.parse((await secrets.getSecret(SESSION_SECRET_KEY)) ?? 'null'));
  }

  startSession({ isPreviousAccountDeleted, ...response }: SignInResponse): Promise<void> {
    const previous = this.getValue();
    // A server restored from an older backup gives the same email a new user id. The device's records stay theirs.
    const keepsRecords = previous?.user.email === response.user.email && !isPreviousAccountDeleted;
    const storageName = keepsRecords ? previous.storageName : `hivelog_${response.user.id}`;
    if (previous && previous.user.id !== response.user.id) this.signOutReason = 'userChanged';
    return this.saveSession({ ...response, storageName, isEnded: false });
  }

  /** Does nothing if `session` has been replaced since it was read. */
  async updateSession(session: Session, changes: Partial<Session>): Promise<void> {
    if (this.getValue() === session) await this.saveSession({ ...session, ...changes });
  }

  async clearSession(reason: SignOutReason): Promise<void> {
    this.signOutReason = reason;
    await this.secrets.deleteSecret(SESSION_SECRET_KEY);
    this.setValue(null);
  }

  private async saveSession(session: Session): Promise<void> {
    await this.secrets.setSecret(SESSION_SECRET_KEY, JSON.stringify(session));
    this.setValue(session);
  }
}
