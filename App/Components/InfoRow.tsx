import {StyleSheet, View} from 'react-native';

import {Spacing} from '../Theme';
import {AppText} from './AppText';

interface InfoRowProps {
  label: string;
  value: string;
  testID?: string;
}

export function InfoRow({label, value, testID}: InfoRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText colour="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText testID={testID} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.md},
  label: {flexShrink: 1},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});
