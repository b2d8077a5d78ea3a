import {Pressable} from 'react-native';

import {CommonStyles} from '../Theme';
import {AppText} from './AppText';

export function LinkButton({label, onPress}: {label: string; onPress(): void}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [CommonStyles.touchTarget, CommonStyles.shrink, pressed && CommonStyles.pressed]}
    >
      <AppText variant="smallBold" colour="link">
        {label}
      </AppText>
    </Pressable>
  );
}
