import {Pressable} from 'react-native';

import {CommonStyles, Sizes} from '../../Theme';
import {useStyles} from './HistoryScreenStyle';
import {AppText} from '../../Components/AppText';
import {Icon, type IconName} from '../../Components/Icon';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  isExpanded?: boolean;
  onPress(): void;
}

export function ToolbarButton({icon, label, isActive, isExpanded, onPress}: ToolbarButtonProps) {
  const styles = useStyles();
  const colour = isActive ? 'onBrand' : 'link';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.toolbarButton,
        isActive && styles.activeToolbarButton,
        pressed && CommonStyles.pressed,
      ]}
    >
      <Icon name={icon} size={Sizes.smallIcon} colour={colour} />
      <AppText variant="smallBold" colour={colour}>
        {label}
      </AppText>
    </Pressable>
  );
}
