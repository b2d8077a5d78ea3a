import type {ScopedBackend} from './BackendClient';

export const savePushToken = (backend: ScopedBackend, token: string) =>
  backend.sendRequest({method: 'PUT', path: '/push-token', body: {token}});

export const deletePushToken = (backend: ScopedBackend, token: string) =>
  backend.sendRequest({method: 'DELETE', path: '/push-token', body: {token}});
