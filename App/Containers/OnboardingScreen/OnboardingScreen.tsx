import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useWizardSteps} from '../../Helpers/useWizardSteps';
import {completeOnboarding} from '../../Stores/Permissions/Actions';
import {ListRow} from '../../Components/ListRow';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {WizardStep} from '../../Components/WizardStep';
import {WaveformIllustration} from './WaveformIllustration';

const STEPS = [
  {
    name: 'welcome',
    icon: 'gauge',
    topics: [
      {name: 'measure', icon: 'weather-night'},
      {name: 'report', icon: 'file-document-outline'},
      {name: 'privacy', icon: 'lock-outline'},
    ],
  },
  {
    name: 'optional',
    icon: 'shield-check-outline',
    topics: [
      {name: 'location', icon: 'map-marker-outline'},
      {name: 'notifications', icon: 'bell-outline'},
    ],
  },
  {name: 'microphone', icon: 'microphone-outline', topics: [{name: 'recording', icon: 'record-circle-outline'}]},
] as const;

export function OnboardingScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {step, position, isLastStep, showNextStep, showPreviousStep} = useWizardSteps(STEPS);
  return (
    <ScreenLayout
      title={t('common.appName')}
      scrollResetKey={step.name}
      onBack={showPreviousStep}
      footer={
        isLastStep ? (
          <PrimaryButton label={t('onboarding.allowMicrophone')} onPress={() => dispatch(completeOnboarding())} />
        ) : (
          <PrimaryButton label={t('common.next')} onPress={showNextStep} />
        )
      }
    >
      <WizardStep
        {...position}
        illustration={<WaveformIllustration icon={step.icon} />}
        title={t(`onboarding.${step.name}.title`)}
        message={t(`onboarding.${step.name}.message`)}
      >
        <View>
          {step.topics.map(({name, icon}) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`onboarding.${name}.title`)}
              subtitle={t(`onboarding.${name}.message`)}
            />
          ))}
        </View>
      </WizardStep>
    </ScreenLayout>
  );
}
