import {StyleSheet} from 'react-native';

import {Sizes} from '../../Theme';

export const settingsStyles = StyleSheet.create({
  offset: {flex: 1, textAlign: 'center'},
  slider: {height: Sizes.touchTarget},
});
