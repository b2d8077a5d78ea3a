import type {SyncRecord} from '../../../core/contracts/sync';
import type {ScopedBackend} from './BackendClient';

/** The response has one further array per record type, which the export copies unread. */
export const fetchAccountRecords = (backend: ScopedBackend, includesSamples: boolean, signal: AbortSignal) =>
  backend.sendRequest<{sessions: SyncRecord[]}>({
    method: 'GET',
    path: '/account/export',
    query: {samples: String(includesSamples)},
    signal,
  });
