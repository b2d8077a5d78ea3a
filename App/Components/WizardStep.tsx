import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles, createThemedStyles, Sizes, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {ProgressBar} from './ProgressBar';

interface WizardStepProps {
  stepIndex: number;
  stepCount: number;
  icon?: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** The body of one wizard screen; ScreenLayout's footer holds its buttons. */
export function WizardStep({stepIndex, stepCount, icon, title, message, children}: WizardStepProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const stepLabel = t('common.wizardStep', {stepNumber: stepIndex + 1, stepCount});
  return (
    <>
      <View style={CommonStyles.stack}>
        <AppText variant="small" colour="secondaryText">
          {stepLabel}
        </AppText>
        <ProgressBar label={stepLabel} progress={(stepIndex + 1) / stepCount} />
      </View>
      {icon && (
        <View style={styles.illustration}>
          <Icon name={icon} size={Sizes.largeIcon} colour="link" />
        </View>
      )}
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </>
  );
}

const ILLUSTRATION_DIAMETER = Sizes.largeIcon + 2 * Spacing.lg;

const useStyles = createThemedStyles(palette => ({
  illustration: {
    ...CommonStyles.centred,
    alignSelf: 'center',
    width: ILLUSTRATION_DIAMETER,
    height: ILLUSTRATION_DIAMETER,
    borderWidth: 1,
    borderColor: palette.brand,
    borderRadius: ILLUSTRATION_DIAMETER / 2,
    backgroundColor: palette.brandTint,
  },
}));
