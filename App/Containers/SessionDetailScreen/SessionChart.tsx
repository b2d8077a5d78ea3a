import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import type {TimedEvent} from '../../../core/acoustics/eventTimeline';
import {startPlayback} from '../../Stores/Playback/Actions';
import {selectPlaybackCursorSec} from '../../Stores/Playback/Selectors';
import type {SessionWithLevels} from '../../Stores/SessionDetail/InitialState';
import {LevelTimeline} from '../../Components/LevelTimeline';

/** Separate from the screen, so that the playback cursor re-renders only the chart. */
export function SessionChart({session, series, events}: SessionWithLevels & {events: TimedEvent[]}) {
  const dispatch = useDispatch();
  const playbackCursorSec = useAppSelector(state => selectPlaybackCursorSec(state, session.id));
  return (
    <LevelTimeline
      startedAt={session.startedAt}
      endedAt={session.endedAt}
      utcOffsetMinutes={session.utcOffsetMinutes}
      laeq={series.laeq}
      lafmax={series.lafmax}
      eventRanges={events}
      playbackCursorSec={playbackCursorSec}
      onPlayFrom={
        session.recordingId ? startSec => dispatch(startPlayback({sessionId: session.id, startSec})) : undefined
      }
    />
  );
}
