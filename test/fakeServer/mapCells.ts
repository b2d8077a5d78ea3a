import {computeLeq, roundLevel} from '../../core/acoustics/statistics';
import type {MapCell, MapPoint} from '../../core/contracts/map';
import {type BoundingBox, computeRow, getCellCentre} from '../../core/geo/cell';
import {type Period, PERIODS} from '../../core/geo/periods';
import {computeTileColumn, computeTileSpan} from '../../core/geo/tiles';
import {ApiError} from '../../server/errors';
import {getLocalPeriod} from '../../server/map/localPeriod';

const computeMean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

/** Merges readings into cells, or cells into tiles. `count` is the number of merged sources. */
function mergeSources(sources: Omit<MapCell, 'count' | 'cellCount'>[]) {
  return [...new Set(sources.map(source => source.cellId))].map(cellId => {
    const group = sources.filter(source => source.cellId === cellId);
    return {
      cellId,
      centreLat: computeMean(group.map(source => source.centreLat)),
      centreLon: computeMean(group.map(source => source.centreLon)),
      avgDb: roundLevel(computeLeq(group.map(source => source.avgDb))),
      lastAt: new Date(Math.max(...group.map(source => Date.parse(source.lastAt)))).toISOString(),
      count: group.length,
    };
  });
}

function listCells(points: MapPoint[], period?: Period): MapCell[] {
  const readings = points.flatMap(({cellId, avgLeqDb, hour}) => {
    const centre = getCellCentre(cellId);
    if (period && getLocalPeriod(centre, new Date(hour)) !== period) return [];
    return {cellId, centreLat: centre.lat, centreLon: centre.lon, avgDb: avgLeqDb, lastAt: hour};
  });
  return mergeSources(readings).map(cell => ({...cell, count: cell.count < 3 ? null : cell.count, cellCount: 1}));
}

export function computeCells(points: MapPoint[], {bbox, period}: {bbox: BoundingBox; period?: Period}) {
  const {tileLevel, rowRange, columnRanges} = computeTileSpan(bbox);
  const cells = listCells(points, period).flatMap(cell => {
    const row = computeRow(cell.centreLat) >> tileLevel;
    const column = computeTileColumn(cell.centreLon) >> tileLevel;
    if (row < rowRange[0] || row > rowRange[1]) return [];
    if (!columnRanges.some(([first, last]) => column >= first && column <= last)) return [];
    return tileLevel === 0 ? cell : {...cell, cellId: `${tileLevel}:${row}:${column}`};
  });
  if (tileLevel === 0) return {tileLevel, cells};
  return {tileLevel, cells: mergeSources(cells).map(tile => ({...tile, count: null, cellCount: tile.count}))};
}

export function computeCellDetail(points: MapPoint[], cellId: string) {
  const findCell = (period?: Period) => listCells(points, period).find(cell => cell.cellId === cellId);
  const cell = findCell();
  if (!cell) throw new ApiError('not_found', `Cell ${cellId} has no readings`);
  return {...cell, periods: Object.fromEntries(PERIODS.map(period => [period, findCell(period)?.avgDb ?? null]))};
}
