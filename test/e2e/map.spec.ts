import {readFileSync} from 'node:fs';

import {computeCellId, getCellCentre} from '../../core/geo/cell';
import {computeDistanceM} from '../../core/geo/distance';
import {unprojectFromScreen} from '../../core/geo/viewport';
import {sharePoint} from '../server/map/mapFixtures';
import {waitForRollUps} from '../server/map/waitForRollUps';
import {expect, test} from './support/fixtures';

const RAW_POSITION = {lat: 41.889812, lon: -87.631234};
const PAUSED_TONE = {soundSource: 'tone', isSoundPaused: true, levelDb: 63} as const;

async function measureTone(app) {
  await app.pressButton('Start');
  await app.fastForwardSound(6);
  await app.pressButton('Stop');
  await expect(app.page.getByTestId('session-duration')).toHaveText('6 s');
}

/** The coordinates at which the map has drawn `marker`. */
async function getDrawnPosition(app, marker) {
  const [markerBox, mapBox] = [await marker.boundingBox(), await app.page.getByTestId('map-container').boundingBox()];
  const {camera, viewSize} = (await app.getState()).noiseMap;
  const point = {x: markerBox.x + markerBox.width / 2 - mapBox.x, y: markerBox.y + markerBox.height / 2 - mapBox.y};
  return unprojectFromScreen({...camera, ...viewSize}, point);
}

test('Acceptance check 6: with location refused, sharing is disabled and the measurement still saves', async ({
  app,
  page,
}) => {
  await app.setSimulation({...PAUSED_TONE, refusedPermissions: ['location']});
  await app.signIn('alice');
  await app.pressButton(/Add location/);
  await expect(app.getButton(/Open settings/)).toBeVisible();
  const checkbox = page.getByRole('checkbox', {name: /Share to map/});
  await expect(checkbox).toBeDisabled();
  await expect(checkbox).toContainText('Allow location to share');

  await measureTone(app);
  await expect(app.getButton('Share to map')).toBeDisabled();
  await expect(app.getText('This measurement has no location')).toBeVisible();
  expect(await app.queryDatabase('SELECT cell_id, shared FROM sessions')).toEqual([{cell_id: null, shared: 0}]);
});

test('Acceptance check 7: a shared session is a marker at its cell centre, until it is withdrawn', async ({
  app,
  page,
}) => {
  const requests = [];
  page.on('request', request => requests.push(request));
  await app.setSimulation({...PAUSED_TONE, position: RAW_POSITION});
  await app.signIn('alice');
  await app.pressButton(/Add location/);
  await page.getByRole('checkbox', {name: /Share to map/}).click();
  await expect(app.getText('What leaves your phone')).toBeVisible();
  await app.pressButton('Share');
  await measureTone(app);
  await app.pressButton('View on map');

  const cellId = computeCellId(RAW_POSITION);
  const centre = getCellCentre(cellId);
  const marker = page.getByTestId('map-marker-cell');
  await expect(marker).toHaveAccessibleName('63.0 dB(A), Loud');
  await expect(app.getText('few readings')).toBeVisible();
  await expect.poll(async () => computeDistanceM(await getDrawnPosition(app, marker), centre)).toBeLessThan(2);
  const blurDistanceM = computeDistanceM(await getDrawnPosition(app, marker), RAW_POSITION);
  expect(blurDistanceM).toBeGreaterThan(20);
  expect(blurDistanceM).toBeLessThan(100);
  await app.expectAccessible();

  expect(requests.find(request => request.url().endsWith('/map/points')).postDataJSON()).toEqual({
    cellId,
    centreLat: centre.lat,
    centreLon: centre.lon,
    avgLeqDb: 63,
    maxDb: 63,
    hour: expect.stringMatching(/:00:00\.000Z$/),
  });
  expect(requests.map(request => request.url() + request.postData()).join()).not.toMatch(/41\.8898|87\.63123/);
  const cellRequests = requests.filter(request => request.url().includes('/map/cells'));
  expect(new Set(cellRequests.map(request => request.headers().authorization))).toEqual(new Set([undefined]));

  // The browser has cached the view with the marker.
  await app.openTab('History');
  await page.getByTestId('session-row').click();
  await app.pressButton('Withdraw from map');
  await expect(app.getText('Not shared')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Map');
  await expect(page.getByRole('heading', {name: 'No readings'})).toBeVisible();
  await expect(marker).toHaveCount(0);
});

test.describe('with the sample city', () => {
  test.use({serverOptions: {isSeeded: true}});

  test('a guest zooms in, compares two areas and keeps the cells offline', async ({app, page}) => {
    await app.openTab('Map');
    await app.pressButton('My location');
    await expect(page.getByTestId('map-marker-user')).toBeVisible();
    await page.waitForFunction(() => window.preview!.store.getState().mapCache.snapshot?.tileLevel === 0);
    await page.getByTestId('map-marker-cluster').nth(12).press('Enter');
    const cellMarkers = page.getByTestId('map-marker-cell');
    await expect.poll(() => cellMarkers.count()).toBeGreaterThan(30);
    expect(await page.getByTestId(/^map-marker-/).count()).toBeLessThanOrEqual(150);

    await cellMarkers.nth(20).press('Enter');
    await app.pressButton('Pin to compare');
    await app.toast.click();
    await app.pressButton('Compare areas');
    await app.pressButton(/Choose area B/);
    await app.pressButton('Pin area B here');
    await expect(app.getText(/dB quieter|About the same/)).toHaveCount(4);
    await app.expectAccessible();

    await app.pressButton('Back');
    await app.setSimulation({network: 'offline'});
    await expect(app.getText('Map unavailable offline')).toBeVisible();
    await expect(cellMarkers.first()).toHaveAccessibleName(/^Saved earlier/);
  });
});

test('with a token, the map requests Mapbox tiles and credits Mapbox', async ({app, page, context, server}) => {
  const tileUrls: string[] = [];
  // Every request to another host ends in this mock.
  await context.route(
    url => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    route => {
      tileUrls.push(route.request().url());
      const body = readFileSync('android/app/src/main/res/drawable-xxhdpi/map_marker_user.webp');
      return route.fulfill({body, contentType: 'image/webp', headers: {'access-control-allow-origin': '*'}});
    },
  );
  await sharePoint(await server.createMember(), RAW_POSITION);
  await waitForRollUps(server);
  await page.evaluate(() => localStorage.setItem('MAPBOX_ACCESS_TOKEN', 'pk.test'));
  await app.openTab('Map');

  await expect(page.getByTestId('map-marker-cell')).toHaveText('50');
  await expect(page.getByRole('img', {name: 'Mapbox'})).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['© Mapbox', '© OpenStreetMap', 'Improve this map']);
  await expect
    .poll(() => tileUrls)
    .toContain('https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/13/2101/3044@2x?access_token=pk.test');
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, 600);
  await expect.poll(async () => (await app.getState()).noiseMap.camera.zoom).toBeLessThan(13);
  expect(tileUrls.filter(url => !url.startsWith('https://api.mapbox.com/styles/v1/'))).toEqual([]);
});
