import type {DocumentText} from '../../../core/report/document/documentContext';
import {MS_PER_DAY} from '../../../core/units';
import {formatDuration, formatInstant, formatLevel, formatOffset} from '../../Helpers/Formatting';
import {describeLimitPeriod, describeLimitStatus} from '../../Helpers/LimitText';
import {i18n} from '../../Localization';

export const documentText: DocumentText = {
  // core/ cannot import the type of the translation keys.
  t: i18n.t as unknown as DocumentText['t'],
  formatDay: (dayNumber, pattern) => formatInstant(dayNumber * MS_PER_DAY, pattern, 0),
  formatInstant,
  formatDuration,
  formatLevel,
  formatOffset,
  describeLimitPeriod,
  describeLimitStatus,
};
