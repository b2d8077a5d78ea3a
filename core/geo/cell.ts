import {clamp} from '../clamp';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** `west > east` means that the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A cell's height in degrees of latitude: about 100 m. */
export const CELL_SIZE_DEG = 0.0009;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const MIN_ROW = -100_000;
const MAX_ROW = 99_999;
const CELL_ID_PATTERN = /^(0|-?[1-9]\d{0,5}):(0|-?[1-9]\d{0,5})$/;

/** Rounds to about 1 cm. */
export const roundCoordinate = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

export const computeRow = (lat: number): number => clamp(Math.floor(lat / CELL_SIZE_DEG), MIN_ROW, MAX_ROW);

const getRowCentreLat = (row: number): number => (row + 0.5) * CELL_SIZE_DEG;

// Uses the row's centre latitude: with the raw latitude, cells shear by hundreds of metres far from Greenwich.
const getRowScale = (row: number): number => Math.cos(getRowCentreLat(row) * RADIANS_PER_DEGREE);

const computeColumn = (row: number, lon: number): number => Math.floor((lon / CELL_SIZE_DEG) * getRowScale(row));

export function computeCellId({lat, lon}: Coordinates): string {
  const row = computeRow(lat);
  return `${row}:${computeColumn(row, lon)}`;
}

export function parseCellId(cellId: string): {row: number; column: number} {
  const [row, column] = cellId.split(':');
  return {row: Number(row), column: Number(column)};
}

/** True for the canonical ID of a cell that contains a valid position. */
export function isValidCellId(cellId: string): boolean {
  if (!CELL_ID_PATTERN.test(cellId)) return false;
  const {row, column} = parseCellId(cellId);
  return row >= MIN_ROW && row <= MAX_ROW && column >= computeColumn(row, -180) && column <= computeColumn(row, 180);
}

export function getCellCentre(cellId: string): Coordinates {
  const {row, column} = parseCellId(cellId);
  // The antimeridian truncates the first and last cell of each row.
  const lon = clamp(((column + 0.5) * CELL_SIZE_DEG) / getRowScale(row), -180, 180);
  return {lat: roundCoordinate(getRowCentreLat(row)), lon: roundCoordinate(lon)};
}

/** The bounds of the cells from `firstColumn` to `lastColumn`, inclusive. */
export function getCellRunBounds(row: number, firstColumn: number, lastColumn: number): BoundingBox {
  const widthDeg = CELL_SIZE_DEG / getRowScale(row);
  return {
    west: Math.max(-180, firstColumn * widthDeg),
    south: row * CELL_SIZE_DEG,
    east: Math.min(180, (lastColumn + 1) * widthDeg),
    north: (row + 1) * CELL_SIZE_DEG,
  };
}
