import type {MapPoint} from '../contracts/map';
import {MS_PER_HOUR} from '../units';
import {getCellCentre} from './cell';

interface Measurement {
  startedAt: number;
  endedAt: number;
  avgLeqDb: number;
  maxDb: number;
}

/** Everything that sharing sends. `hour` contains the measurement's midpoint, which decides its period. */
export function createMapPoint(cellId: string, {startedAt, endedAt, avgLeqDb, maxDb}: Measurement): MapPoint {
  const {lat: centreLat, lon: centreLon} = getCellCentre(cellId);
  const hour = new Date(Math.floor((startedAt + endedAt) / 2 / MS_PER_HOUR) * MS_PER_HOUR).toISOString();
  return {cellId, centreLat, centreLon, avgLeqDb, maxDb, hour};
}
