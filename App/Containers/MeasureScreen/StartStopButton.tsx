import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {retrySave, startMeasurement, stopMeasurement} from '../../Stores/Measurement/Actions';
import {selectMeasurementStatus, selectReading} from '../../Stores/Measurement/Selectors';
import {PrimaryButton} from '../../Components/PrimaryButton';

const DOUBLE_TAP_INTERVAL_MS = 500;

export function StartStopButton() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useAppSelector(selectMeasurementStatus);
  const hasElapsedTime = useAppSelector(state => Boolean(selectReading(state)?.elapsedSec));
  // Start and Stop share one position, so the second tap of a double tap would undo the first.
  const [isDebouncing, setDebouncing] = useState(false);

  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(() => setDebouncing(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  if (status === 'unsaved')
    return <PrimaryButton label={t('measure.saveAgain')} onPress={() => dispatch(retrySave())} />;
  const isStart = status === 'idle' || status === 'starting';
  return (
    <PrimaryButton
      label={t(isStart ? 'measure.start' : 'measure.stop')}
      icon={isStart ? 'play' : 'stop'}
      isBusy={status === 'starting' || status === 'saving' || (isDebouncing && !hasElapsedTime)}
      onPress={() => {
        setDebouncing(true);
        dispatch(isStart ? startMeasurement() : stopMeasurement());
      }}
    />
  );
}
