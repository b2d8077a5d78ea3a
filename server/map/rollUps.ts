import {sql} from 'kysely';

import {MAX_TILE_LEVEL} from '../../core/geo/tiles';
import type {Database} from '../database/connection';

const BATCH_SIZE = 2000;

interface TileKey {
  tile_row: number;
  tile_column: number;
}

const CELLS_AS_TILES = sql`(
  SELECT 0 AS tile_level, period, cell_row AS tile_row, tile_column, centre_lat AS lat_sum, centre_lon AS lon_sum,
    power(10, avg_db / 10) AS energy_sum, last_at, 1 AS cell_count
  FROM map_cells
)`;

function getParentKeys(keys: TileKey[]): TileKey[] {
  const parents = keys.map(key => ({tile_row: key.tile_row >> 1, tile_column: key.tile_column >> 1}));
  return [...new Map(parents.map(key => [`${key.tile_row}:${key.tile_column}`, key])).values()];
}

/** Recomputes each tile from its four children. */
async function recomputeTiles(transaction: Database, tileLevel: number, keys: TileKey[]): Promise<void> {
  await sql`
    WITH computed AS (
      SELECT ${tileLevel}::integer AS tile_level, periods.period, target.*, totals.*
      FROM
        unnest(enum_range(NULL::map_period)) AS periods (period),
        unnest(${keys.map(key => key.tile_row)}::integer[], ${keys.map(key => key.tile_column)}::integer[])
          AS target (tile_row, tile_column),
        LATERAL (
          SELECT sum(lat_sum) AS lat_sum, sum(lon_sum) AS lon_sum, sum(energy_sum) AS energy_sum,
            max(last_at) AS last_at, sum(cell_count) AS cell_count
          FROM ${tileLevel === 1 ? CELLS_AS_TILES : sql`map_tiles`} AS child
          WHERE child.tile_level = ${tileLevel - 1} AND child.period = periods.period
            AND child.tile_row = ANY (ARRAY[2 * target.tile_row, 2 * target.tile_row + 1])
            AND child.tile_column BETWEEN 2 * target.tile_column AND 2 * target.tile_column + 1
        ) AS totals
    ), deleted AS (
      DELETE FROM map_tiles AS tile USING computed
      WHERE computed.cell_count IS NULL
        AND (tile.tile_level, tile.period, tile.tile_row, tile.tile_column)
          = (computed.tile_level, computed.period, computed.tile_row, computed.tile_column)
    )
    INSERT INTO map_tiles AS tile
      (tile_level, period, tile_row, tile_column, lat_sum, lon_sum, energy_sum, last_at, cell_count)
    SELECT * FROM computed WHERE cell_count IS NOT NULL ORDER BY period, tile_row, tile_column
    ON CONFLICT ON CONSTRAINT map_tiles_pkey DO UPDATE
    SET (lat_sum, lon_sum, energy_sum, last_at, cell_count)
      = (excluded.lat_sum, excluded.lon_sum, excluded.energy_sum, excluded.last_at, excluded.cell_count)
    WHERE tile IS DISTINCT FROM excluded
  `.execute(transaction);
}

/** Processes one batch, unless another instance is doing so. Returns true when the batch was full. */
export async function processDirtyTiles(database: Database): Promise<boolean> {
  const oldestEntries = database.selectFrom('map_dirty_tiles').select('id').orderBy('id');
  if (!(await oldestEntries.limit(1).executeTakeFirst())) return false;

  return database.transaction().execute(async transaction => {
    // The planner overestimates large batches, and compiling them takes longer than running them.
    const {rows} = await sql<{is_locked: boolean}>`
      SELECT pg_try_advisory_xact_lock(hashtext('map_tiles')) AS is_locked, set_config('jit', 'off', true)
    `.execute(transaction);
    if (!rows[0].is_locked) return false;
    const entries = await transaction
      .deleteFrom('map_dirty_tiles')
      .where('id', 'in', oldestEntries.limit(BATCH_SIZE))
      .returning(['tile_row', 'tile_column'])
      .execute();
    let keys = entries;
    for (let tileLevel = 1; tileLevel <= MAX_TILE_LEVEL; tileLevel++) {
      keys = getParentKeys(keys);
      await recomputeTiles(transaction, tileLevel, keys);
    }
    return entries.length === BATCH_SIZE;
  });
}
