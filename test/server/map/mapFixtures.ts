import {randomUUID} from 'node:crypto';

import {computeCellId, getCellCentre} from '../../../core/geo/cell';

export function createPointBody(position, fields = {}) {
  const cellId = computeCellId(position);
  const {lat, lon} = getCellCentre(cellId);
  return {
    cellId,
    centreLat: lat,
    centreLon: lon,
    avgLeqDb: 50,
    maxDb: 130,
    hour: '2025-03-01T03:00:00.000Z',
    ...fields,
  };
}

export const createMapPointInput = (cellId: string, avgLeqDb: number) =>
  createPointBody(getCellCentre(cellId), {avgLeqDb});

export const sharePoint = (account, position, fields = {}, pointId: string = randomUUID()) =>
  account.request('POST', '/map/points', {
    body: createPointBody(position, fields),
    headers: {'idempotency-key': pointId},
  });
