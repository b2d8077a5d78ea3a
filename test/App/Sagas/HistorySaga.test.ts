import {deleteSession} from '../../../App/Services/Storage/SessionDeletion';
import {
  loadHistory,
  loadNextHistoryPage,
  selectAllMatches,
  setHistoryFilter,
  startSelection,
  toggleNight,
} from '../../../App/Stores/History/Actions';
import {notifyDataChange} from '../../../App/Stores/Runtime/Actions';
import {insertSampleSessions} from '../../../dev/seed/sampleSessions';
import {startTestApp} from '../../support/startTestApp';

/** Seventy sessions, newest first. Every second one is tagged, and a night spans the end of the first page. */
async function openHistory() {
  const app = await startTestApp();
  const storage = await app.getStorage();
  const samples = Array.from({length: 70}, (_, index) => ({
    startedAt: Date.UTC(2027, 0, 1) - index * 60_000,
    durationSec: 5,
    reportTag: index % 2 === 0,
    nightId: index === 29 || index === 30 ? 'night' : null,
  }));
  const ids = (await insertSampleSessions(storage, samples)).map(session => session.id);
  app.dispatch(loadHistory());
  await app.waitForState(state => state.history.items.length === 30);
  const waitForSelection = count =>
    app.waitForState(({history: {selection}}) => selection.sessionIds.length === count && selection.sessionIds);
  return {app, storage, ids, waitForSelection};
}

afterEach(() => jest.restoreAllMocks());

it('loads further pages, also one that is requested during a reload', async () => {
  const {app, ids} = await openHistory();
  app.dispatch(loadNextHistoryPage());
  app.dispatch(loadNextHistoryPage());
  await app.waitForState(state => state.history.items.length === 60);
  app.dispatch(notifyDataChange({origin: 'sync'}));
  app.dispatch(loadNextHistoryPage());
  await app.waitForState(state => state.history.items.length === 70);
  expect(app.getState().history.items.map(session => session.id)).toEqual(ids);
});

it('selects matches that are not loaded, and drops those that are filtered out or deleted', async () => {
  const {app, storage, ids, waitForSelection} = await openHistory();
  app.dispatch(startSelection([]));
  app.dispatch(toggleNight('night'));
  expect(await waitForSelection(2)).toEqual(ids.slice(29, 31));
  app.dispatch(selectAllMatches());
  expect(await waitForSelection(70)).toEqual(ids);
  app.dispatch(setHistoryFilter({isTaggedOnly: true}));
  expect(await waitForSelection(35)).toEqual(ids.filter((_, index) => index % 2 === 0));

  await deleteSession(storage, ids[68]);
  app.dispatch(notifyDataChange({origin: 'sync'}));
  expect(await waitForSelection(34)).not.toContain(ids[68]);
});

it('reports a failed read and recovers on a retry', async () => {
  const {app, storage} = await openHistory();
  jest.spyOn(console, 'warn').mockImplementation();
  const querySpy = jest.spyOn(storage.database, 'query').mockRejectedValue(new Error('disk I/O error'));
  app.dispatch(loadNextHistoryPage());
  await app.waitForState(state => state.history.status === 'failed');
  querySpy.mockRestore();
  app.dispatch(loadHistory());
  await app.waitForState(state => state.history.status === 'ready');
  expect(app.getState().history.items).toHaveLength(30);
});
