import {z} from 'zod';

import {IDENTITY_PROVIDERS, ROLES} from './enums';
import {createTokenSchema, sha256HexSchema} from './primitives';

const accountSchema = z.object({
  hashedUserId: sha256HexSchema,
  provider: z.enum(IDENTITY_PROVIDERS),
  role: z.enum(ROLES),
  createdAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

export const googleSignInRequestSchema = z.strictObject({identityToken: createTokenSchema(8192)});

export const appleSignInRequestSchema = googleSignInRequestSchema.extend({
  /** The raw value from POST /auth/nonce. */
  nonce: createTokenSchema(256),
  authorizationCode: createTokenSchema(1024).optional(),
});

export const nonceResponseSchema = z.object({nonce: z.string()});

export const refreshRequestSchema = z.strictObject({refreshToken: createTokenSchema(256)});

/** The response to a sign-in and to a refresh. */
export const authResponseSchema = z.object({accessToken: z.string(), refreshToken: z.string(), account: accountSchema});
export type AuthResponse = z.infer<typeof authResponseSchema>;
