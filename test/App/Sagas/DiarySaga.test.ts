import {EMPTY_DESCRIPTION} from '../../../App/Models/DiaryEntry';
import {insertDiaryEntry, listDiaryEntries} from '../../../App/Services/Storage/DiaryRepository';
import {deleteSession} from '../../../App/Services/Storage/SessionDeletion';
import {loadDiary, requestExclusionChange, submitDiaryEntry} from '../../../App/Stores/Diary/Actions';
import {insertSampleSessions} from '../../../dev/seed/sampleSessions';
import {startTestApp} from '../../support/startTestApp';

async function prepareEventEntry() {
  const app = await startTestApp();
  const storage = await app.getStorage();
  const [{id: sessionId}] = await insertSampleSessions(storage, [{startedAt: 0}]);
  const fields = {
    ...EMPTY_DESCRIPTION,
    kind: 'event',
    sessionId,
    startedAt: 10_000,
    endedAt: 20_000,
    utcOffsetMinutes: 0,
  };
  app.navigation.getCurrentRoute.mockReturnValue({name: 'DiaryEntry'});
  return {app, storage, fields};
}

it('stores one entry after a double tap on Save', async () => {
  const {app, storage, fields} = await prepareEventEntry();
  const action = submitDiaryEntry({fields: {...fields, noiseType: 'dog'}});
  app.dispatch(action);
  app.dispatch(action);
  await app.waitForState(state => !state.diary.isWriting);
  expect(await listDiaryEntries(storage.database)).toMatchObject([{noiseType: 'dog'}]);
  expect(app.navigation.goBack).toHaveBeenCalledTimes(1);
});

it('keeps the text as an unmeasured entry when the session was deleted while the form was open', async () => {
  const {app, storage, fields} = await prepareEventEntry();
  const {id} = await insertDiaryEntry(storage, {...fields, note: 'Thuds'});
  await deleteSession(storage, fields.sessionId);
  app.dispatch(submitDiaryEntry({id, fields: {...fields, note: 'Thuds, then shouting', isExcluded: true}}));
  await app.waitForState(state => !state.diary.isWriting);
  expect(await listDiaryEntries(storage.database)).toMatchObject([
    {kind: 'unmeasured', sessionId: null, note: 'Thuds, then shouting', isExcluded: true},
  ]);
  expect(app.toastMessages).toEqual([expect.stringContaining('has been deleted')]);
});

it('keeps a label through an exclusion and its reversal, and leaves no blank entry', async () => {
  const {app, storage, fields} = await prepareEventEntry();
  await insertDiaryEntry(storage, {...fields, noiseType: 'music'});
  const ranges = [fields, {...fields, startedAt: 30_000, endedAt: 35_000}];
  app.dispatch(loadDiary());

  for (const range of [...ranges, ...ranges]) app.dispatch(requestExclusionChange({...range, isExcluded: true}));
  await app.waitForState(state => state.diary.items.filter(entry => entry.isExcluded).length === 2);
  for (const range of ranges) app.dispatch(requestExclusionChange(range));
  await app.waitForState(state => state.diary.items.length === 1);
  expect(app.getState().diary.items).toMatchObject([{noiseType: 'music', isExcluded: false}]);
});
