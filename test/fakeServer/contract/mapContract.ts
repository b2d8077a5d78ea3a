import {randomUUID} from 'node:crypto';

import {computeCellId, getCellCentre} from '../../../core/geo/cell';
import {sharePoint} from '../../server/map/mapFixtures';
import {fetchBody} from '../../server/support/httpClient';
import {createSessionChange, postSync} from '../../server/support/syncFixtures';
import {waitUntil} from '../../support/waitUntil';

export function defineMapContract({signIn, createClient}) {
  const getCell = position => createClient().request('GET', `/map/cells/${computeCellId(position)}`);
  const getView = query => fetchBody(createClient(), 'GET', `/map/cells?bbox=${query}`);

  test('averages readings by cell, period and tile', async () => {
    const device = await signIn();
    const [position, neighbour] = [getCellCentre('41744:111826'), getCellCentre('41744:111827')];
    const nightHour = '2025-03-01T17:00:00.000Z';
    await sharePoint(device, position, {avgLeqDb: 40, hour: nightHour});
    for (const target of [position, position, neighbour]) await sharePoint(device, target, {avgLeqDb: 60});
    await sharePoint(device, {lat: 37.57, lon: 100});

    const cell = {
      cellId: '41744:111826',
      centreLat: expect.closeTo(position.lat, 6),
      centreLon: expect.closeTo(position.lon, 6),
      avgDb: 58.3,
      count: 3,
      lastAt: nightHour,
      cellCount: 1,
    };
    expect((await getCell(position)).body).toEqual({...cell, periods: {day: 60, evening: null, night: 40}});
    const nightView = await getView('126.97,37.56,126.98,37.58&period=night');
    expect(nightView).toEqual({tileLevel: 0, cells: [{...cell, avgDb: 40, count: null}]});

    await waitUntil(async () => (await getView('126,37,128,38')).cells[0]?.cellCount === 2);
    const centreLon = expect.closeTo((position.lon + neighbour.lon) / 2, 6);
    const tile = {...cell, cellId: '5:1304:4408', centreLon, avgDb: 59.2, count: null, cellCount: 2};
    expect(await getView('126,37,128,38')).toEqual({tileLevel: 5, cells: [tile]});
  });

  test('stores a repeated point once, and refuses a withdrawn ID and a future hour', async () => {
    const [device, position, pointId] = [await signIn(), {lat: 10, lon: 10}, randomUUID()];
    for (const avgLeqDb of [50, 70]) await sharePoint(device, position, {avgLeqDb}, pointId);
    expect((await getCell(position)).body.avgDb).toBe(50);

    expect((await device.request('DELETE', `/map/points/${pointId}`)).status).toBe(204);
    expect((await sharePoint(device, position, {}, pointId)).body.code).toBe('point_withdrawn');
    expect((await sharePoint(device, position, {hour: '2999-01-01T00:00:00Z'})).status).toBe(400);
    expect((await getCell(position)).status).toBe(404);
  });

  test("withdraws a deleted session's point", async () => {
    const [device, position, mapPointId] = [await signIn(), {lat: 20, lon: 20}, randomUUID()];
    const session = createSessionChange({shared: true, mapPointId});
    await postSync(device, [session]);
    expect((await sharePoint(device, position, {}, mapPointId)).body).toEqual({id: mapPointId});
    await postSync(device, [{...session, mutationId: randomUUID(), data: null, samples: undefined}]);
    expect((await getCell(position)).status).toBe(404);
  });
}
