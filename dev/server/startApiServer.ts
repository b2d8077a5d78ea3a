import {buildServer} from '../../server/buildServer';
import {parseServerConfig, type Environment} from '../../server/config';
import type {Database} from '../../server/database/connection';
import {createSeedContext, type SeedContext} from '../seed/seedDatabase';
import {registerTestLoginRoute, testLoginProviders} from './testLoginIssuer';

// Public constants: they protect nothing but test logins on the loopback interface.
const DEV_SECRETS = {
  TOKEN_SECRET: 'noisedocket-development-token-secret',
  KEY_ENCRYPTION_KEY: Buffer.alloc(32, 'noisedocket-development').toString('base64'),
};

interface ApiServerOptions {
  database: Database;
  /** 0 selects a free port. */
  port: number;
  environment: Environment;
  seedData(context: SeedContext): Promise<void>;
}

/** Starts the production server with test logins in place of Google and Apple. */
export async function startApiServer({database, port, environment, seedData}: ApiServerOptions) {
  const config = parseServerConfig({...environment, LOG_LEVEL: environment.LOG_LEVEL || 'warn', ...DEV_SECRETS});
  const context = {database, config, identityProviders: testLoginProviders};
  await seedData(createSeedContext(context));
  const app = await buildServer(context);
  registerTestLoginRoute(app);
  return {app, url: await app.listen({host: '127.0.0.1', port})};
}
