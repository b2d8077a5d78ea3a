import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {MAX_EVENT_THRESHOLD_DB, MIN_EVENT_THRESHOLD_DB} from '../../../core/acoustics/events';
import {AppText} from '../../Components/AppText';
import {IconButton} from '../../Components/IconButton';

interface ThresholdControlProps {
  thresholdDb: number;
  onChange(thresholdDb: number): void;
}

export function ThresholdControl({thresholdDb, onChange}: ThresholdControlProps) {
  const {t} = useTranslation();
  return (
    <View style={CommonStyles.row}>
      <AppText aria-live="polite" variant="small" colour="secondaryText" style={CommonStyles.fill}>
        {t('events.threshold', {thresholdDb})}
      </AppText>
      <IconButton
        icon="minus-circle-outline"
        label={t('events.lowerThreshold')}
        isDisabled={thresholdDb <= MIN_EVENT_THRESHOLD_DB}
        onPress={() => onChange(thresholdDb - 1)}
      />
      <IconButton
        icon="plus-circle-outline"
        label={t('events.raiseThreshold')}
        isDisabled={thresholdDb >= MAX_EVENT_THRESHOLD_DB}
        onPress={() => onChange(thresholdDb + 1)}
      />
    </View>
  );
}
