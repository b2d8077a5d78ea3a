import {z} from 'zod';

import {MAX_LEVEL_DB, MIN_LEVEL_DB} from '../acoustics/bands';
import {isValidCellId, type BoundingBox} from '../geo/cell';
import {PERIODS} from '../geo/periods';
import {MS_PER_HOUR} from '../units';
import {uuidSchema} from './primitives';

export const MAX_POINTS_PER_DAY = 200;
/** A cell with fewer readings has `count: null`. */
const MIN_DISCLOSED_COUNT = 3;
export const MAP_CACHE_MAX_AGE_SEC = 30;

const DECIMAL_PATTERN = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

const cellIdSchema = z.string().refine(isValidCellId, 'must be "row:column" of a cell within the grid');
const levelSchema = z.number().min(MIN_LEVEL_DB).max(MAX_LEVEL_DB);
const centreShape = {centreLat: z.number().min(-90).max(90), centreLon: z.number().min(-180).max(180)};

const boundingBoxSchema = z
  .string()
  .max(200)
  .refine(text => {
    const parts = text.split(',');
    return parts.length === 4 && parts.every(part => DECIMAL_PATTERN.test(part));
  }, 'must be four numbers: west,south,east,north')
  .transform((text): BoundingBox => {
    const [west, south, east, north] = text.split(',').map(Number);
    return {west, south, east, north};
  })
  .refine(box => Math.abs(box.west) <= 180 && Math.abs(box.east) <= 180, 'west and east must be between -180 and 180')
  .refine(box => box.south >= -90 && box.north <= 90, 'south and north must be between -90 and 90')
  .refine(box => box.south <= box.north, 'south must not exceed north');

export const mapPointSchema = z
  .strictObject({
    cellId: cellIdSchema,
    ...centreShape,
    avgLeqDb: levelSchema,
    maxDb: levelSchema,
    hour: z.iso
      .datetime({offset: true, abort: true})
      .refine(hour => Date.parse(hour) % MS_PER_HOUR === 0, 'must be a whole UTC hour')
      .refine(hour => Date.parse(hour) >= 0, 'must not be before 1970'),
  })
  .refine(point => point.maxDb >= point.avgLeqDb, {path: ['maxDb'], error: 'must not be below avgLeqDb'});
export type MapPoint = z.infer<typeof mapPointSchema>;

export const mapPointHeadersSchema = z.looseObject({'idempotency-key': uuidSchema.optional()});

export const mapCellParamsSchema = z.strictObject({cellId: cellIdSchema});
export const mapCellQuerySchema = z.strictObject({
  cacheKey: z.string().max(64).optional().describe('Ignored by the server. A new value bypasses HTTP caches.'),
});
export const mapCellsQuerySchema = mapCellQuerySchema.extend({
  bbox: boundingBoxSchema,
  period: z.enum(PERIODS).optional(),
});

const mapCellSchema = z.object({
  cellId: z.string().describe('"row:column" for a cell; "tileLevel:row:column" for a roll-up tile.'),
  ...centreShape,
  avgDb: levelSchema,
  count: z.int().min(MIN_DISCLOSED_COUNT).nullable(),
  lastAt: z.iso.datetime(),
  cellCount: z.int().min(1),
});
export type MapCell = z.infer<typeof mapCellSchema>;

export const mapCellsSchema = z.object({tileLevel: z.int().min(0), cells: z.array(mapCellSchema)});
export type MapCells = z.infer<typeof mapCellsSchema>;

export const mapCellDetailSchema = mapCellSchema.extend({
  periods: z.record(z.enum(PERIODS), levelSchema.nullable()).describe('The average per period; null without readings.'),
});
export type MapCellDetail = z.infer<typeof mapCellDetailSchema>;
