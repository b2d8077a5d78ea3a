import {getCellCentre} from '../../../core/geo/cell';
import {createPointBody} from '../map/mapFixtures';

export const createMapPointInput = (cellId: string, avgLeqDb: number) =>
  createPointBody(getCellCentre(cellId), {avgLeqDb});
