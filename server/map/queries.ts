import {sql} from 'kysely';

import type {MapCell, MapCellDetail} from '../../core/contracts/map';
import {type BoundingBox, getCellCentre, parseCellId} from '../../core/geo/cell';
import type {PeriodFilter} from '../../core/geo/periods';
import {computeTileColumn, computeTileSpan} from '../../core/geo/tiles';
import type {Database} from '../database/connection';

/** Returns MapCells as JSON text. */
export async function loadCellsJson(database: Database, box: BoundingBox, period: PeriodFilter): Promise<string> {
  const {tileLevel, rowRange, columnRanges} = computeTileSpan(box);
  const [firstRow, lastRow] = rowRange;
  // Listing the rows makes one index range per row. BETWEEN would scan those rows at every longitude.
  const tileRows = Array.from({length: lastRow - firstRow + 1}, (_, index) => firstRow + index);
  const source =
    tileLevel === 0
      ? sql`map_cells WHERE cell_row = ANY (${tileRows}::integer[])`
      : sql`map_tiles WHERE tile_level = ${tileLevel} AND tile_row = ANY (${tileRows}::integer[])`;
  const selections = columnRanges.map(
    ([firstColumn, lastColumn]) =>
      sql`SELECT public_json FROM ${source} AND period = ${period} AND tile_column BETWEEN ${firstColumn} AND ${lastColumn}`,
  );
  const {rows} = await sql<{cells: string | null}>`
    SELECT string_agg(public_json, ',') AS cells FROM (${sql.join(selections, sql` UNION ALL `)}) AS visible
  `.execute(database);
  return `{"tileLevel":${tileLevel},"cells":[${rows[0].cells ?? ''}]}`;
}

export async function loadCellDetail(database: Database, cellId: string): Promise<MapCellDetail | null> {
  const {row, column} = parseCellId(cellId);
  const {rows} = await sql<{period: PeriodFilter; cell: MapCell}>`
    SELECT period, public_json::json AS cell FROM map_cells
    WHERE period = ANY (enum_range(NULL::map_period)) AND cell_row = ${row}
      AND tile_column = ${computeTileColumn(getCellCentre(cellId).lon)} AND cell_column = ${column}
  `.execute(database);
  const findCell = (period: PeriodFilter) => rows.find(candidate => candidate.period === period)?.cell;
  const getLevel = (period: PeriodFilter) => findCell(period)?.avgDb ?? null;
  const cell = findCell('all');
  if (!cell) return null;
  return {...cell, periods: {day: getLevel('day'), evening: getLevel('evening'), night: getLevel('night')}};
}
