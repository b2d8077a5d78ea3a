import {classifyBand} from '../acoustics/bands';
import {convertEnergyToLevel, convertLevelToEnergy, roundLevel} from '../acoustics/statistics';
import type {Band} from '../contracts/enums';
import type {MapCell, MapCells} from '../contracts/map';
import {computeRow, getCellRunBounds, parseCellId, type BoundingBox, type Coordinates} from './cell';
import {computeTileColumn, getTileRunBounds} from './tiles';

/** Each area is one native polygon. */
const MAX_SHADED_AREA_COUNT = 400;
/** About 1 m. With less, rounding could make an outline intersect itself. */
const MIN_OVERLAP_DEG = 1e-5;

/** Adjacent cells or tiles of one band. */
interface ShadedArea {
  id: string;
  band: Band;
  vertices: Coordinates[];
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

interface RunStack extends Omit<ShadedArea, 'vertices'> {
  boxes: BoundingBox[];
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

/** Joins each run to at most one overlapping run of the row below, which gives outlines without holes. */
function stackRuns(runs: Run[], tileLevel: number): RunStack[] {
  const stacks: RunStack[] = [];
  let previousRowStacks: RunStack[] = [];
  let rowStacks: RunStack[] = [];
  for (let index = 0; index < runs.length; index++) {
    const {row, firstColumn, lastColumn, band} = runs[index];
    if (index > 0 && runs[index - 1].row !== row) {
      previousRowStacks = runs[index - 1].row === row - 1 ? rowStacks : [];
      rowStacks = [];
    }
    const box =
      tileLevel === 0
        ? getCellRunBounds(row, firstColumn, lastColumn)
        : getTileRunBounds(tileLevel, row, firstColumn, lastColumn);
    let stack: RunStack | undefined;
    for (let candidateIndex = 0; candidateIndex < previousRowStacks.length && !stack; candidateIndex++) {
      const candidate = previousRowStacks[candidateIndex];
      if (candidate.band !== band) continue;
      const top = candidate.boxes[candidate.boxes.length - 1];
      const overlapDeg = Math.min(top.east, box.east) - Math.max(top.west, box.west);
      if (top.north === box.south && overlapDeg >= MIN_OVERLAP_DEG) stack = candidate;
    }
    if (!stack) {
      stack = {id: `${tileLevel}:${row}:${firstColumn}`, band, boxes: []};
      stacks.push(stack);
    }
    stack.boxes.push(box);
    rowStacks.push(stack);
  }
  return stacks;
}

/** The outline of boxes that are stacked from south to north. */
export function traceOutline(boxes: BoundingBox[]): Coordinates[] {
  const eastSide: Coordinates[] = [];
  const westSide: Coordinates[] = [];
  for (let index = 0; index < boxes.length; index++) {
    const {west, south, east, north} = boxes[index];
    eastSide.push({lat: south, lon: east}, {lat: north, lon: east});
    westSide.push({lat: south, lon: west}, {lat: north, lon: west});
  }
  return eastSide.concat(westSide.reverse());
}

/** Covers the measured cells on the finest grid that needs at most MAX_SHADED_AREA_COUNT areas. */
export function computeShadedAreas(mapCells: MapCells): ShadedArea[] {
  for (let {tileLevel} = mapCells; ; tileLevel++) {
    const stacks = stackRuns(mergeIntoRuns(groupIntoSquares(mapCells.cells, tileLevel)), tileLevel);
    if (stacks.length > MAX_SHADED_AREA_COUNT) continue;
    return stacks.map(({id, band, boxes}) => ({id, band, vertices: traceOutline(boxes)}));
  }
}
