import {invalidateMapCache, setPeriod} from '../../../App/Stores/MapCache/Actions';
import {closeMap, locateUser, openMap, setCamera, setViewSize} from '../../../App/Stores/NoiseMap/Actions';
import {
  selectAreCellsStale,
  selectCamera,
  selectCellsStatus,
  selectClusters,
  selectUserPosition,
} from '../../../App/Stores/NoiseMap/Selectors';
import {computeCellId, getCellCentre} from '../../../core/geo/cell';
import {sharePoint} from '../../server/map/mapFixtures';
import {createTestServices} from '../../support/createTestServices';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {startFakeServer} from '../Services/Sync/support/fakeBackend';
import {createApiMember} from './support/apiMember';

const SEOUL = {lat: 37.55, lon: 126.97};
const USER_POSITION = {lat: -33.868123, lon: 151.209456};

let server;

beforeEach(async () => {
  server = await startFakeServer();
  await sharePoint(createApiMember(server), SEOUL);
});

const createServices = () => createTestServices({config: {apiBaseUrl: server.url}});
const listViewUrls = () => server.listRequests('GET /map/cells').map(request => request.url);

async function openMapApp(services = createServices()) {
  const app = await startTestApp({services});
  app.dispatch(setViewSize({width: 390, height: 676}));
  app.dispatch(openMap());
  return app;
}

const waitForStatus = (app, status) => app.waitForState(state => selectCellsStatus(state) === status);
const readPersistedMap = app => app.services.keyValueStorage.items.get('persist:mapCache') ?? '';

test("opens at the country's default, then the last viewed area, then the user's cell", async () => {
  const firstApp = await openMapApp();
  expect(selectCamera(firstApp.getState())).toMatchObject({lat: SEOUL.lat, lon: expect.closeTo(SEOUL.lon)});
  firstApp.dispatch(setCamera({lat: 48.85661, lon: 2.35222, zoom: 15}));
  await waitUntil(() => readPersistedMap(firstApp).includes('54285:'));

  const secondApp = await openMapApp(firstApp.services.restartProcess());
  expect(selectCamera(secondApp.getState())).toEqual({lat: 48.85695, lon: expect.closeTo(2.352, 2), zoom: 15});

  const services = secondApp.services.restartProcess();
  services.permissions.statuses.location = 'granted';
  services.location.position = {...USER_POSITION, accuracyM: 10};
  const thirdApp = await openMapApp(services);
  await waitUntil(() => readPersistedMap(thirdApp).includes(computeCellId(USER_POSITION)));
  expect(selectCamera(thirdApp.getState()).lat).toBe(getCellCentre(computeCellId(USER_POSITION)).lat);
  expect(readPersistedMap(thirdApp)).not.toMatch(/33\.8681|151\.2094/);
});

test('"My location" explains a refusal, and a late fix does not undo a pan', async () => {
  const app = await openMapApp();
  app.services.permissions.answers.location = 'blocked';
  app.dispatch(locateUser());
  await waitUntil(() => app.toastMessages.some(message => message.includes('Location access is off')));

  let resolveFix;
  app.services.permissions.statuses.location = 'granted';
  app.services.location.getPosition = () => new Promise(resolve => (resolveFix = resolve));
  app.dispatch(locateUser());
  await waitUntil(() => resolveFix !== undefined);
  app.dispatch(setCamera({lat: 10, lon: 20, zoom: 9}));
  resolveFix({...USER_POSITION, accuracyM: 10});
  await app.waitForState(selectUserPosition);
  expect(selectCamera(app.getState())).toEqual({lat: 10, lon: 20, zoom: 9});
});

test('quick movements make one request, and abort the one in flight', async () => {
  const {processed} = server.holdResponses('GET /map/cells');
  const app = await openMapApp();
  await processed;
  server.setInterceptor(null);
  for (const zoom of [10, 11, 12]) app.dispatch(setCamera({...SEOUL, zoom}));
  await waitForStatus(app, 'ready');
  expect(server.listRequests('GET /map/cells').map(request => request.isAborted())).toEqual([true, false]);
  expect(selectClusters(app.getState())).toMatchObject([{avgDb: 50}]);
});

test('after three retries, the cells of an earlier launch remain as stale until the connection returns', async () => {
  const firstApp = await openMapApp();
  await waitUntil(() => readPersistedMap(firstApp).includes('avgDb'));
  const failRequest = jest.fn(() => ({status: 503}));
  server.setInterceptor(failRequest);
  const app = await openMapApp(firstApp.services.restartProcess());
  await waitForStatus(app, 'unavailable');
  expect(failRequest).toHaveBeenCalledTimes(4);
  expect(selectAreCellsStale(app.getState())).toBe(true);
  expect(selectClusters(app.getState())).toHaveLength(1);

  app.services.networkStatus.setStatus({isOnline: false});
  app.dispatch(setPeriod('night'));
  expect(selectClusters(app.getState())).toEqual([]);

  server.setInterceptor(null);
  app.services.networkStatus.setStatus({isOnline: true});
  await waitForStatus(app, 'ready');
  expect(listViewUrls().at(-1)).toContain('period=night');
  expect(selectAreCellsStale(app.getState())).toBe(false);
});

test("requests bypass HTTP caches after the member's own change", async () => {
  const app = await openMapApp();
  await waitForStatus(app, 'ready');
  app.dispatch(closeMap());
  app.dispatch(invalidateMapCache());
  app.dispatch(openMap());
  await waitForStatus(app, 'ready');
  expect(listViewUrls().map(url => url.includes('cacheKey='))).toEqual([false, true]);
});
