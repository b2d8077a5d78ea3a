import {sql} from 'kysely';

import {getCellCentre, parseCellId} from '../../core/geo/cell';
import {computeTileColumn} from '../../core/geo/tiles';
import type {Database} from '../database/connection';

function createTargetRelation(cellIds: string[]) {
  const cells = [...new Set(cellIds)].map(cellId => ({...parseCellId(cellId), ...getCellCentre(cellId)}));
  return sql`unnest(
    ${cells.map(cell => cell.row)}::integer[],
    ${cells.map(cell => computeTileColumn(cell.lon))}::integer[],
    ${cells.map(cell => cell.column)}::integer[],
    ${cells.map(cell => cell.lat)}::double precision[],
    ${cells.map(cell => cell.lon)}::double precision[]
  ) AS target (cell_row, tile_column, cell_column, centre_lat, centre_lon)`;
}

const CELL_COLUMNS = sql`
  cell_row, tile_column, cell_column, centre_lat, centre_lon, period, avg_db, last_at, reading_count`;

/**
 * Recomputes cells from their points and queues their tiles. Subtracting a withdrawn point's energy instead would
 * leave rounding residue. Call at most once per transaction: only a single call locks in sorted order.
 */
export async function recomputeCells(transaction: Database, cellIds: string[]): Promise<void> {
  if (cellIds.length === 0) return;
  const target = createTargetRelation(cellIds);

  // Locks each cell's 'all' row, creating it if necessary. ON CONFLICT locks a row even when WHERE is false.
  await sql`
    INSERT INTO map_cells (${CELL_COLUMNS})
    SELECT target.*, 'all', 0, 'epoch', 0 FROM ${target} ORDER BY cell_row, cell_column
    ON CONFLICT ON CONSTRAINT map_cells_pkey DO UPDATE SET reading_count = 0 WHERE false
  `.execute(transaction);

  // A separate statement: its snapshot includes the points of every transaction that held the lock before.
  await sql`
    WITH computed AS (
      SELECT target.*, period, avg_db, last_at, reading_count
      FROM ${target}, LATERAL (
        SELECT * FROM unnest(enum_range(NULL::map_period)) AS period LEFT JOIN (
          SELECT coalesce(period, 'all') AS period, round((10 * log(avg(energy)))::numeric, 1) AS avg_db,
            max(hour) AS last_at, count(*) AS reading_count
          FROM map_points
          WHERE cell_row = target.cell_row AND cell_column = target.cell_column
          GROUP BY ROLLUP (map_points.period)
        ) AS totals USING (period)
      ) AS periods
    ), deleted AS (
      DELETE FROM map_cells AS cell USING computed
      WHERE computed.avg_db IS NULL
        AND (cell.period, cell.cell_row, cell.tile_column, cell.cell_column)
          = (computed.period, computed.cell_row, computed.tile_column, computed.cell_column)
    ), queued AS (
      INSERT INTO map_dirty_tiles (tile_row, tile_column) SELECT cell_row, tile_column FROM computed WHERE period = 'all'
    )
    INSERT INTO map_cells AS cell (${CELL_COLUMNS})
    SELECT * FROM computed WHERE avg_db IS NOT NULL
    ON CONFLICT ON CONSTRAINT map_cells_pkey DO UPDATE
    SET (avg_db, last_at, reading_count) = (excluded.avg_db, excluded.last_at, excluded.reading_count)
    WHERE (cell.avg_db, cell.last_at, cell.reading_count) <> (excluded.avg_db, excluded.last_at, excluded.reading_count)
  `.execute(transaction);
}
