import {deleteSession} from '../../../App/Services/Storage/SessionDeletion';
import {getLevelSeries} from '../../../App/Services/Storage/SessionRepository';
import {notifyDataChange} from '../../../App/Stores/Runtime/Actions';
import {openSessionDetail, requestSessionDeletion} from '../../../App/Stores/SessionDetail/Actions';
import {selectSessionEvents} from '../../../App/Stores/SessionDetail/Selectors';
import {insertSampleSessions} from '../../../dev/seed/sampleSessions';
import {startTestApp} from '../../support/startTestApp';

async function openLastSession(samples = [{}]) {
  const app = await startTestApp();
  const storage = await app.getStorage();
  const {id} = (await insertSampleSessions(storage, samples)).at(-1);
  app.navigation.getCurrentRoute.mockReturnValue({name: 'SessionDetail'});
  app.dispatch(openSessionDetail(id));
  await app.waitForState(state => state.sessionDetail.status === 'ready');
  return {app, storage, id};
}

afterEach(() => jest.restoreAllMocks());

it('keeps the session and says so when a deletion fails, and deletes once after a double tap', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {app, storage, id} = await openLastSession();
  app.services.faults.isDiskFull = true;
  app.dispatch(requestSessionDeletion(id));
  await app.waitForState(state => state.sessionDetail.status === 'ready');
  expect(await getLevelSeries(storage.database, id)).not.toBeNull();

  app.services.faults.isDiskFull = false;
  app.dispatch(requestSessionDeletion(id));
  app.dispatch(requestSessionDeletion(id));
  await app.waitForState(() => app.toastMessages.length > 1);
  expect(app.toastMessages).toEqual([expect.stringContaining('could not be deleted'), 'Measurement deleted']);
  expect(await getLevelSeries(storage.database, id)).toBeNull();
  expect(app.navigation.goBack).toHaveBeenCalledTimes(1);
});

it('shows that another phone deleted the open session', async () => {
  const {app, storage, id} = await openLastSession();
  await deleteSession(storage, id);
  app.dispatch(notifyDataChange({origin: 'sync'}));
  await app.waitForState(state => state.sessionDetail.status !== 'ready');
  expect(app.getState().sessionDetail).toMatchObject({status: 'absent', detail: null});
});

it('finds noise that began in the previous session of the night and never stopped', async () => {
  const {app} = await openLastSession([
    {nightId: 'night', startedAt: 0, levelDb: 28, events: [{startSec: 50, durationSec: 10, levelDb: 55}]},
    {nightId: 'night', startedAt: 60_000, levelDb: 55},
  ]);
  expect(selectSessionEvents(app.getState())).toMatchObject([{startSec: 0, endSec: 60, maxDb: 55}]);
});
