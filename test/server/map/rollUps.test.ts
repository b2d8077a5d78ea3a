import {randomUUID} from 'node:crypto';

import {sql} from 'kysely';

import {getCellCentre} from '../../../core/geo/cell';
import {createRandom} from '../../../dev/sound/random';
import {createTestAccount, createTestServer} from '../support/testServer';
import {sharePoint} from './mapFixtures';
import {waitForRollUps} from './waitForRollUps';

const computeMean = values => values.reduce((sum, value) => sum + value, 0) / values.length;
const computeEnergyMean = levels => 10 * Math.log10(computeMean(levels.map(level => 10 ** (level / 10))));
const getLatest = instants => instants.sort().at(-1);

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  return [...groups];
}

/** Computes every level straight from the points, without the server's level-by-level sums. */
function recomputeMap(points) {
  const cells = groupBy(points, point => `${point.cell_row}:${point.cell_column}`).map(([cellId, members]) => ({
    cellId,
    centreLat: getCellCentre(cellId).lat,
    centreLon: getCellCentre(cellId).lon,
    avgDb: Number(computeEnergyMean(members.map(point => point.avg_leq_db)).toFixed(1)),
    count: members.length < 3 ? null : members.length,
    lastAt: getLatest(members.map(point => point.hour.toISOString())),
    cellCount: 1,
  }));
  const getTileId = (level, cell) =>
    `${level}:${parseInt(cell.cellId) >> level}:${Math.floor(cell.centreLon / 0.0009) >> level}`;
  const tiles = Array.from({length: 13}, (_, index) =>
    groupBy(cells, cell => getTileId(index + 1, cell)).map(([cellId, members]) => ({
      cellId,
      centreLat: expect.closeTo(computeMean(members.map(cell => cell.centreLat)), 6),
      centreLon: expect.closeTo(computeMean(members.map(cell => cell.centreLon)), 6),
      avgDb: Number(computeEnergyMean(members.map(cell => cell.avgDb)).toFixed(1)),
      count: null,
      lastAt: getLatest(members.map(cell => cell.lastAt)),
      cellCount: members.length,
    })),
  );
  return [...cells, ...tiles.flat()];
}

const sortByCellId = cells => cells.sort((first, second) => (first.cellId < second.cellId ? -1 : 1));

/** Returns the IDs of the points that should remain. */
async function runMember(server, memberIndex) {
  const random = createRandom(memberIndex + 1);
  const member = await createTestAccount(server);
  const remainingIds = await Promise.all(
    Array.from({length: 20}, async (_, pointIndex) => {
      // Most points contend for a few cells on both sides of the equator and the prime meridian.
      const spreadDeg = random() < 0.7 ? 0.003 : 0.3;
      const position = {lat: (random() - 0.5) * spreadDeg, lon: (random() - 0.5) * spreadDeg};
      const hour = new Date(Date.UTC(2025, 0, 1, Math.floor(random() * 500))).toISOString();
      const [pointId, fields, choice] = [randomUUID(), {avgLeqDb: 20 + Math.floor(random() * 110), hour}, random()];
      const share = sharePoint(member, position, fields, pointId);
      if (choice > 0.15) await share;
      const withdrawal = choice < 0.4 && member.request('DELETE', `/map/points/${pointId}`);
      const deletion = memberIndex % 3 === 0 && pointIndex === 12 && member.request('DELETE', '/account');
      for (const response of await Promise.all([share, withdrawal, deletion].filter(Boolean))) {
        expect([200, 204, 401, 409]).toContain(response.status);
      }
      return withdrawal || memberIndex % 3 === 0 ? [] : [pointId];
    }),
  );
  return remainingIds.flat();
}

test('after concurrent shares, withdrawals and account deletions, every cell and tile equals a recomputation', async () => {
  const server = await createTestServer();
  const secondServer = await createTestServer({databaseUrl: server.databaseUrl});
  try {
    const expectedIds = [];
    for (const firstIndex of [0, 4, 8, 12]) {
      const members = [0, 1, 2, 3].map(index => runMember(index % 2 ? secondServer : server, firstIndex + index));
      expectedIds.push(...(await Promise.all(members)).flat());
    }
    await waitForRollUps(server);

    const points = await server.database.selectFrom('map_points').selectAll().execute();
    expect(points.map(point => point.id).sort()).toEqual(expectedIds.sort());
    expect(points.length).toBeGreaterThan(80);
    for (const period of ['all', 'day', 'evening', 'night']) {
      const {rows} = await sql<{cell: object}>`
        SELECT public_json::json AS cell FROM map_cells WHERE period = ${period}
        UNION ALL SELECT public_json::json FROM map_tiles WHERE period = ${period}
      `.execute(server.database);
      const expectedCells = recomputeMap(points.filter(point => period === 'all' || point.period === period));
      expect(sortByCellId(rows.map(row => row.cell))).toEqual(sortByCellId(expectedCells));
    }
  } finally {
    await secondServer.close();
    await server.close();
  }
});
