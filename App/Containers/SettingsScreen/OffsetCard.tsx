import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles, Sizes} from '../../Theme';
import {styles} from './SettingsScreenStyle';
import {formatOffset} from '../../Helpers/Formatting';
import {MAX_OFFSET_DB, MIN_OFFSET_DB, OFFSET_STEP_DB} from '../../../core/contracts/sessionLimits';
import type {CalibrationSetting} from '../../Models/DeviceCalibration';
import {AppSlider} from '../../Components/AppSlider';
import {AppText} from '../../Components/AppText';
import {IconButton} from '../../Components/IconButton';
import {InfoCard} from '../../Components/InfoCard';

interface OffsetCardProps {
  calibration: CalibrationSetting;
  onChange(calibration: CalibrationSetting): void;
}

export function OffsetCard({calibration, onChange}: OffsetCardProps) {
  const {t} = useTranslation();
  const [draggedOffsetDb, setDraggedOffsetDb] = useState<number | null>(null);
  const {offsetDb, method} = calibration;

  function changeOffset(newOffsetDb: number) {
    if (newOffsetDb !== offsetDb) onChange({offsetDb: newOffsetDb, method: newOffsetDb === 0 ? 'none' : 'manual'});
  }

  return (
    <InfoCard title={t('settings.offset.title')}>
      <View style={CommonStyles.row}>
        <IconButton
          icon="minus-circle-outline"
          size={Sizes.prominentIcon}
          label={t('settings.offset.decrease')}
          isDisabled={offsetDb <= MIN_OFFSET_DB}
          onPress={() => changeOffset(offsetDb - OFFSET_STEP_DB)}
        />
        <AppText testID="calibration-offset" variant="figure" aria-live="polite" style={styles.offset}>
          {formatOffset(draggedOffsetDb ?? offsetDb)}
        </AppText>
        <IconButton
          icon="plus-circle-outline"
          size={Sizes.prominentIcon}
          label={t('settings.offset.increase')}
          isDisabled={offsetDb >= MAX_OFFSET_DB}
          onPress={() => changeOffset(offsetDb + OFFSET_STEP_DB)}
        />
      </View>
      <AppSlider
        label={t('settings.offset.title')}
        value={offsetDb}
        valueText={formatOffset(offsetDb)}
        minimumValue={MIN_OFFSET_DB}
        maximumValue={MAX_OFFSET_DB}
        step={OFFSET_STEP_DB}
        onDrag={setDraggedOffsetDb}
        onChange={changeOffset}
      />
      <AppText variant="small" colour="secondaryText" style={CommonStyles.centredText}>
        {t(`calibrationMethods.${method}`)}
      </AppText>
    </InfoCard>
  );
}
