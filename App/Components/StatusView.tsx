import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {CommonStyles, Sizes, Spacing, usePalette} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PrimaryButton} from './PrimaryButton';

export interface StatusAction {
  label: string;
  onPress(): void;
}

interface StatusViewProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: StatusAction;
}

/** An empty, blocked or offline state that fills the screen. */
export function StatusView({icon, title, message, action}: StatusViewProps) {
  return (
    <View style={styles.container}>
      <View style={CommonStyles.centred}>
        <Icon name={icon} size={Sizes.largeIcon} colour="link" />
      </View>
      <AppText role="heading" variant="heading" style={CommonStyles.centredText}>
        {title}
      </AppText>
      {message ? (
        <AppText colour="secondaryText" style={CommonStyles.centredText}>
          {message}
        </AppText>
      ) : null}
      {action && <PrimaryButton {...action} />}
    </View>
  );
}

export function ErrorView({message, onRetry}: {message: string; onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <StatusView
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

export function LoadingView() {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={palette.link} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: Spacing.md, padding: Spacing.md},
});
