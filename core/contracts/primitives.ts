import {z} from 'zod';

const MAX_UNIX_TIME_MS = Date.UTC(9999, 0);

/** Lower case, as PostgreSQL returns it, so that IDs compare equal as strings. */
export const uuidSchema = z.guid('must be a UUID').toLowerCase();
export const idParamsSchema = z.strictObject({id: uuidSchema});
export const sha256HexSchema = z.string().regex(/^[0-9a-f]{64}$/, 'must be 64 lower-case hexadecimal digits');
export const unixTimeMsSchema = z.int().min(0).max(MAX_UNIX_TIME_MS);

export const createTokenSchema = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces');
