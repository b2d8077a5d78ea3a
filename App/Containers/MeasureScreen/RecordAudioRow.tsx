import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {selectMeasurementStatus, selectRecordingStatus} from '../../Stores/Measurement/Selectors';
import {updateSettings} from '../../Stores/Settings/Actions';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {RecordingNoticeModal} from '../../Components/RecordingNoticeModal';
import {ToggleRow} from '../../Components/ToggleRow';

export function RecordAudioRow() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isAudioRecordingEnabled, hasSeenRecordingNotice} = useAppSelector(selectSettings);
  const status = useAppSelector(selectMeasurementStatus);
  const isRecording = useAppSelector(selectRecordingStatus) === 'recording';
  const [isNoticeVisible, setNoticeVisible] = useState(false);
  const hasStarted = status !== 'idle' && status !== 'starting';
  const runningHint = isRecording ? 'recording' : 'notRecording';
  return (
    <>
      <ToggleRow
        icon="record-circle-outline"
        title={t('measure.recordAudio.title')}
        subtitle={t(`measure.recordAudio.${hasStarted ? runningHint : 'idle'}`)}
        isChecked={hasStarted ? isRecording : isAudioRecordingEnabled}
        isDisabled={status !== 'idle'}
        onChange={isChecked => {
          if (isChecked && !hasSeenRecordingNotice) setNoticeVisible(true);
          else dispatch(updateSettings({isAudioRecordingEnabled: isChecked}));
        }}
      />
      {isNoticeVisible && (
        <RecordingNoticeModal
          onCancel={() => setNoticeVisible(false)}
          onConfirm={() => {
            setNoticeVisible(false);
            dispatch(updateSettings({isAudioRecordingEnabled: true, hasSeenRecordingNotice: true}));
          }}
        />
      )}
    </>
  );
}
