import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  offset: {flex: 1, textAlign: 'center'},
});
