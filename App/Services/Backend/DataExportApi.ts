import type {SyncRecord} from '../../../core/contracts/sync';
import type {ScopedBackend} from './BackendClient';

/** With samples, a year of nights is about 85 MB. The user can cancel meanwhile. */
const SAMPLES_TIMEOUT_MS = 600_000;

/** The response has one further array per record type, which the export copies unread. */
export const fetchAccountRecords = (backend: ScopedBackend, includesSamples: boolean, signal: AbortSignal) =>
  backend.sendRequest<{sessions: SyncRecord[]}>({
    method: 'GET',
    path: '/account/export',
    query: {samples: String(includesSamples)},
    signal,
    timeoutMs: includesSamples ? SAMPLES_TIMEOUT_MS : undefined,
  });
