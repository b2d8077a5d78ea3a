import {classifyBand} from '../acoustics/bands';
import {convertEnergyToLevel, convertLevelToEnergy, roundLevel} from '../acoustics/statistics';
import type {Band} from '../contracts/enums';
import type {MapCell, MapCells} from '../contracts/map';
import {CELL_SIZE_DEG, computeRow, getCellRunBounds, parseCellId, type BoundingBox} from './cell';
import {computeTileColumn, getTileRunBounds} from './tiles';

/** Each area is one native polygon. */
export const MAX_SHADED_AREA_COUNT = 500;

/** Adjacent cells or tiles of one row and one band. */
export interface ShadedArea extends BoundingBox {
  id: string;
  band: Band;
}

interface GridSquare {
  row: number;
  column: number;
  energySum: number;
  cellCount: number;
}

interface Run {
  row: number;
  firstColumn: number;
  lastColumn: number;
  band: Band;
}

function selectVisibleCells({tileLevel, cells}: MapCells, {west, south, east, north}: BoundingBox): MapCell[] {
  const margin = CELL_SIZE_DEG * (1 << tileLevel);
  return cells.filter(({centreLat, centreLon}) => {
    if (centreLat < south - margin || centreLat > north + margin) return false;
    const isAfterWest = centreLon >= west - margin;
    const isBeforeEast = centreLon <= east + margin;
    return west <= east ? isAfterWest && isBeforeEast : isAfterWest || isBeforeEast;
  });
}

/** Returns the squares ordered by row, then column. */
function groupIntoSquares(cells: MapCell[], tileLevel: number): GridSquare[] {
  const squareByKey = new Map<number, GridSquare>();
  for (let index = 0; index < cells.length; index++) {
    const {cellId, centreLat, centreLon, avgDb, cellCount} = cells[index];
    const row = computeRow(centreLat) >> tileLevel;
    const column = tileLevel === 0 ? parseCellId(cellId).column : computeTileColumn(centreLon) >> tileLevel;
    const key = row * 1e6 + column;
    const square = squareByKey.get(key) ?? {row, column, energySum: 0, cellCount: 0};
    square.energySum += convertLevelToEnergy(avgDb) * cellCount;
    square.cellCount += cellCount;
    squareByKey.set(key, square);
  }
  // A typed array sorts without a comparison callback, which is slow on Hermes.
  return Array.from(Float64Array.from(squareByKey.keys()).sort(), key => squareByKey.get(key) as GridSquare);
}

function mergeIntoRuns(squares: GridSquare[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (let index = 0; index < squares.length; index++) {
    const {row, column, energySum, cellCount} = squares[index];
    const band = classifyBand(roundLevel(convertEnergyToLevel(energySum / cellCount)));
    if (run?.row === row && run.lastColumn === column - 1 && run.band === band) {
      run.lastColumn = column;
    } else {
      run = {row, firstColumn: column, lastColumn: column, band};
      runs.push(run);
    }
  }
  return runs;
}

/** Covers the measured ground within `box`, on the finest grid that needs at most MAX_SHADED_AREA_COUNT areas. */
export function computeShadedAreas(mapCells: MapCells, box: BoundingBox): ShadedArea[] {
  const cells = selectVisibleCells(mapCells, box);
  for (let {tileLevel} = mapCells; ; tileLevel++) {
    const runs = mergeIntoRuns(groupIntoSquares(cells, tileLevel));
    if (runs.length <= MAX_SHADED_AREA_COUNT) return runs.map(run => createShadedArea(tileLevel, run));
  }
}

const createShadedArea = (tileLevel: number, {row, firstColumn, lastColumn, band}: Run): ShadedArea => ({
  id: `${tileLevel}:${row}:${firstColumn}:${lastColumn}`,
  band,
  ...(tileLevel === 0
    ? getCellRunBounds(row, firstColumn, lastColumn)
    : getTileRunBounds(tileLevel, row, firstColumn, lastColumn)),
});
