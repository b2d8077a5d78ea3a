import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';

import {createHttpClient} from '../server/support/httpClient';
import {createTestDatabase} from '../server/support/testDatabase';
import {createLaunchOptions} from './support/browser';
import {expect, test} from './support/fixtures';
import {readPdfText} from './support/pdf';
import {openPreviewApp} from './support/PreviewApp';

// Both tests would write Vite's dependency cache.
test.describe.configure({mode: 'default'});
test.use({launchOptions: createLaunchOptions()});

/** Runs the script behind `npm run dev` on free ports for the duration of `callback`. */
async function runDevCommand(databaseUrl: string, callback) {
  const env = {...process.env, DATABASE_URL: databaseUrl, PORT: '0', PREVIEW_PORT: '0', MAPBOX_ACCESS_TOKEN: ''};
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {env});
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  try {
    await expect.poll(() => output, {timeout: 90_000}).toMatch(/Server: .+\n/);
    const [previewUrl, apiUrl] = output.match(/http:\/\/127\.0\.0\.1:\S+/g)!;
    return await callback({output, previewUrl, apiUrl});
  } finally {
    child.kill();
    await exit;
  }
}

test('without a microphone or a database, a guest still measures and prints a PDF', async ({page}) => {
  // This Chromium has no fake device, but the computer may have a real one.
  await page.addInitScript(() => Object.assign(navigator.mediaDevices, {enumerateDevices: async () => []}));
  const socketDirectory = encodeURIComponent(`/tmp/${randomUUID()}`);
  await runDevCommand(`postgresql://ann@${socketDirectory}/noisedocket`, async ({output, previewUrl}) => {
    expect(output).toMatch(/The database is unavailable: .*ENOENT[^]*Start PostgreSQL/);
    await page.goto(previewUrl);
    await expect(page.getByText('Simulated sound: no microphone found')).toBeVisible();
    const app = await openPreviewApp(page, previewUrl);
    await expect(app.getText('Simulated sound: no microphone found')).toBeVisible();

    for (const name of ['Next', 'Next', 'Allow microphone', 'Start']) await app.pressButton(name);
    await app.fastForwardSound(20);
    await app.pressButton('Stop');
    await expect
      .poll(() => app.queryDatabase('SELECT device_model, max_db - min_db > 20 AS has_footsteps FROM sessions'))
      .toEqual([{device_model: 'Browser preview (simulated sound)', has_footsteps: 1}]);

    const pdf = await app.captureDownload(() =>
      page.evaluate(async () => {
        const {services} = window.preview!;
        const path = await services.pdf.renderPdf('<h1>Noise report</h1>');
        await services.share.shareFile({path, mimeType: 'application/pdf', title: 'Report'});
      }),
    );
    expect(readPdfText(pdf.path)).toContain('Noise report');
    expect((await fetch(`${previewUrl}api/health`)).status).toBe(503);
    await page.close();
  });
});

test('a missing database is created, migrated and seeded once, with a moderator test login', async () => {
  const database = await createTestDatabase();
  await database.drop();
  const readServerState = async ({apiUrl}) => {
    const request = createHttpClient(apiUrl);
    const {body} = await request('POST', '/dev/identity-token', {body: {provider: 'google', subject: 'moderator'}});
    const {account} = (await request('POST', '/auth/google', {body})).body;
    return {account, posts: (await request('GET', '/posts')).body.items};
  };

  try {
    const firstState = await runDevCommand(database.url, readServerState);

    expect(firstState.account.role).toBe('moderator');
    expect(firstState.posts).not.toHaveLength(0);
    expect(await runDevCommand(database.url, readServerState)).toEqual(firstState);
  } finally {
    await database.drop();
  }
});
