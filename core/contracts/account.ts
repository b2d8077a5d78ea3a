import {z} from 'zod';

import {createTextSchema} from './text';

export const pushTokenRequestSchema = z.strictObject({token: createTextSchema(1, 4096)});

export const accountExportQuerySchema = z.strictObject({
  samples: z.enum(['true', 'false']).optional().describe('`false` omits the level series, which are most of the size'),
});
