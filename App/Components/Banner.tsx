import {View} from 'react-native';

import {CommonStyles, createThemedStyles, Sizes, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {LinkButton} from './LinkButton';
import type {StatusAction} from './StatusView';

const SEVERITIES = {
  info: {icon: 'information-outline', colour: 'link'},
  warning: {icon: 'alert-outline', colour: 'warning'},
  error: {icon: 'alert-circle-outline', colour: 'danger'},
} as const;

interface BannerProps {
  message: string;
  severity?: keyof typeof SEVERITIES;
  icon?: IconName;
  action?: StatusAction;
}

export function Banner({message, severity = 'info', icon, action}: BannerProps) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles[severity]]}>
      <Icon name={icon ?? SEVERITIES[severity].icon} colour={SEVERITIES[severity].colour} />
      <AppText role={severity === 'info' ? undefined : 'alert'} variant="small" style={styles.message}>
        {message}
      </AppText>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  banner: {
    ...CommonStyles.row,
    minHeight: Sizes.touchTarget,
    paddingHorizontal: Spacing.sm,
    borderWidth: Sizes.borderWidth,
    borderRadius: Sizes.controlRadius,
  },
  message: {flex: 1, paddingVertical: Spacing.sm},
  info: {borderColor: palette.brand, backgroundColor: palette.brandTint},
  warning: {borderColor: palette.warning, backgroundColor: palette.warningTint},
  error: {borderColor: palette.danger, backgroundColor: palette.dangerTint},
}));
