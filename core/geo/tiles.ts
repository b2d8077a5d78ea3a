import {clamp} from '../clamp';
import {CELL_SIZE_DEG, computeRow, roundCoordinate, type BoundingBox} from './cell';

const MAX_TILE_COUNT = 4096;
/** The finest level at which the whole world spans at most MAX_TILE_COUNT tiles. */
export const MAX_TILE_LEVEL = 13;
/** Requests align to blocks of 4 × 4 tiles. */
const ALIGNMENT_LEVEL_COUNT = 2;

/** Inclusive. */
type IndexRange = [first: number, last: number];

interface TileSpan {
  tileLevel: number;
  rowRange: IndexRange;
  /** Two ranges when the box crosses the antimeridian. */
  columnRanges: IndexRange[];
}

/** Unlike a cell's column, a tile's column does not depend on latitude, so tiles nest. */
export const computeTileColumn = (lon: number): number => Math.floor(lon / CELL_SIZE_DEG);

function getColumnRanges({west, east}: BoundingBox, tileLevel: number): IndexRange[] {
  const [first, last, min, max] = [west, east, -180, 180].map(lon => computeTileColumn(lon) >> tileLevel);
  if (west <= east) return [[first, last]];
  if (first === last) return [[min, max]];
  return [
    [first, max],
    [min, last],
  ];
}

const countIndices = (ranges: IndexRange[]): number => ranges.reduce((sum, [first, last]) => sum + last - first + 1, 0);

/** The tiles of the finest level at which `box` spans at most MAX_TILE_COUNT. */
export function computeTileSpan(box: BoundingBox): TileSpan {
  for (let tileLevel = 0; ; tileLevel++) {
    const rowRange: IndexRange = [computeRow(box.south) >> tileLevel, computeRow(box.north) >> tileLevel];
    const columnRanges = getColumnRanges(box, tileLevel);
    const tileCount = countIndices([rowRange]) * countIndices(columnRanges);
    if (tileCount <= MAX_TILE_COUNT) return {tileLevel, rowRange, columnRanges};
  }
}

/** The bounds of the tiles from `firstColumn` to `lastColumn`, inclusive. */
export function getTileRunBounds(tileLevel: number, row: number, firstColumn: number, lastColumn: number): BoundingBox {
  const sizeDeg = CELL_SIZE_DEG * (1 << tileLevel);
  return {
    west: Math.max(-180, firstColumn * sizeDeg),
    south: Math.max(-90, row * sizeDeg),
    east: Math.min(180, (lastColumn + 1) * sizeDeg),
    north: Math.min(90, (row + 1) * sizeDeg),
  };
}

/**
 * Returns a box that spans whole blocks of tiles, including every tile of `box`. Nearby views then share one
 * cacheable URL, which does not reveal their exact centre.
 */
export function alignBoxToTiles(box: BoundingBox): BoundingBox {
  const mask = (1 << (computeTileSpan(box).tileLevel + ALIGNMENT_LEVEL_COUNT)) - 1;
  // Each edge is the middle of a level-0 tile, where rounding cannot select a neighbour.
  const getEdge = (index: number, limit: number) =>
    clamp(roundCoordinate((index + 0.5) * CELL_SIZE_DEG), -limit, limit);
  const west = getEdge(computeTileColumn(box.west) & ~mask, 180);
  const east = getEdge(computeTileColumn(box.east) | mask, 180);
  const coversAllLongitudes = box.west > box.east && west <= east;
  return {
    west: coversAllLongitudes ? -180 : west,
    south: getEdge(computeRow(box.south) & ~mask, 90),
    east: coversAllLongitudes ? 180 : east,
    north: getEdge(computeRow(box.north) | mask, 90),
  };
}
