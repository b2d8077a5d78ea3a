import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {useStyles} from './DiaryEntryScreenStyle';
import {formatDuration} from '../../Helpers/Formatting';
import {applyPickerValues, endsInFuture, getPickerValues, type EntryInterval} from './DiaryForm';
import {AppText} from '../../Components/AppText';
import {DateField} from '../../Components/DateField';

interface IntervalFieldsProps {
  interval: EntryInterval;
  onChange(interval: EntryInterval): void;
}

export function IntervalFields({interval, onChange}: IntervalFieldsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const values = getPickerValues(interval);
  const duration = formatDuration((interval.endedAt - interval.startedAt) / 1000);
  const endsNextDay = values.endTime.getDate() !== values.date.getDate();
  return (
    <View style={CommonStyles.stack}>
      <DateField
        label={t('diary.date')}
        value={values.date}
        maximumDate={new Date()}
        onChange={date => onChange(applyPickerValues(interval, {date}))}
      />
      <View style={CommonStyles.wrappingRow}>
        {(['startTime', 'endTime'] as const).map(field => (
          <View key={field} style={styles.timeField}>
            <DateField
              mode="time"
              label={t(`diary.${field}`)}
              value={values[field]}
              onChange={time => onChange(applyPickerValues(interval, {[field]: time}))}
            />
          </View>
        ))}
      </View>
      {endsInFuture(interval) ? (
        <AppText role="alert" variant="small" colour="danger">
          {t('diary.futureTime')}
        </AppText>
      ) : (
        <AppText variant="small" colour="secondaryText">
          {t(endsNextDay ? 'diary.lastedPastMidnight' : 'diary.lasted', {duration})} {t('diary.unmeasuredNotice')}
        </AppText>
      )}
    </View>
  );
}
