import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../Theme';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

interface WizardStepProps {
  stepIndex: number;
  stepCount: number;
  illustration?: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** The body of one wizard screen; ScreenLayout's footer holds its buttons. */
export function WizardStep({stepIndex, stepCount, illustration, title, message, children}: WizardStepProps) {
  const {t} = useTranslation();
  const stepLabel = t('common.wizardStep', {stepNumber: stepIndex + 1, stepCount});
  return (
    <>
      <View style={CommonStyles.stack}>
        <AppText variant="small" colour="secondaryText">
          {stepLabel}
        </AppText>
        <ProgressBar label={stepLabel} progress={(stepIndex + 1) / stepCount} />
      </View>
      {illustration}
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </>
  );
}
