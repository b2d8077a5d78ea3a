import {View} from 'react-native';
import {Bar} from 'react-native-progress';

import {Spacing, usePalette} from '../Theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  progress: number;
}

export function ProgressBar({label, progress}: ProgressBarProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={Spacing.sm}
        borderWidth={0}
        color={palette.link}
        unfilledColor={palette.disabled}
      />
    </View>
  );
}
