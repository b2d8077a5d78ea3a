import {i18n} from '../../Localization';
import type {GuestDataCounts} from '../../Services/Storage/GuestTransfer';

/** "3 measurements, 1 report". */
export const formatGuestDataCounts = (counts: GuestDataCounts): string =>
  (['sessionCount', 'diaryEntryCount', 'reportCount'] as const)
    .filter(name => counts[name] > 0)
    .map(name => i18n.t(`account.guestMove.${name}`, {count: counts[name]}))
    .join(', ');
