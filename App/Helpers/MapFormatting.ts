import {getCellCentre} from '../../core/geo/cell';

/** "37.5701, 126.9780". */
export function formatCellCentre(cellId: string): string {
  const {lat, lon} = getCellCentre(cellId);
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
