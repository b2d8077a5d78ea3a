import type {MapCellDetail, MapCells, MapPoint} from '../../../core/contracts/map';
import type {BoundingBox} from '../../../core/geo/cell';
import type {PeriodFilter} from '../../../core/geo/periods';
import {alignBoxToTiles} from '../../../core/geo/tiles';
import type {ScopedBackend} from './BackendClient';

export const sendMapPoint = (backend: ScopedBackend, pointId: string, point: MapPoint) =>
  backend.sendRequest({method: 'POST', path: '/map/points', body: point, headers: {'Idempotency-Key': pointId}});

export const deleteMapPoint = (backend: ScopedBackend, pointId: string) =>
  backend.sendRequest({method: 'DELETE', path: `/map/points/${pointId}`});

export function fetchMapCells(backend: ScopedBackend, box: BoundingBox, period: PeriodFilter, cacheKey?: string) {
  const {west, south, east, north} = alignBoxToTiles(box);
  const query = {bbox: `${west},${south},${east},${north}`, period: period === 'all' ? undefined : period, cacheKey};
  return backend.sendRequest<MapCells>({method: 'GET', path: '/map/cells', query});
}

export const fetchMapCell = (backend: ScopedBackend, cellId: string, cacheKey?: string) =>
  backend.sendRequest<MapCellDetail>({method: 'GET', path: `/map/cells/${cellId}`, query: {cacheKey}});
