import {StyleSheet} from 'react-native';

export const settingsStyles = StyleSheet.create({
  offset: {flex: 1, textAlign: 'center'},
});
