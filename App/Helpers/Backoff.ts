import {MS_PER_MINUTE} from '../../core/units';
import {BackendError} from '../Services/Backend/BackendError';

const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * MS_PER_MINUTE;

/** Exponential, with jitter so that phones do not return together after an outage. Honours Retry-After. */
export function computeBackoffMs(retryCount: number, error: unknown): number {
  const backoffMs = Math.min(BASE_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
  const retryAt = error instanceof BackendError ? (error.retryAt ?? 0) : 0;
  return Math.max(backoffMs, retryAt - Date.now());
}
