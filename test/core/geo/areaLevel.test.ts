import {computeAreaLevel} from '../../../core/geo/areaLevel';
import {getCellCentre} from '../../../core/geo/cell';
import {createCell} from './arbitraries';

test('averages the energy of the cells within 300 m, and gives null without any', () => {
  const levelsDb = {'0:0': 40, '3:0': 60, '2:2': 50, '3:1': 100, '0:-4': 100};
  const cells = Object.entries(levelsDb).map(([cellId, avgDb]) => createCell(getCellCentre(cellId), avgDb));
  expect(computeAreaLevel(cells, getCellCentre('0:0'))).toEqual({avgDb: 55.7, cellCount: 3});
  expect(computeAreaLevel(cells, getCellCentre('50:50'))).toBeNull();
});
