import {Socket} from 'node:net';

import closeWithGrace from 'close-with-grace';
import {z} from 'zod';

import {createAppleProvider} from './auth/appleProvider';
import {createGoogleProvider} from './auth/googleProvider';
import {buildServer} from './buildServer';
import {
  databaseUrlSchema,
  parseEnvironment,
  parseServerConfig,
  positiveIntegerSchema,
  type ServerConfig,
} from './config';
import {createDatabase} from './database/connection';
import {verifyKeyFingerprint} from './database/keyFingerprint';
import {migrateDatabase} from './database/migrate';
import {formatError, runCommand} from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const DATABASE_INACTIVITY_TIMEOUT_MS = 60_000;

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
});

/** Drops a connection whose peer vanished without closing it, as in a failover. */
function createDatabaseSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(DATABASE_INACTIVITY_TIMEOUT_MS, () => socket.destroy());
}

/** Uses a pool without timeouts, since a migration may take any time. */
async function prepareDatabase(databaseUrl: string, config: ServerConfig): Promise<void> {
  const database = createDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    await verifyKeyFingerprint(database, config);
  } catch (error) {
    throw new Error(`Cannot use the database in DATABASE_URL: ${formatError(error as Error)}`);
  } finally {
    await database.destroy();
  }
}

runCommand(async () => {
  const settings = parseEnvironment(settingsSchema, process.env);
  const config = parseServerConfig(process.env);
  const identityProviders = {google: createGoogleProvider(process.env), apple: await createAppleProvider(process.env)};
  await prepareDatabase(settings.DATABASE_URL, config);

  const database = createDatabase(settings.DATABASE_URL, {
    max: settings.DATABASE_POOL_SIZE,
    stream: createDatabaseSocket,
    // Releases the row locks of an instance that has frozen or lost its network.
    idle_in_transaction_session_timeout: DATABASE_INACTIVITY_TIMEOUT_MS,
  });
  const app = await buildServer({database, config, identityProviders});
  for (const [provider, client] of Object.entries(identityProviders)) {
    if (!client) app.log.warn({provider}, 'identity provider is not configured; its sign-ins are refused');
  }
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: app.log}, async ({err}) => {
    if (err) app.log.error({err}, 'uncaught error');
    await app.close();
    await database.destroy();
  });
  await app.listen({host: settings.HOST, port: settings.PORT});
});
