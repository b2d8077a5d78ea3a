import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {computeCellId} from '../../../core/geo/cell';
import {offsetPosition} from '../../../core/geo/distance';
import {sharePoint} from '../../server/map/mapFixtures';
import {renderTestApp} from '../../support/renderTestApp';
import {startGuestApp} from '../Sagas/support/accountApp';
import {createApiMember} from '../Sagas/support/apiMember';
import {startFakeServer} from '../Services/Sync/support/fakeBackend';

const FIRST_POSITION = {lat: 37.55, lon: 126.97};
const SECOND_POSITION = offsetPosition(FIRST_POSITION, 0, 3000);
const [DAY_HOUR, NIGHT_HOUR] = ['2025-03-01T12:00:00+09:00', '2025-03-02T02:00:00+09:00'];

let server;

beforeEach(async () => {
  server = await startFakeServer();
  const member = createApiMember(server);
  await sharePoint(member, FIRST_POSITION, {avgLeqDb: 54.9, hour: DAY_HOUR});
  for (const hour of [DAY_HOUR, DAY_HOUR, NIGHT_HOUR]) await sharePoint(member, SECOND_POSITION, {avgLeqDb: 72, hour});
  await sharePoint(member, offsetPosition(SECOND_POSITION, 200, 0), {avgLeqDb: 30, hour: DAY_HOUR});
});

const pressButton = async name => fireEvent.press(await screen.findByRole('button', {name}));
const emitMapEvent = (name, value) => fireEvent(screen.getByTestId('map-view'), name, value);

async function openMap(params?) {
  const app = await startGuestApp(server, renderTestApp);
  await app.openScreen('Tabs', {screen: 'Map', params});
  fireEvent(screen.getByTestId('map-container'), 'layout', {nativeEvent: {layout: {width: 390, height: 676}}});
  return app;
}

test('cells are grey until the map SDK answers, and stay usable without it, also offline', async () => {
  const app = await openMap();
  await screen.findByRole('button', {name: 'Saved earlier: 54.9 dB(A), Moderate'});
  emitMapEvent('load', 'none');
  expect(await screen.findByRole('button', {name: '54.9 dB(A), Moderate'})).toHaveTextContent('54');

  app.services.networkStatus.setStatus({isOnline: false});
  await screen.findByText('Map unavailable offline');
  await pressButton('Saved earlier: 54.9 dB(A), Moderate');
  await screen.findByText('The details could not be loaded.');
  expect(screen.getByText('54.9')).toBeOnTheScreen();
  app.services.networkStatus.setStatus({isOnline: true});
  await screen.findByText('few readings');

  await pressButton('69.0 dB(A), Loud, 2 squares. Zoom in');
  await pressButton('Zoom in');
  await pressButton('72.0 dB(A), Very loud');
  await screen.findByText('3 readings');
  expect(await screen.findAllByText('72.0 dB(A)')).toHaveLength(2);
  expect(screen.getAllByText('No readings')).toHaveLength(1);
});

test('compares two pinned areas by period, and never calls an unmeasured one quiet', async () => {
  await openMap({cellId: computeCellId(FIRST_POSITION)});
  emitMapEvent('load', 'mapbox');
  await screen.findByRole('link', {name: 'Improve this map'});
  await waitFor(() => expect(screen.getByTestId('map-view').props.markers).toHaveLength(1));
  expect(screen.queryByTestId('plain-map')).toBeNull();
  await pressButton('Pin to compare');

  emitMapEvent('mapPress', offsetPosition(SECOND_POSITION, 100, 0));
  await screen.findByRole('heading', {name: 'No readings'});
  await pressButton('Compare with area A');
  expect(await screen.findAllByText('Area A is 14.1 dB quieter')).toHaveLength(2);
  expect(screen.getByLabelText('Area B, 72.0 dB(A), Very loud · 1 square')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Area A, No readings')).toHaveLength(2);
  expect(screen.getAllByText('Not enough readings to compare')).toHaveLength(2);

  await pressButton('Remove pins');
  await screen.findByText('Choosing a home?');
});
