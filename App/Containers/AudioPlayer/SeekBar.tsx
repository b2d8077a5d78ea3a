import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePalette} from '../../Theme';
import {useStyles} from './AudioPlayerStyle';
import {formatDuration, formatElapsedTime} from '../../Helpers/Formatting';
import {AppText} from '../../Components/AppText';

/** The slider builds an array of all its steps on every render. */
const MAX_STEP_COUNT = 500;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  isDisabled: boolean;
  onSeek(positionSec: number): void;
}

export function SeekBar({positionSec, durationSec, isDisabled, onSeek}: SeekBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  // A `value` that changes during a drag pulls the thumb from under the finger, so it stays at `originSec`.
  const [drag, setDrag] = useState<{originSec: number; targetSec: number} | null>(null);
  const activeColour = isDisabled ? palette.inputBorder : palette.link;

  return (
    <View
      accessible
      role="slider"
      aria-label={t('playback.position')}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={positionSec}
      aria-valuetext={t('playback.positionValue', {
        position: formatDuration(positionSec),
        duration: formatDuration(durationSec),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onSeek(positionSec + (actionName === 'increment' ? 1 : -1) * Math.ceil(durationSec / ACCESSIBILITY_STEP_COUNT))
      }
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          style={styles.slider}
          disabled={isDisabled}
          value={drag?.originSec ?? positionSec}
          maximumValue={durationSec}
          step={Math.ceil(durationSec / MAX_STEP_COUNT)}
          thumbTintColor={activeColour}
          minimumTrackTintColor={activeColour}
          maximumTrackTintColor={palette.inputBorder}
          onSlidingStart={() => setDrag({originSec: positionSec, targetSec: positionSec})}
          onValueChange={targetSec => setDrag(activeDrag => activeDrag && {...activeDrag, targetSec})}
          onSlidingComplete={targetSec => {
            onSeek(targetSec);
            setDrag(null);
          }}
        />
        <View style={styles.times}>
          {[drag?.targetSec ?? positionSec, durationSec].map((timeSec, index) => (
            <AppText key={index} variant="small" colour="secondaryText" style={styles.time}>
              {formatElapsedTime(timeSec)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}
