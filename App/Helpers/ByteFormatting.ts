import {BYTES_PER_MB} from '../../core/units';
import {i18n} from '../Localization';

const MB_PER_GB = 1000;

/** "12 MB" or "1.4 GB", rounded up. */
export function formatByteLength(byteLength: number): string {
  const megabytes = Math.ceil(byteLength / BYTES_PER_MB);
  return megabytes < MB_PER_GB
    ? i18n.t('byteLength.megabytes', {value: megabytes})
    : i18n.t('byteLength.gigabytes', {value: Math.ceil((10 * megabytes) / MB_PER_GB) / 10});
}
