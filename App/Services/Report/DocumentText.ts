import type {DocumentText} from '../../../core/report/document/documentContext';
import {SECONDS_PER_DAY} from '../../../core/report/localTime';
import {formatDuration, formatInstant, formatLevel, formatOffset} from '../../Helpers/Formatting';
import {describeLimitPeriod, describeLimitStatus} from '../../Helpers/LimitText';
import {i18n} from '../../Localization';

export const documentText: DocumentText = {
  // core/ cannot import the type of the translation keys.
  t: i18n.t as unknown as DocumentText['t'],
  formatDay: (dayNumber, pattern) => formatInstant(dayNumber * SECONDS_PER_DAY * 1000, pattern, 0),
  formatInstant,
  formatDuration,
  formatLevel,
  formatOffset,
  describeLimitPeriod,
  describeLimitStatus,
};
