import {ActivityIndicator, Pressable} from 'react-native';

import {CommonStyles, createThemedStyles, Sizes, Spacing, usePalette} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const CONTENT_COLOURS = {filled: 'onBrand', outlined: 'link', danger: 'onFill'} as const;

interface PrimaryButtonProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLOURS;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function PrimaryButton({label, icon, variant = 'filled', isDisabled, isBusy, onPress}: PrimaryButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const colour = isDisabled ? 'secondaryText' : CONTENT_COLOURS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        pressed && CommonStyles.pressed,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <AppText variant="bold" colour={colour} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    ...CommonStyles.row,
    justifyContent: 'center',
    minHeight: Sizes.controlHeight,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderRadius: Sizes.controlRadius,
  },
  filled: {backgroundColor: palette.brand},
  outlined: {borderWidth: Sizes.borderWidth, borderColor: palette.link},
  danger: {backgroundColor: palette.danger},
  disabled: {borderColor: palette.disabled, backgroundColor: palette.disabled},
  label: {flexShrink: 1, textAlign: 'center'},
}));
