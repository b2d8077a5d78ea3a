import {TouchableOpacity} from 'react-native';
import {Menu, MenuOption, MenuOptions, MenuTrigger} from 'react-native-popup-menu';

import {CommonStyles, createThemedStyles, Sizes, Spacing} from '../Theme';
import {AppText, type PaletteColour} from './AppText';
import {Icon, type IconName} from './Icon';

export interface PopupMenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect(): void;
}

interface PopupMenuProps {
  label: string;
  items: PopupMenuItem[];
  colour?: PaletteColour;
}

export function PopupMenu({label, items, colour = 'secondaryText'}: PopupMenuProps) {
  const styles = useStyles();
  return (
    <Menu>
      <MenuTrigger
        customStyles={{
          TriggerTouchableComponent: TouchableOpacity,
          triggerTouchable: {role: 'button', 'aria-label': label},
          triggerWrapper: CommonStyles.touchTarget,
        }}
      >
        <Icon name="dots-vertical" colour={colour} />
      </MenuTrigger>
      <MenuOptions customStyles={{optionsContainer: styles.options}}>
        {items.map(item => (
          <MenuOption
            key={item.label}
            onSelect={() => item.onSelect()}
            customStyles={{
              OptionTouchableComponent: TouchableOpacity,
              optionTouchable: {role: 'button', 'aria-label': item.label},
              optionWrapper: styles.option,
            }}
          >
            <Icon name={item.icon} colour={item.isDestructive ? 'danger' : 'link'} />
            <AppText colour={item.isDestructive ? 'danger' : 'text'} style={CommonStyles.shrink}>
              {item.label}
            </AppText>
          </MenuOption>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const useStyles = createThemedStyles(palette => ({
  options: {
    width: Sizes.menuWidth,
    borderWidth: Sizes.borderWidth,
    borderColor: palette.brand,
    borderRadius: Sizes.controlRadius,
    backgroundColor: palette.surface,
  },
  option: {...CommonStyles.row, minHeight: Sizes.controlHeight, paddingHorizontal: Spacing.md},
}));
