import {useTranslation} from 'react-i18next';

import type {Comparison} from '../../Stores/Calibration/InitialState';
import {Banner} from '../../Components/Banner';
import {LevelDisplay} from '../../Components/LevelDisplay';
import {ProgressBar} from '../../Components/ProgressBar';

export function ComparisonPanel({comparison}: {comparison: Comparison}) {
  const {t} = useTranslation();
  switch (comparison.status) {
    case 'idle':
      return <LevelDisplay levelDb={null} placeholder={t('measure.status.idle')} />;
    case 'measuring':
      return (
        <>
          <LevelDisplay levelDb={comparison.levelDb} placeholder={t('measure.status.starting')} />
          <ProgressBar label={t('calibration.measure.progress')} progress={comparison.progress} />
        </>
      );
    case 'complete':
      return (
        <>
          <LevelDisplay levelDb={comparison.measuredDb} placeholder="" />
          {!comparison.isSteady && <Banner severity="warning" message={t('calibration.measure.unsteady')} />}
        </>
      );
    case 'failed':
      return <Banner severity="error" message={t(`calibration.failures.${comparison.cause}`)} />;
  }
}
