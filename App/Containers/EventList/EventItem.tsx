import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import type {TimedEvent} from '../../../core/acoustics/eventTimeline';
import {EMPTY_DESCRIPTION, type DiaryEntry, type NewDiaryEntry} from '../../Models/DiaryEntry';
import type {Session} from '../../Models/Session';
import type {StackNavigation} from '../../Navigators/Routes';
import {requestExclusionChange} from '../../Stores/Diary/Actions';
import {pausePlayback, startPlayback} from '../../Stores/Playback/Actions';
import {selectIsPlaying, selectPlaybackCursorSec} from '../../Stores/Playback/Selectors';
import {EventRow} from './EventRow';

/** Played before and after an event, so that its onset and decay are heard. */
const PLAYBACK_MARGIN_SEC = 1;

interface EventItemProps {
  event: TimedEvent;
  session: Session;
  /** The entry that `event.entryId` names. */
  entry?: DiaryEntry;
}

export function EventItem({event, session, entry}: EventItemProps) {
  const dispatch = useDispatch();
  const navigation = useNavigation<StackNavigation>();
  const {sessionId, startedAt, endedAt} = event;
  const {utcOffsetMinutes} = session;
  const startSec = Math.max(0, event.startSec - PLAYBACK_MARGIN_SEC);
  const endSec = Math.min(session.durationSec, event.endSec + PLAYBACK_MARGIN_SEC);
  const isPlaying = useAppSelector(state => {
    const cursorSec = selectPlaybackCursorSec(state, sessionId) ?? -1;
    return selectIsPlaying(state, sessionId) && cursorSec >= startSec && cursorSec <= endSec;
  });
  const newEntry: NewDiaryEntry = {
    ...EMPTY_DESCRIPTION,
    kind: 'event',
    sessionId,
    startedAt,
    endedAt,
    utcOffsetMinutes,
  };
  const togglePlayback = () => dispatch(isPlaying ? pausePlayback() : startPlayback({sessionId, startSec, endSec}));
  const toggleExclusion = () => dispatch(requestExclusionChange({...newEntry, isExcluded: !event.isExcluded}));

  return (
    <EventRow
      event={event}
      utcOffsetMinutes={utcOffsetMinutes}
      isPlaying={isPlaying}
      onLabel={() => navigation.navigate('DiaryEntry', {entry: entry ?? newEntry})}
      onTogglePlayback={session.recordingId ? togglePlayback : undefined}
      // The exclusion of a whole session is changed in its own entry.
      onToggleExclusion={entry?.kind === 'session' ? undefined : toggleExclusion}
    />
  );
}
