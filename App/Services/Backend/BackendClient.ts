import type {Services} from '..';
import type {Account, AuthResponse} from '../../../core/contracts/auth';
import {GUEST_SCOPE} from '../Storage/ScopeStorage';
import {runAbortable} from './AbortablePromise';
import {BackendError, hasErrorCode, hasErrorKind} from './BackendError';
import {createCredentialStore} from './CredentialStore';
import {createHttpTransport, type BackendRequest, type RequestSender} from './HttpTransport';
import {createLogoutQueue, type PendingLogout} from './LogoutQueue';

/** `rejected`: the server has definitely refused the account's tokens. */
export interface AccountEvent {
  type: 'refreshed' | 'rejected' | 'deleted';
  account: Account;
}

export interface ScopedBackend {
  /** Cancelling a saga that waits for the returned promise also aborts the request. */
  sendRequest: RequestSender;
}

export function createBackendClient(services: Pick<Services, 'config' | 'keystore' | 'keyValueStorage'>) {
  const sendHttpRequest = createHttpTransport(services.config.apiBaseUrl);
  const credentialStore = createCredentialStore(services);
  const logoutQueue = createLogoutQueue(services.keystore);
  const listeners = new Set<(event: AccountEvent) => void>();
  const refreshByCredentials = new Map<AuthResponse, Promise<void>>();

  function emitEvent(type: AccountEvent['type'], {account}: {account: Account}) {
    listeners.forEach(listener => listener({type, account}));
  }

  function requireCredentials(accountScope: string): AuthResponse {
    const credentials = credentialStore.getCredentials(accountScope);
    if (!credentials) throw new BackendError('cancelled', 'The account scope of the request is not signed in');
    return credentials;
  }

  /** For requests whose 401 a token refresh cannot resolve. */
  async function observeRejection<Body>(credentials: AuthResponse, response: Promise<Body>): Promise<Body> {
    try {
      return await response;
    } catch (error) {
      const isCurrent = credentialStore.getCredentials(credentials.account.hashedUserId) === credentials;
      if (hasErrorCode(error, 'account_deleted')) emitEvent('deleted', credentials);
      else if (isCurrent && hasErrorKind(error, 'unauthorised')) emitEvent('rejected', credentials);
      throw error;
    }
  }

  async function rotateTokens(credentials: AuthResponse): Promise<void> {
    const body = {refreshToken: credentials.refreshToken};
    const response = sendHttpRequest<AuthResponse>({method: 'POST', path: '/auth/refresh', body});
    const nextCredentials = await observeRejection(credentials, response);
    await credentialStore.replaceCredentials(credentials, nextCredentials);
    emitEvent('refreshed', nextCredentials);
  }

  /** Concurrent callers share one request. */
  function refreshTokens(accountScope: string): Promise<void> {
    const credentials = requireCredentials(accountScope);
    const refresh =
      refreshByCredentials.get(credentials) ??
      rotateTokens(credentials).finally(() => refreshByCredentials.delete(credentials));
    refreshByCredentials.set(credentials, refresh);
    return refresh;
  }

  const sendWithToken = <Body>({accessToken}: AuthResponse, request: BackendRequest) =>
    sendHttpRequest<Body>({...request, headers: {...request.headers, Authorization: `Bearer ${accessToken}`}});

  async function sendMemberRequest<Body>(accountScope: string, request: BackendRequest): Promise<Body> {
    const credentials = requireCredentials(accountScope);
    const body = await sendWithToken<Body>(credentials, request).catch(async (error: unknown) => {
      if (!hasErrorKind(error, 'unauthorised')) throw error;
      if (requireCredentials(accountScope) === credentials) await refreshTokens(accountScope);
      const nextCredentials = requireCredentials(accountScope);
      return observeRejection(nextCredentials, sendWithToken<Body>(nextCredentials, request));
    });
    // Discards a response that arrives after a change of account.
    requireCredentials(accountScope);
    return body;
  }

  async function sendLogout(logout: PendingLogout): Promise<void> {
    try {
      await sendHttpRequest({method: 'POST', path: '/auth/logout', body: {refreshToken: logout.refreshToken}});
      await logoutQueue.removeLogouts(({refreshToken}) => refreshToken === logout.refreshToken);
    } catch (error) {
      if (!hasErrorCode(error, 'account_deleted')) throw error;
      emitEvent('deleted', logout);
    }
  }

  return {
    credentialStore,
    refreshTokens,

    /** Needs no connection: `sendPendingLogouts` tells the server. */
    async discardCredentials(accountScope: string): Promise<void> {
      const credentials = credentialStore.getCredentials(accountScope);
      if (!credentials) return;
      await logoutQueue.addLogout(credentials);
      await credentialStore.removeCredentials(accountScope);
    },

    /** Revokes discarded refresh tokens, which also removes their push tokens from the server. */
    async sendPendingLogouts(): Promise<void> {
      for (const logout of await logoutQueue.listLogouts()) await sendLogout(logout);
    },

    async removeDeletedAccountTokens(accountScope: string): Promise<void> {
      await logoutQueue.removeLogouts(({account}) => account.hashedUserId === accountScope);
      await credentialStore.removeCredentials(accountScope);
    },

    /** Requests carry the tokens of `accountScope` or, for the guest scope, none. */
    bindScope: (accountScope: string): ScopedBackend => ({
      sendRequest: <Body>(request: BackendRequest) =>
        runAbortable(request.signal, signal =>
          accountScope === GUEST_SCOPE
            ? sendHttpRequest<Body>({...request, signal})
            : sendMemberRequest<Body>(accountScope, {...request, signal}),
        ),
    }),

    /** Returns the unsubscribe function. */
    subscribe(listener: (event: AccountEvent) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type BackendClient = ReturnType<typeof createBackendClient>;
