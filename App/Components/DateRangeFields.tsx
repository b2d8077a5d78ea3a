import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CommonStyles} from '../Theme';
import {formatIsoDate} from '../Helpers/Formatting';
import {DateField} from './DateField';

interface DateRangeFieldsProps<Range> {
  /** Dates are YYYY-MM-DD. */
  range: Range;
  onChange(range: Range): void;
}

export function DateRangeFields<Range extends {fromDate?: string | null; toDate?: string | null}>({
  range,
  onChange,
}: DateRangeFieldsProps<Range>) {
  const {t} = useTranslation();
  return (
    <View style={CommonStyles.wrappingRow}>
      {(['fromDate', 'toDate'] as const).map(field => (
        <View key={field} style={styles.field}>
          <DateField
            label={t(`history.${field}`)}
            placeholder={t('history.anyDate')}
            value={range[field] ? moment(range[field]).toDate() : null}
            onChange={date => onChange({...range, [field]: formatIsoDate(date.getTime())})}
          />
        </View>
      ))}
    </View>
  );
}

// The basis is the text's width, so the fields stack when a date would wrap.
const styles = StyleSheet.create({field: {flexGrow: 1, minWidth: '45%'}});
