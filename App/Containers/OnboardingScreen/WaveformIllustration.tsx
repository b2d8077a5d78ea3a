import {View} from 'react-native';

import {useStyles} from './OnboardingScreenStyle';
import {Sizes} from '../../Theme';
import {Icon, type IconName} from '../../Components/Icon';

const LEFT_BAR_HEIGHTS = [6, 10, 18, 12, 36, 72, 48, 22, 34];
const RIGHT_BAR_HEIGHTS = [28, 56, 88, 44, 20, 30, 14, 10, 6];

export function WaveformIllustration({icon}: {icon: IconName}) {
  const styles = useStyles();
  const renderBars = (heights: number[]) => (
    <View style={styles.waveform}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.bar, {height}]} />
      ))}
    </View>
  );
  return (
    <View aria-hidden style={styles.illustration}>
      {renderBars(LEFT_BAR_HEIGHTS)}
      <View style={styles.badge}>
        <Icon name={icon} size={Sizes.largeIcon} colour="onBrand" />
      </View>
      {renderBars(RIGHT_BAR_HEIGHTS)}
    </View>
  );
}
