import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../Stores/Hooks';
import {formatTime} from '../../Helpers/Formatting';
import {
  selectHasCheckpointFailed,
  selectHasClipped,
  selectMeasurementStatus,
  selectNight,
  selectRecordingStatus,
} from '../../Stores/Measurement/Selectors';
import {Banner} from '../../Components/Banner';

export function MeasurementBanners() {
  const {t} = useTranslation();
  const status = useAppSelector(selectMeasurementStatus);
  const night = useAppSelector(selectNight);
  const recordingStatus = useAppSelector(selectRecordingStatus);
  const hasCheckpointFailed = useAppSelector(selectHasCheckpointFailed);
  const hasClipped = useAppSelector(selectHasClipped);

  if (status === 'unsaved') return <Banner severity="error" message={t('measure.banners.unsaved')} />;
  return (
    <>
      {night && <Banner icon="weather-night" message={t('measure.banners.night', {time: formatTime(night.endsAt)})} />}
      {status === 'resuming' && <Banner severity="warning" message={t('measure.banners.resuming')} />}
      {(recordingStatus === 'low_storage' || recordingStatus === 'write_failed') && (
        <Banner severity="warning" message={t(`measure.banners.${recordingStatus}`)} />
      )}
      {hasCheckpointFailed && <Banner severity="error" message={t('measure.banners.checkpointFailed')} />}
      {hasClipped && <Banner severity="warning" message={t('measure.banners.clipped')} />}
    </>
  );
}
