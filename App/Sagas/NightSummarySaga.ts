import type {Action} from '@reduxjs/toolkit';
import {call, put, select, takeLatest} from 'typed-redux-saga';

import {getExcludedRanges} from '../../core/acoustics/eventLabels';
import {createNightSummariser} from '../../core/acoustics/nightSummary';
import {createLimitAssessor} from '../../core/report/limits/limitAssessor';
import {createTimeSlicer} from '../Helpers/TimeSlicing';
import {listDiaryEntriesInRange} from '../Services/Storage/DiaryRepository';
import {listNightSessions} from '../Services/Storage/SessionQueries';
import {getLevelSeries} from '../Services/Storage/SessionRepository';
import {selectLimitProfiles} from '../Stores/Limits/Selectors';
import {closeNightSummary, openNightSummary, setNight, setNightFailure} from '../Stores/NightSummary/Actions';
import {selectOpenNightId} from '../Stores/NightSummary/Selectors';
import {notifyDataChange} from '../Stores/Runtime/Actions';
import {selectEventThresholdDb} from '../Stores/SessionDetail/Selectors';
import {isSettingUpdate} from '../Stores/Settings/Actions';
import {getActiveStorage} from './SagaContext';

const isThresholdChange = (action: Action) => isSettingUpdate(action, 'eventThresholdDb');

function* loadNight() {
  const nightId = yield* select(selectOpenNightId);
  if (!nightId) return;
  try {
    const {database} = yield* getActiveStorage();
    const sessions = yield* call(listNightSessions, database, nightId);
    const diaryEntries =
      sessions.length > 0
        ? yield* call(listDiaryEntriesInRange, database, sessions[0].startedAt, sessions[sessions.length - 1].endedAt)
        : [];
    const summariser = createNightSummariser(yield* select(selectEventThresholdDb), diaryEntries);
    const assessor = createLimitAssessor(yield* select(selectLimitProfiles));
    const yieldIfDue = createTimeSlicer();
    for (const session of sessions) {
      yield* call(yieldIfDue);
      const series = yield* call(getLevelSeries, database, session.id);
      if (!series) continue;
      summariser.addSession(session, series);
      assessor.addSession(session, series, getExcludedRanges(diaryEntries, session.startedAt, session.durationSec));
    }
    yield* put(setNight({...summariser.getSummary(), sessions, diaryEntries, limitResults: assessor.getResults()}));
  } catch (error) {
    console.warn(`Cannot load night ${nightId}`, error);
    yield* put(setNightFailure());
  }
}

export function* watchNightSummaryRequests() {
  yield* takeLatest([openNightSummary, closeNightSummary, notifyDataChange, isThresholdChange], loadNight);
}
