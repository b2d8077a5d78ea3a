import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View, type AccessibilityProps} from 'react-native';

import {CommonStyles, createThemedStyles, Sizes, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  isDestructive?: boolean;
  testID?: string;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const {title, subtitle, icon, leading, trailing, isDisabled, isDestructive, children, onPress, ...pressableProps} =
    props;
  const styles = useStyles();
  const stateColour = isDisabled ? 'secondaryText' : isDestructive ? 'danger' : undefined;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} colour={stateColour ?? 'link'} />)}
      <View style={CommonStyles.fill}>
        <AppText colour={stateColour}>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" colour="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && !isDisabled && <Icon name="chevron-right" colour="inputBorder" />)}
    </>
  );
  if (!onPress) {
    return (
      <View testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [styles.row, pressed && CommonStyles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    minHeight: Sizes.controlHeight,
    paddingVertical: Spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
}));
