import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../Stores/Hooks';
import {selectLiveLevelDb, selectMeasurementStatus} from '../../Stores/Measurement/Selectors';
import {LevelDisplay} from '../../Components/LevelDisplay';

export function LiveLevel() {
  const {t} = useTranslation();
  const status = useAppSelector(selectMeasurementStatus);
  return <LevelDisplay levelDb={useAppSelector(selectLiveLevelDb)} placeholder={t(`measure.status.${status}`)} />;
}
