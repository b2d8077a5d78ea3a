import {z} from 'zod';

import {createTextSchema} from './text';

export const pushTokenRequestSchema = z.strictObject({token: createTextSchema(1, 4096)});
