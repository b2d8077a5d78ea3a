import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useStyles} from './AudioPlayerStyle';
import {formatDuration, formatElapsedTime} from '../../Helpers/Formatting';
import {AppSlider} from '../../Components/AppSlider';
import {AppText} from '../../Components/AppText';

/** The slider builds an array of all its steps on every render. */
const MAX_STEP_COUNT = 500;
const ACCESSIBILITY_STEP_COUNT = 20;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  isDisabled: boolean;
  onSeek(positionSec: number): void;
}

export function SeekBar({positionSec, durationSec, isDisabled, onSeek}: SeekBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);

  return (
    <>
      <AppSlider
        label={t('playback.position')}
        value={positionSec}
        valueText={t('playback.positionValue', {
          position: formatDuration(positionSec),
          duration: formatDuration(durationSec),
        })}
        minimumValue={0}
        maximumValue={durationSec}
        step={Math.ceil(durationSec / MAX_STEP_COUNT)}
        accessibilityStep={Math.ceil(durationSec / ACCESSIBILITY_STEP_COUNT)}
        isDisabled={isDisabled}
        onDrag={setDraggedSec}
        onChange={onSeek}
      />
      <View aria-hidden style={styles.times}>
        {[draggedSec ?? positionSec, durationSec].map((timeSec, index) => (
          <AppText key={index} variant="small" colour="secondaryText" style={styles.time}>
            {formatElapsedTime(timeSec)}
          </AppText>
        ))}
      </View>
    </>
  );
}
