import {sql} from 'kysely';

import type {MapCell, MapCellDetail} from '../../core/contracts/map';
import {type BoundingBox, getCellCentre, parseCellId} from '../../core/geo/cell';
import type {PeriodFilter} from '../../core/geo/periods';
import {computeTileColumn, computeTileSpan} from '../../core/geo/tiles';
import type {Database} from '../database/connection';

/** Returns MapCells as JSON text. */
export async function loadCellsJson(database: Database, box: BoundingBox, period: PeriodFilter): Promise<string> {
  const {tileLevel, rowRange, columnRanges} = computeTileSpan(box);
  const selections = columnRanges.map(
    columnRange => sql`read_map_view(${sql.join([tileLevel, period, ...rowRange, ...columnRange])})`,
  );
  const {rows} = await sql<{cells: string}>`SELECT concat_ws(',', ${sql.join(selections)}) AS cells`.execute(database);
  return `{"tileLevel":${tileLevel},"cells":[${rows[0].cells}]}`;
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
