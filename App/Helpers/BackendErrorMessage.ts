import {i18n} from '../Localization';
import {BackendError} from '../Services/Backend/BackendError';
import {formatDuration} from './Formatting';

/** "40 s" or "3 h 5 min": the time until `retryAt`, rounded up. */
export function formatRetryDelay(retryAt: number): string {
  const delaySec = Math.max(1, Math.ceil((retryAt - Date.now()) / 1000));
  return formatDuration(delaySec < 60 ? delaySec : Math.ceil(delaySec / 60) * 60);
}

/** The sentence that tells the user why a request failed and what to do next. */
export function getBackendErrorMessage(error: unknown): string {
  if (!(error instanceof BackendError)) return i18n.t('backendErrors.unknown');
  if (error.kind === 'rate_limited' && error.retryAt !== undefined) {
    return i18n.t('backendErrors.rateLimitedWithDelay', {delay: formatRetryDelay(error.retryAt)});
  }
  return i18n.t(`backendErrors.${error.kind}`);
}
