import {randomUUID} from 'node:crypto';

import {seedDatabase, seedModerator} from '../../../dev/seed/seedDatabase';
import {createPdfPrinter} from '../../../dev/server/pdfPrinter';
import {createPreviewServerConfig} from '../../../dev/server/previewServerConfig';
import {startApiServer} from '../../../dev/server/startApiServer';
import {IDENTITY_TOKEN_PATH} from '../../../dev/standIns/testLogins';
import {createDatabase} from '../../../server/database/connection';
import {migrateDatabase} from '../../../server/database/migrate';
import {createHttpClient} from '../../server/support/httpClient';
import {createTestDatabase} from '../../server/support/testDatabase';
import {createTestAccount, TEST_ENVIRONMENT} from '../../server/support/testServer';

export interface ServerOptions {
  /** Environment variables of the server. */
  config?: Record<string, string>;
  /** Adds the sample readings and posts of `npm run dev`. */
  isSeeded?: boolean;
}

/** Starts the real server on a database of its own, and serves the built preview in front of it. Both take free ports. */
export async function startServers(buildDirectory: string, {config, isSeeded}: ServerOptions = {}) {
  const testDatabase = await createTestDatabase();
  const database = createDatabase(testDatabase.url);
  await migrateDatabase(database);
  const {app, url} = await startApiServer({
    database,
    port: 0,
    environment: {...TEST_ENVIRONMENT, ...config},
    seedData: isSeeded ? seedDatabase : seedModerator,
  });
  const printer = createPdfPrinter();
  const vite = await import('vite');
  const preview = await vite.preview({...createPreviewServerConfig(0, url, printer), build: {outDir: buildDirectory}});
  const request = createHttpClient(url);

  return {
    url,
    previewUrl: preview.resolvedUrls!.local[0],
    database,
    request,
    /** An API client for the Google test login `subject`. */
    async createMember(subject: string = randomUUID()) {
      const {body} = await request('POST', IDENTITY_TOKEN_PATH, {body: {provider: 'google', subject}});
      return {...(await createTestAccount({url}, {subject: body.identityToken})), subject};
    },
    async close() {
      await Promise.all([preview.close(), printer.close()]);
      await app.close();
      await database.destroy();
      await testDatabase.drop();
    },
  };
}
