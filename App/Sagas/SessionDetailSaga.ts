import {call, put, select, takeEvery, takeLatest, takeLeading} from 'typed-redux-saga';

import {i18n} from '../Localization';
import type {SqlExecutor} from '../Services/Storage/Database';
import {listDiaryEntriesInRange} from '../Services/Storage/DiaryRepository';
import {deleteSession} from '../Services/Storage/SessionDeletion';
import {listNightSessions} from '../Services/Storage/SessionQueries';
import {getLevelSeries, getSession, updateSession} from '../Services/Storage/SessionRepository';
import {notifyDataChange, showToast} from '../Stores/Runtime/Actions';
import {
  closeSessionDetail,
  openSessionDetail,
  requestSessionDeletion,
  saveReportTag,
  saveSessionNote,
  setNoteEditorStatus,
  setSessionDetail,
  setSessionDetailStatus,
} from '../Stores/SessionDetail/Actions';
import type {SessionDetail, SessionWithLevels} from '../Stores/SessionDetail/InitialState';
import {selectOpenSessionId} from '../Stores/SessionDetail/Selectors';
import {stopPlayback} from '../Stores/Playback/Actions';
import {runLocalWrite} from './LocalWrite';
import {closeScreen, getActiveStorage} from './SagaContext';

async function readSessionDetail(executor: SqlExecutor, sessionId: string): Promise<SessionDetail | null> {
  const session = await getSession(executor, sessionId);
  const series = await getLevelSeries(executor, sessionId);
  if (!session || !series) return null;
  const precedingSessions: SessionWithLevels[] = [];
  for (const nightSession of session.nightId ? await listNightSessions(executor, session.nightId) : []) {
    if (nightSession.id === sessionId) break;
    const nightSeries = await getLevelSeries(executor, nightSession.id);
    if (nightSeries) precedingSessions.push({session: nightSession, series: nightSeries});
  }
  const diaryEntries = await listDiaryEntriesInRange(executor, session.startedAt, session.endedAt);
  return {session, series, precedingSessions, diaryEntries};
}

function* loadSessionDetail() {
  const sessionId = yield* select(selectOpenSessionId);
  if (!sessionId) return;
  try {
    const {database} = yield* getActiveStorage();
    yield* put(setSessionDetail(yield* call(readSessionDetail, database, sessionId)));
  } catch (error) {
    console.warn(`Cannot load session ${sessionId}`, error);
    yield* put(setSessionDetailStatus('failed'));
  }
}

function* storeNote({payload: {sessionId, note}}: ReturnType<typeof saveSessionNote>) {
  const write = yield* runLocalWrite(storage => updateSession(storage, sessionId, {note}));
  yield* put(setNoteEditorStatus(write ? 'closed' : 'failed'));
}

function* removeSession({payload: sessionId}: ReturnType<typeof requestSessionDeletion>) {
  yield* put(stopPlayback());
  yield* put(setSessionDetailStatus('deleting'));
  if (yield* runLocalWrite(storage => deleteSession(storage, sessionId), i18n.t('sessionDetail.deleteFailed'))) {
    yield* closeScreen('SessionDetail');
    yield* put(showToast({severity: 'success', message: i18n.t('sessionDetail.deleted')}));
  } else {
    yield* put(setSessionDetailStatus('ready'));
  }
}

export function* watchSessionDetailRequests() {
  yield* takeLatest([openSessionDetail, closeSessionDetail, notifyDataChange], loadSessionDetail);
  yield* takeLeading(saveSessionNote, storeNote);
  yield* takeEvery(saveReportTag, ({payload: {sessionId, reportTag}}) =>
    runLocalWrite(storage => updateSession(storage, sessionId, {reportTag})),
  );
  yield* takeLeading(requestSessionDeletion, removeSession);
}
