import {put, takeEvery, takeLatest, takeLeading} from 'typed-redux-saga';

import {i18n} from '../Localization';
import {
  deleteDiaryEntry,
  insertDiaryEntry,
  listDiaryEntries,
  setEventExclusion,
  updateDiaryEntry,
} from '../Services/Storage/DiaryRepository';
import type {ScopeStorage} from '../Services/Storage/ScopeStorage';
import {
  finishDiaryWrite,
  loadDiary,
  loadNextDiaryPage,
  requestDiaryEntryDeletion,
  requestExclusionChange,
  setDiaryEntries,
  setDiaryFailure,
  submitDiaryEntry,
} from '../Stores/Diary/Actions';
import {selectDiary} from '../Stores/Diary/Selectors';
import {notifyDataChange, showToast} from '../Stores/Runtime/Actions';
import {loadLocalList} from './LocalListLoading';
import {runLocalWrite} from './LocalWrite';
import {closeScreen} from './SagaContext';

const loadEntries = () =>
  loadLocalList({
    selectList: selectDiary,
    readPage: listDiaryEntries,
    requestNextPage: loadNextDiaryPage,
    setItems: setDiaryEntries,
    setLoadFailure: setDiaryFailure,
  });

/** Another phone may have deleted the entry or its session while the form was open. The text is stored regardless. */
async function storeEntry(storage: ScopeStorage, {id, fields}: ReturnType<typeof submitDiaryEntry>['payload']) {
  return (
    (id ? await updateDiaryEntry(storage, id, fields) : null) ??
    (await insertDiaryEntry(storage, fields)) ??
    (await insertDiaryEntry(storage, {...fields, kind: 'unmeasured', sessionId: null}))
  );
}

function* saveEntry({payload}: ReturnType<typeof submitDiaryEntry>) {
  const write = yield* runLocalWrite(storage => storeEntry(storage, payload));
  if (write) yield* closeScreen('DiaryEntry');
  if (write && write.result?.kind !== payload.fields.kind) {
    yield* put(showToast({severity: 'info', message: i18n.t('diary.savedWithoutSession')}));
  }
  yield* put(finishDiaryWrite());
}

function* deleteEntry({payload: id}: ReturnType<typeof requestDiaryEntryDeletion>) {
  const write = yield* runLocalWrite(storage => deleteDiaryEntry(storage, id), i18n.t('sessionDetail.deleteFailed'));
  if (write) yield* closeScreen('DiaryEntry');
  yield* put(finishDiaryWrite());
}

export function* watchDiaryRequests() {
  yield* takeLatest([loadDiary, notifyDataChange], loadEntries);
  yield* takeLeading(submitDiaryEntry, saveEntry);
  yield* takeLeading(requestDiaryEntryDeletion, deleteEntry);
  yield* takeEvery(requestExclusionChange, ({payload}) =>
    runLocalWrite(storage => setEventExclusion(storage, payload)),
  );
}
