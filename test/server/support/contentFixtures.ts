import {getCellCentre} from '../../../core/geo/cell';
import {createPointBody} from '../map/mapFixtures';

export const POST_INPUT = {category: 'tips', title: 'Rugs help', body: 'A thick rug halved the footsteps.'};

export const createMapPointInput = (cellId: string, avgLeqDb: number) =>
  createPointBody(getCellCentre(cellId), {avgLeqDb});
