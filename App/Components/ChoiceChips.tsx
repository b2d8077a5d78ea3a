import {Pressable, View} from 'react-native';

import {CommonStyles, createThemedStyles, getControlFrame, Spacing} from '../Theme';
import {AppText} from './AppText';

interface ChoiceChipsProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function ChoiceChips<Value>({label, options, selectedValue, onSelect}: ChoiceChipsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={CommonStyles.wrappingRow}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={({pressed}) => [styles.chip, isSelected && styles.selectedChip, pressed && CommonStyles.pressed]}
          >
            <AppText variant={isSelected ? 'smallBold' : 'small'} colour={isSelected ? 'onBrand' : 'text'}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  chip: {
    ...CommonStyles.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: Spacing.sm + Spacing.xs,
    ...getControlFrame(palette),
    backgroundColor: palette.background,
  },
  selectedChip: {borderColor: palette.brand, backgroundColor: palette.brand},
}));
