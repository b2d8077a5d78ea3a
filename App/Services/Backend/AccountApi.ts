import type {AuthResponse} from '../../../core/contracts/auth';
import type {IdentityProvider} from '../../../core/contracts/enums';
import type {IdentityCredential} from '../IdentityService';
import type {ScopedBackend} from './BackendClient';

export const fetchNonce = (backend: ScopedBackend) =>
  backend.sendRequest<{nonce: string}>({method: 'POST', path: '/auth/nonce'});

export const exchangeIdentityToken = (
  backend: ScopedBackend,
  provider: IdentityProvider,
  body: IdentityCredential & {nonce?: string},
) => backend.sendRequest<AuthResponse>({method: 'POST', path: `/auth/${provider}`, body});

export const deleteServerAccount = (backend: ScopedBackend) =>
  backend.sendRequest({method: 'DELETE', path: '/account'});
