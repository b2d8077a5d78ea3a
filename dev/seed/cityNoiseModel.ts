import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import type {Geometry} from 'geojson';

import {convertEnergyToLevel, convertLevelToEnergy} from '../../core/acoustics/statistics';
import {computeCellId, getCellCentre, type Coordinates} from '../../core/geo/cell';
import {computeDistanceM, offsetPosition} from '../../core/geo/distance';
import {PROJECT_DIRECTORY} from '../environment';
import {decodeStreetTile} from '../map/streetTiles';

const TILE_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules/@mapbox/mvt-fixtures/real-world/chicago');
const DOWNTOWN = {lat: 41.884, lon: -87.629};
const SAMPLE_SPACING_M = 35;
const BACKGROUND_DB = 33;

/** Invented daytime levels beside each class of road, and how many cells away it is still heard. */
const ROAD_SOURCES: Partial<Record<string, {levelDb: number; rangeCellCount: number}>> = {
  motorway: {levelDb: 84, rangeCellCount: 4},
  trunk: {levelDb: 79, rangeCellCount: 3},
  major_rail: {levelDb: 62, rangeCellCount: 1},
  primary: {levelDb: 66, rangeCellCount: 1},
  secondary: {levelDb: 55, rangeCellCount: 0},
  tertiary: {levelDb: 46, rangeCellCount: 0},
  street: {levelDb: 36, rangeCellCount: 0},
};
const ATTENUATION_DB_PER_M = 0.13;

function sampleLines(geometry: Geometry): Coordinates[] {
  const lines =
    geometry.type === 'LineString'
      ? [geometry.coordinates]
      : geometry.type === 'MultiLineString'
        ? geometry.coordinates
        : [];
  return lines.flatMap(line =>
    line.slice(1).flatMap(([toLon, toLat], index) => {
      const [lon, lat] = line[index];
      const length = Math.ceil(computeDistanceM({lat, lon}, {lat: toLat, lon: toLon}) / SAMPLE_SPACING_M);
      return Array.from({length}, (_, step) => ({
        lat: lat + ((toLat - lat) * step) / length,
        lon: lon + ((toLon - lon) * step) / length,
      }));
    }),
  );
}

/** For each cell that a road crosses, its loudest road. */
function findRoadCells() {
  const roadByCellId = new Map<string, {position: Coordinates; levelDb: number; rangeCellCount: number}>();
  for (const fileName of readdirSync(TILE_DIRECTORY)) {
    for (const {geometry, properties} of decodeStreetTile(fileName, readFileSync(join(TILE_DIRECTORY, fileName)), [
      'road',
    ])) {
      const source = ROAD_SOURCES[properties?.className];
      if (!source) continue;
      for (const position of sampleLines(geometry)) {
        const cellId = computeCellId(position);
        if (source.levelDb > (roadByCellId.get(cellId)?.levelDb ?? 0)) roadByCellId.set(cellId, {position, ...source});
      }
    }
  }
  return roadByCellId;
}

/** A plausible daytime level for each cell of the preview's Chicago that has a road. None of it is measured. */
export function modelCityNoise() {
  const roadByCellId = findRoadCells();
  const trafficDbByCellId = new Map<string, number>();
  for (const {position, levelDb, rangeCellCount} of roadByCellId.values()) {
    for (let north = -rangeCellCount; north <= rangeCellCount; north++) {
      for (let east = -rangeCellCount; east <= rangeCellCount; east++) {
        const cellId = computeCellId(offsetPosition(position, east * 100, north * 100));
        const trafficDb = levelDb - ATTENUATION_DB_PER_M * computeDistanceM(position, getCellCentre(cellId));
        trafficDbByCellId.set(cellId, Math.max(trafficDb, trafficDbByCellId.get(cellId) ?? 0));
      }
    }
  }
  return [...roadByCellId.keys()].map(cellId => {
    const downtownDistanceKm = computeDistanceM(DOWNTOWN, getCellCentre(cellId)) / 1000;
    const sourcesDb = [BACKGROUND_DB, 67 - 14 * downtownDistanceKm, trafficDbByCellId.get(cellId) ?? 0];
    const dayLevelDb = convertEnergyToLevel(sourcesDb.reduce((sum, levelDb) => sum + convertLevelToEnergy(levelDb), 0));
    return {cellId, dayLevelDb, downtownDistanceKm};
  });
}
