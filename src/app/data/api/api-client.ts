import type { Tokens } from '../../../domain/account';
import {
  ApiError,
  createJsonTransport,
  hasErrorCode,
  NetworkError,
  type RequestOptions,
  sendRequest,
  type Transport,
} from './http';
import type { Session, SessionStore } from './session-store';

/** Calls the server as one user, and renews the access token when it has expired. */
export class ApiClient {
  private tokenRefresh: Promise<void> | null = null;

  constructor(
    readonly serverUrl: string,
    private readonly sessions: SessionStore,
    private readonly userId: string,
    private readonly onAccountDeleted: () => Promise<void>,
  ) {}

  requestJson<Body>(path: string, options: RequestOptions = {}): Promise<Body> {
    return this.sendAuthorized(path, createJsonTransport(options));
  }

  async sendAuthorized<Body>(path: string, transport: Transport): Promise<Body> {
    const sendWithToken = ({ accessToken }: Session) =>
      sendRequest<Body>(transport, this.serverUrl + path, { authorization: `Bearer ${accessToken}` });
    const session = this.getActiveSession();
    try {
      return await sendWithToken(session);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      if (this.getActiveSession() === session) this.tokenRefresh ??= this.refreshTokens(session);
      await this.tokenRefresh;
      return sendWithToken(this.getActiveSession());
    }
  }

  /** The user check keeps a request that outlives a change of account from using the new account's token. */
  private getActiveSession(): Session {
    const session = this.sessions.getValue();
    if (session?.user.id !== this.userId || session.isEnded) {
      throw new ApiError(401, 'sessionEnded', `User ${this.userId} has no active session.`);
    }
    return session;
  }

  private async refreshTokens(session: Session): Promise<void> {
    try {
      const transport = createJsonTransport({ body: { refreshToken: session.refreshToken } });
      const { accessToken, refreshToken } = await sendRequest<Tokens>(transport, `${this.serverUrl}/auth/refresh`);
      if (!accessToken || !refreshToken) throw new NetworkError('The refresh response holds no tokens.');
      await this.sessions.updateSession(session, { accessToken, refreshToken });
    } catch (error) {
      if (hasErrorCode(error, 'sessionEnded')) await this.sessions.updateSession(session, { isEnded: true });
      if (hasErrorCode(error, 'accountDeleted')) await this.onAccountDeleted();
      throw error;
    } finally {
      this.tokenRefresh = null;
    }
  }
}
