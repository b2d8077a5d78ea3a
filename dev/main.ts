import closeWithGrace from 'close-with-grace';
import {z} from 'zod';

import {parseEnvironment} from '../server/config';
import {createDatabase, type Database} from '../server/database/connection';
import {migrateDatabase} from '../server/database/migrate';
import {createDatabaseIfMissing, getDatabaseUrl} from './databaseUrl';
import {DEFAULT_PORT, DEFAULT_PREVIEW_PORT, readEnvironment} from './environment';
import {seedDatabase} from './seed/seedDatabase';
import {findChromium} from './server/chromium';
import {formatDatabaseAdvice} from './server/databaseAdvice';
import {createPdfPrinter} from './server/pdfPrinter';
import {createPreviewServerConfig} from './server/previewServerConfig';
import {startApiServer} from './server/startApiServer';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const portsSchema = z.object({
  PORT: portSchema.default(DEFAULT_PORT),
  PREVIEW_PORT: portSchema.default(DEFAULT_PREVIEW_PORT),
});

/** Prints the cause and returns null when PostgreSQL cannot be used. */
async function prepareDatabase(): Promise<Database | null> {
  const databaseUrl = getDatabaseUrl();
  const database = createDatabase(databaseUrl);
  try {
    await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    console.error(formatDatabaseAdvice(databaseUrl, error as Error));
    await database.destroy();
    return null;
  }
}

function checkChromium() {
  try {
    findChromium();
  } catch (error) {
    console.error(`PDF export is unavailable: ${(error as Error).message}\n`);
  }
}

async function startDevelopmentServers() {
  const environment = readEnvironment();
  const {PORT, PREVIEW_PORT} = parseEnvironment(portsSchema, environment);
  const database = await prepareDatabase();
  const api = database && (await startApiServer({database, port: PORT, environment, seedData: seedDatabase}));
  checkChromium();
  const printer = createPdfPrinter();
  const {createServer} = await import('vite');
  const preview = await createServer(createPreviewServerConfig(PREVIEW_PORT, api?.url ?? null, printer));
  await preview.listen();

  console.log(`NoiseDocket preview: ${preview.resolvedUrls?.local[0]}`);
  console.log(`Server: ${api?.url ?? 'not started. Measuring, History and reports work without it.'}`);
  closeWithGrace(async ({err}) => {
    if (err) console.error(err);
    await Promise.all([preview.close(), printer.close(), api?.app.close()]);
    await database?.destroy();
  });
}

startDevelopmentServers().catch(({message}: Error) => {
  console.error(message);
  if (message.includes('already in use')) console.error('Choose other ports: PORT=3001 PREVIEW_PORT=5174 npm run dev');
  process.exit(1);
});
