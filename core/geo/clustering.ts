import {convertEnergyToLevel, roundLevel} from '../acoustics/statistics';
import type {MapCell} from '../contracts/map';
import type {Coordinates} from './cell';
import {wrapLongitude} from './distance';
import {getWorldSize, projectLatitude, unprojectLatitude, ZOOM_TOLERANCE, type Viewport} from './viewport';

/** Leaves room within 150 mounted markers for the user's position and two pins. */
const MAX_CLUSTER_COUNT = 147;
/** From this zoom, buckets shrink to about one cell. */
export const STREET_ZOOM = 16;
/** In points, as are the next two. */
export const WIDE_BUCKET_SIZE = 96;
const STREET_BUCKET_SIZE = 52;
const MIN_CLUSTER_DISTANCE = 44;
const ZOOM_STEP = 0.5;

export interface Cluster extends Coordinates {
  /** The `cellId` of one member, so a lone cell keeps its ID at every zoom. */
  id: string;
  avgDb: number;
  cellCount: number;
}

/** Sums are weighted by `cellCount`. Offsets are relative to `firstCell`, so a lone cell keeps its exact centre. */
interface Bucket {
  firstCell: MapCell;
  cellCount: number;
  energySum: number;
  latOffsetSum: number;
  lonOffsetSum: number;
}

/** The grid is fixed to the world, so panning does not regroup cells. Odd rows are offset by half a bucket. */
function createGrid(viewport: Viewport) {
  const worldSize = getWorldSize(viewport.zoom);
  const left = viewport.lon / 360 - viewport.width / worldSize / 2;
  const top = projectLatitude(viewport.lat) - viewport.height / worldSize / 2;
  const gridZoom = Math.floor((viewport.zoom + ZOOM_TOLERANCE) / ZOOM_STEP) * ZOOM_STEP;
  const minBucketSize = gridZoom >= STREET_ZOOM ? STREET_BUCKET_SIZE : WIDE_BUCKET_SIZE;
  for (let zoom = gridZoom; ; zoom -= ZOOM_STEP) {
    const bucketsPerWorld = Math.max(1, Math.floor(getWorldSize(zoom) / minBucketSize));
    const firstColumn = Math.floor(left * bucketsPerWorld);
    const firstRow = Math.floor(top * bucketsPerWorld);
    const bucketSize = worldSize / bucketsPerWorld;
    const columnCount = Math.min(bucketsPerWorld, Math.ceil(viewport.width / bucketSize + 0.5) + 1);
    const rowCount = Math.ceil(viewport.height / bucketSize) + 1;
    if (columnCount * rowCount > MAX_CLUSTER_COUNT) continue;
    const rowEdges: number[] = [];
    for (let row = 0; row <= rowCount; row++) rowEdges.push(unprojectLatitude((firstRow + row) / bucketsPerWorld));
    return {bucketsPerWorld, firstColumn, firstRow, columnCount, rowCount, rowEdges};
  }
}

function fillBuckets(cells: readonly MapCell[], grid: ReturnType<typeof createGrid>): (Bucket | null)[] {
  const {bucketsPerWorld, firstColumn, firstRow, columnCount, rowCount, rowEdges} = grid;
  const {exp, floor} = Math;
  // Inlines convertLevelToEnergy: a call per cell is slow on Hermes.
  const exponentPerDb = Math.LN10 / 10;
  const columnsPerDegree = bucketsPerWorld / 360;
  const columnOffset = 2 * bucketsPerWorld - (firstColumn % bucketsPerWorld);
  const north = rowEdges[0];
  const south = rowEdges[rowCount];
  const buckets = new Array<Bucket | null>(columnCount * rowCount).fill(null);
  let row = 0;
  for (let index = 0, length = cells.length; index < length; index++) {
    const cell = cells[index];
    const {centreLat, centreLon, cellCount} = cell;
    if (centreLat > north || centreLat <= south) continue;
    // Comparing with the row edges replaces a Mercator projection per cell. Responses arrive ordered by row.
    while (centreLat > rowEdges[row]) row--;
    while (centreLat <= rowEdges[row + 1]) row++;
    const column = (floor(centreLon * columnsPerDegree + ((firstRow + row) & 1) / 2) + columnOffset) % bucketsPerWorld;
    if (column >= columnCount) continue;
    const energySum = exp(cell.avgDb * exponentPerDb) * cellCount;
    const bucket = buckets[row * columnCount + column];
    if (bucket === null) {
      buckets[row * columnCount + column] = {firstCell: cell, cellCount, energySum, latOffsetSum: 0, lonOffsetSum: 0};
      continue;
    }
    const lonOffset = centreLon - bucket.firstCell.centreLon;
    bucket.cellCount += cellCount;
    bucket.energySum += energySum;
    bucket.latOffsetSum += (centreLat - bucket.firstCell.centreLat) * cellCount;
    bucket.lonOffsetSum += (lonOffset > 180 || lonOffset < -180 ? wrapLongitude(lonOffset) : lonOffset) * cellCount;
  }
  return buckets;
}

/** Groups the visible cells into at most MAX_CLUSTER_COUNT clusters, each with its cells' energy mean. */
export function clusterCells(cells: readonly MapCell[], viewport: Viewport): Cluster[] {
  const worldSize = getWorldSize(viewport.zoom);
  const minDistance = MIN_CLUSTER_DISTANCE / worldSize;
  const groups: (Omit<Cluster, 'avgDb'> & {y: number; energySum: number})[] = [];
  const grid = createGrid(viewport);
  const buckets = fillBuckets(cells, grid);

  for (let index = 0; index < buckets.length; index++) {
    const bucket = buckets[index];
    if (bucket === null) continue;
    const {firstCell, cellCount, energySum} = bucket;
    const lat = firstCell.centreLat + bucket.latOffsetSum / cellCount;
    const meanLon = firstCell.centreLon + bucket.lonOffsetSum / cellCount;
    const lon = cellCount === 1 ? meanLon : wrapLongitude(meanLon);
    const y = projectLatitude(lat);
    // Cells on both sides of a bucket edge would give overlapping markers. Adjacent buckets are among the latest.
    let isMerged = false;
    for (
      let groupIndex = Math.max(0, groups.length - grid.columnCount - 1);
      groupIndex < groups.length && !isMerged;
      groupIndex++
    ) {
      const group = groups[groupIndex];
      if (y - group.y >= minDistance) continue;
      const lonOffset = wrapLongitude(lon - group.lon);
      if (Math.hypot(lonOffset / 360, y - group.y) >= minDistance) continue;
      group.cellCount += cellCount;
      group.energySum += energySum;
      group.lat += ((lat - group.lat) * cellCount) / group.cellCount;
      group.lon = wrapLongitude(group.lon + (lonOffset * cellCount) / group.cellCount);
      group.y = projectLatitude(group.lat);
      isMerged = true;
    }
    if (!isMerged) groups.push({id: firstCell.cellId, lat, lon, y, cellCount, energySum});
  }

  return groups.map(({id, lat, lon, cellCount, energySum}) => ({
    id,
    lat,
    lon,
    avgDb: roundLevel(convertEnergyToLevel(energySum / cellCount)),
    cellCount,
  }));
}
