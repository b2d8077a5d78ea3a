import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual, useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {Sizes} from '../../Theme';
import {useStyles} from './AudioPlayerStyle';
import type {Session} from '../../Models/Session';
import {selectIsMeasuring} from '../../Stores/Measurement/Selectors';
import {pausePlayback, setPlaybackPosition, startPlayback, stopPlayback} from '../../Stores/Playback/Actions';
import {selectPlayback} from '../../Stores/Playback/Selectors';
import {selectIsOnline} from '../../Stores/Runtime/Selectors';
import {AppText} from '../../Components/AppText';
import {Banner} from '../../Components/Banner';
import {IconButton} from '../../Components/IconButton';
import {InfoCard} from '../../Components/InfoCard';
import {ProgressBar} from '../../Components/ProgressBar';
import {SeekBar} from './SeekBar';

const SKIP_DURATION_SEC = 10;

function getAvailabilityHint({audioLocalPath, audioRemoteId}: Session, isMeasuring: boolean, isOnline: boolean) {
  if (isMeasuring) return 'measuring';
  if (audioLocalPath) return null;
  if (!isOnline) return 'offline';
  return audioRemoteId ? 'remote' : 'notUploaded';
}

export function AudioPlayer({session}: {session: Session}) {
  const {id: sessionId, durationSec} = session;
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const availabilityHint = useAppSelector(state =>
    getAvailabilityHint(session, selectIsMeasuring(state), selectIsOnline(state)),
  );
  const {status, positionSec, downloadProgress, hasSkippedGap, hasSkippedDamage} = useAppSelector(state => {
    const playback = selectPlayback(state, sessionId);
    return {...playback, positionSec: Math.min(durationSec, Math.floor(playback.positionSec))};
  }, shallowEqual);
  useEffect(() => () => void dispatch(stopPlayback()), [dispatch, sessionId]);

  if (!session.recordingId) return null;

  const isPlaying = status !== 'paused';
  const isDisabled = !isPlaying && (availabilityHint === 'measuring' || availabilityHint === 'offline');
  const hint = status === 'downloading' ? status : (availabilityHint ?? (hasSkippedGap ? 'gaps' : null));

  function seekTo(targetSec: number) {
    const request = {sessionId, startSec: Math.min(targetSec, durationSec - 1)};
    dispatch(isPlaying ? startPlayback(request) : setPlaybackPosition(request));
  }

  return (
    <InfoCard title={t('playback.title')}>
      <View>
        <SeekBar positionSec={positionSec} durationSec={durationSec} isDisabled={isDisabled} onSeek={seekTo} />
        <View style={styles.controls}>
          <IconButton
            icon="rewind-10"
            label={t('playback.skipBack', {seconds: SKIP_DURATION_SEC})}
            isDisabled={isDisabled}
            onPress={() => seekTo(positionSec - SKIP_DURATION_SEC)}
          />
          <IconButton
            icon={isPlaying ? 'pause-circle' : 'play-circle'}
            label={t(isPlaying ? 'playback.pause' : 'playback.play')}
            size={Sizes.largeIcon}
            isDisabled={isDisabled}
            onPress={() =>
              dispatch(isPlaying ? pausePlayback() : startPlayback({sessionId, startSec: positionSec % durationSec}))
            }
          />
          <IconButton
            icon="fast-forward-10"
            label={t('playback.skipForward', {seconds: SKIP_DURATION_SEC})}
            isDisabled={isDisabled}
            onPress={() => seekTo(positionSec + SKIP_DURATION_SEC)}
          />
        </View>
      </View>
      {status === 'downloading' && <ProgressBar label={t('playback.hints.downloading')} progress={downloadProgress} />}
      {hint && (
        <AppText variant="small" colour="secondaryText">
          {t(`playback.hints.${hint}`)}
        </AppText>
      )}
      {hasSkippedDamage && <Banner severity="warning" message={t('playback.damaged')} />}
    </InfoCard>
  );
}
