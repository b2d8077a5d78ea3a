import {sql} from 'kysely';

import {MIN_LEVEL_DB} from '../../core/acoustics/bands';
import {roundLevel} from '../../core/acoustics/statistics';
import {getCellCentre, parseCellId} from '../../core/geo/cell';
import {MS_PER_HOUR} from '../../core/units';
import {recomputeCells} from '../../server/map/cells';
import {getLocalPeriod} from '../../server/map/localPeriod';
import {createRandom} from '../sound/random';
import {modelCityNoise} from './cityNoiseModel';
import type {SeedContext} from './seedDatabase';

const HISTORY_HOUR_COUNT = 45 * 24;
const PERIOD_OFFSETS_DB = {day: 0, evening: -2, night: -9};
/** Half of the cells have readings at this distance from downtown. */
const COVERAGE_RADIUS_KM = 7;

/** Invented readings along Chicago's real roads. The server's worker then builds the tiles. */
export async function seedMap({database, createMember}: SeedContext): Promise<void> {
  const random = createRandom(5);
  const cells = modelCityNoise().filter(
    cell => random() < 1 / (1 + (cell.downtownDistanceKm / COVERAGE_RADIUS_KM) ** 12),
  );
  const currentHour = Math.floor(Date.now() / MS_PER_HOUR);
  const hours = Array.from({length: HISTORY_HOUR_COUNT}, (_, index) => {
    const hour = new Date((currentHour - index) * MS_PER_HOUR);
    return {hour, period: getLocalPeriod(getCellCentre(cells[0].cellId), hour)};
  });

  const points = cells.flatMap(({cellId, dayLevelDb, downtownDistanceKm}) => {
    const {row: cell_row, column: cell_column} = parseCellId(cellId);
    return Array.from({length: 2 + Math.floor((random() * 24) / (1 + downtownDistanceKm))}, () => {
      const time = hours[Math.floor(random() * hours.length)];
      const levelDb = Math.max(MIN_LEVEL_DB, dayLevelDb + PERIOD_OFFSETS_DB[time.period] + 5 * (random() - 0.5));
      return {
        cell_row,
        cell_column,
        ...time,
        avg_leq_db: roundLevel(levelDb),
        max_db: roundLevel(levelDb + 6 + 12 * random()),
      };
    });
  });

  const member = await createMember('sample-readings');
  await database.transaction().execute(async transaction => {
    await sql`
      INSERT INTO map_points (account_id, id, created_at, hour, period, cell_row, cell_column, avg_leq_db, max_db)
      SELECT ${member.id}, gen_random_uuid(), hour, hour, period, cell_row, cell_column, avg_leq_db, max_db
      FROM json_populate_recordset(NULL::map_points, ${JSON.stringify(points)})
    `.execute(transaction);
    const cellIds = cells.map(cell => cell.cellId);
    await recomputeCells(transaction, cellIds);
  });
}
