import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useWizardSteps} from '../../Helpers/useWizardSteps';
import {useAppSelector} from '../../Stores/Hooks';
import {MS_PER_MINUTE} from '../../../core/units';
import {formatDuration, formatTime} from '../../Helpers/Formatting';
import type {AudioMode} from '../../Models/Measurement';
import type {StackScreenProps} from '../../Navigators/Routes';
import {findNextClockTime, validateNightEnd} from '../../Services/Measurement/SessionSchedule';
import {startNight} from '../../Stores/Measurement/Actions';
import {updateSettings} from '../../Stores/Settings/Actions';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {Banner} from '../../Components/Banner';
import {DateField} from '../../Components/DateField';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';
import {ListRow} from '../../Components/ListRow';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {RecordingNoticeModal} from '../../Components/RecordingNoticeModal';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ToggleRow} from '../../Components/ToggleRow';
import {WizardStep} from '../../Components/WizardStep';

const STEPS = ['endTime', 'audio', 'checklist'] as const;
const AUDIO_MODES: AudioMode[] = ['off', 'events', 'continuous'];
const CHECKLIST_ICONS = {power: 'power-plug-outline', position: 'cellphone', silence: 'bell-off-outline'} as const;

export function OvernightSetupScreen({navigation}: StackScreenProps<'OvernightSetup'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {nightEndMinuteOfDay, isAudioRecordingEnabled, hasSeenRecordingNotice} = useAppSelector(selectSettings);
  const {step, position, isLastStep, showNextStep, showPreviousStep} = useWizardSteps(STEPS, navigation.goBack);
  const [audioMode, setAudioMode] = useState<AudioMode>(isAudioRecordingEnabled ? 'events' : 'off');
  const now = Date.now();
  const endsAt = findNextClockTime(nightEndMinuteOfDay, now);
  const violation = validateNightEnd(endsAt, now);
  const durationText = formatDuration(Math.round((endsAt - now) / MS_PER_MINUTE) * 60);

  function submitPlan() {
    dispatch(startNight({endsAt, audioMode}));
    navigation.popTo('Tabs', {screen: 'Measure'});
  }

  return (
    <ScreenLayout
      title={t('overnight.title')}
      scrollResetKey={step}
      onBack={showPreviousStep}
      footer={
        <>
          {violation && <Banner severity="warning" message={t(`overnight.endTime.${violation}`)} />}
          <PrimaryButton
            label={t(isLastStep ? 'overnight.start' : 'common.next')}
            isDisabled={violation !== null}
            onPress={isLastStep ? submitPlan : showNextStep}
          />
        </>
      }
    >
      <WizardStep {...position} title={t(`overnight.${step}.title`)} message={t(`overnight.${step}.message`)}>
        {step === 'endTime' && (
          <DateField
            mode="time"
            label={t('overnight.endTime.label')}
            value={new Date(endsAt)}
            onChange={time => dispatch(updateSettings({nightEndMinuteOfDay: time.getHours() * 60 + time.getMinutes()}))}
          />
        )}
        {step === 'audio' && (
          <View role="radiogroup" aria-label={t('overnight.audio.label')}>
            {AUDIO_MODES.map(mode => (
              <ToggleRow
                key={mode}
                role="radio"
                title={t(`overnight.audio.${mode}.title`)}
                subtitle={t(`overnight.audio.${mode}.message`)}
                isChecked={mode === audioMode}
                onChange={() => setAudioMode(mode)}
              />
            ))}
          </View>
        )}
        {step === 'checklist' && (
          <View>
            {(['power', 'position', 'silence'] as const).map(name => (
              <ListRow key={name} icon={CHECKLIST_ICONS[name]} title={t(`overnight.checklist.${name}`)} />
            ))}
          </View>
        )}
        {!violation && step !== 'audio' && (
          <InfoCard>
            {isLastStep && <InfoRow label={t('overnight.endTime.label')} value={formatTime(endsAt)} />}
            <InfoRow label={t('overnight.duration')} value={durationText} />
            {isLastStep && (
              <InfoRow label={t('overnight.audio.label')} value={t(`overnight.audio.${audioMode}.title`)} />
            )}
          </InfoCard>
        )}
      </WizardStep>
      {audioMode !== 'off' && !hasSeenRecordingNotice && (
        <RecordingNoticeModal
          onCancel={() => setAudioMode('off')}
          onConfirm={() => dispatch(updateSettings({hasSeenRecordingNotice: true}))}
        />
      )}
    </ScreenLayout>
  );
}
