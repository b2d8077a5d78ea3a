import {StyleSheet} from 'react-native';

import {Spacing} from '../../Theme';

export const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: Spacing.md},
  actions: {flexDirection: 'row'},
});
