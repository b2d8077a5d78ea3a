import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles} from '../../Theme';
import {formatByteLength} from '../../Helpers/ByteFormatting';
import {closeDataExport, startDataExport} from '../../Stores/DataExport/Actions';
import {selectDataExport} from '../../Stores/DataExport/Selectors';
import {AppText} from '../../Components/AppText';
import {Banner} from '../../Components/Banner';
import {CentredModal} from '../../Components/CentredModal';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ProgressBar} from '../../Components/ProgressBar';
import {ToggleRow} from '../../Components/ToggleRow';

/** One modal serves every step, since iOS dismisses the share sheet together with the modal beneath it. */
export function DataExportDialog() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {status, audioByteLength, progress, failure} = useAppSelector(selectDataExport);
  const [includesAudio, setIncludesAudio] = useState(true);
  const isExporting = status === 'exporting';
  const closeDialog = () => dispatch(closeDataExport());

  return (
    <CentredModal
      title={t('dataExport.title')}
      onDismiss={() => !isExporting && closeDialog()}
      buttons={
        <>
          {!isExporting && (
            <PrimaryButton
              label={t(failure ? 'common.retry' : 'dataExport.start')}
              onPress={() => dispatch(startDataExport({includesAudio, includesServerData: true}))}
            />
          )}
          {failure?.isServerFailure && (
            <PrimaryButton
              label={t('dataExport.startLocal')}
              variant="outlined"
              onPress={() => dispatch(startDataExport({includesAudio, includesServerData: false}))}
            />
          )}
          <PrimaryButton label={t('common.cancel')} variant="outlined" onPress={closeDialog} />
        </>
      }
    >
      {failure ? <Banner severity="error" message={failure.message} /> : <AppText>{t('dataExport.notice')}</AppText>}
      {isExporting && (
        <View style={CommonStyles.stack}>
          <ProgressBar label={t('dataExport.progressLabel')} progress={progress} />
          <AppText variant="small" colour="secondaryText">
            {t('dataExport.progress', {percent: Math.round(progress * 100)})}
          </AppText>
        </View>
      )}
      {!isExporting && audioByteLength > 0 && (
        <ToggleRow
          title={t('dataExport.includeAudio')}
          subtitle={t('dataExport.audioSize', {size: formatByteLength(audioByteLength)})}
          isChecked={includesAudio}
          onChange={setIncludesAudio}
        />
      )}
    </CentredModal>
  );
}
