import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useWizardSteps} from '../../Helpers/useWizardSteps';
import {useAppSelector} from '../../Stores/Hooks';
import {formatLevelWithUnit, formatOffset} from '../../Helpers/Formatting';
import {proposeOffset} from '../../../core/acoustics/calibration';
import {parseLevelInput} from '../../../core/acoustics/levelInput';
import type {StackScreenProps} from '../../Navigators/Routes';
import {changeCalibration, resetComparison, startComparison} from '../../Stores/Calibration/Actions';
import {selectComparison} from '../../Stores/Calibration/Selectors';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';
import {ListRow} from '../../Components/ListRow';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {TextField} from '../../Components/TextField';
import {WizardStep} from '../../Components/WizardStep';
import {ComparisonPanel} from './ComparisonPanel';

const STEPS = ['prepare', 'measure', 'reference', 'result'] as const;
const PREPARATION_ICONS = {meter: 'gauge', sound: 'speaker', position: 'cellphone'} as const;

function evaluateReference(measuredDb: number, referenceText: string) {
  const referenceDb = parseLevelInput(referenceText);
  if (typeof referenceDb === 'string') return `levelInput.${referenceDb}` as const;
  const offsetDb = proposeOffset(measuredDb, referenceDb);
  return offsetDb === null ? 'calibration.reference.tooFar' : {measuredDb, referenceDb, offsetDb};
}

export function CalibrationScreen({navigation}: StackScreenProps<'Calibration'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const comparison = useAppSelector(selectComparison);
  const {step, position, showNextStep, showPreviousStep} = useWizardSteps(STEPS, navigation.goBack);
  const [referenceText, setReferenceText] = useState('');
  const [isErrorVisible, setErrorVisible] = useState(false);
  const evaluation = comparison.status === 'complete' ? evaluateReference(comparison.measuredDb, referenceText) : null;
  const proposal = typeof evaluation === 'string' ? null : evaluation;
  const requestComparison = () => dispatch(startComparison());
  const submitReference = () => (proposal ? showNextStep() : setErrorVisible(true));

  useEffect(() => () => void dispatch(resetComparison()), [dispatch]);

  function renderFooter() {
    if (step === 'measure' && comparison.status !== 'complete') {
      return (
        <PrimaryButton
          label={t('calibration.measure.start')}
          isBusy={comparison.status === 'measuring'}
          onPress={requestComparison}
        />
      );
    }
    if (step === 'result' && proposal) {
      const saveOffset = () => {
        dispatch(changeCalibration({offsetDb: proposal.offsetDb, method: 'reference_meter'}));
        navigation.goBack();
      };
      return <PrimaryButton label={t('calibration.result.save')} onPress={saveOffset} />;
    }
    return (
      <>
        {step === 'measure' && (
          <PrimaryButton variant="outlined" label={t('calibration.measure.repeat')} onPress={requestComparison} />
        )}
        <PrimaryButton label={t('common.next')} onPress={step === 'reference' ? submitReference : showNextStep} />
      </>
    );
  }

  return (
    <ScreenLayout
      title={t('calibration.title')}
      scrollResetKey={step}
      onBack={showPreviousStep}
      footer={renderFooter()}
    >
      <WizardStep {...position} title={t(`calibration.${step}.title`)} message={t(`calibration.${step}.message`)}>
        {step === 'prepare' && (
          <View>
            {(['meter', 'sound', 'position'] as const).map(name => (
              <ListRow key={name} icon={PREPARATION_ICONS[name]} title={t(`calibration.prepare.${name}`)} />
            ))}
          </View>
        )}
        {step === 'measure' && <ComparisonPanel comparison={comparison} />}
        {step === 'reference' && (
          <TextField
            autoFocus
            inputMode="decimal"
            label={t('calibration.reference.label')}
            value={referenceText}
            errorMessage={isErrorVisible && typeof evaluation === 'string' ? t(evaluation) : null}
            onSubmitEditing={submitReference}
            onChangeText={text => {
              setReferenceText(text);
              setErrorVisible(false);
            }}
          />
        )}
        {step === 'result' && proposal && (
          <InfoCard>
            <InfoRow label={t('calibration.result.phone')} value={formatLevelWithUnit(proposal.measuredDb)} />
            <InfoRow label={t('calibration.result.meter')} value={formatLevelWithUnit(proposal.referenceDb)} />
            <InfoRow
              testID="proposed-offset"
              label={t('calibration.result.offset')}
              value={formatOffset(proposal.offsetDb)}
            />
          </InfoCard>
        )}
      </WizardStep>
    </ScreenLayout>
  );
}
