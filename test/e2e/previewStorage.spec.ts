import {createHash} from 'node:crypto';

import {expect, test} from './support/fixtures';

const NOTE = 'Stomping above the bedroom';

test('a note survives a reload, and no stored byte shows it', async ({app, page}) => {
  await app.seedSessions([{note: NOTE}]);
  await app.reloadPage();
  expect(await app.queryDatabase('SELECT note FROM sessions')).toEqual([{note: NOTE}]);

  // This file proves that the search finds plaintext.
  await page.evaluate(
    note => window.preview!.services.fileSystem.writeBytes('/control', new TextEncoder().encode(note)),
    NOTE,
  );
  const files = await page.evaluate(
    paths =>
      Promise.all(
        paths.map(async path => {
          const bytes = await window.preview!.services.fileSystem.readBytes(path, 0, 2 ** 30);
          return {path, text: new TextDecoder('latin1').decode(bytes)};
        }),
      ),
    await app.listFilePaths(),
  );

  expect(files.some(({path, text}) => path.startsWith('/databases/') && text.length > 50_000)).toBe(true);
  const plaintextFiles = files.filter(({text}) => text.includes(NOTE) || /SQLite format|CREATE TABLE/.test(text));
  expect(plaintextFiles.map(({path}) => path)).toEqual(['/control']);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(NOTE);
});

test('a second tab says that the app is open in another, and takes over when that closes', async ({
  app,
  page,
  context,
}) => {
  await app.seedSessions([{note: NOTE}]);
  const secondPage = await context.newPage();

  await secondPage.goto(page.url());
  await expect(secondPage.getByText('NoiseDocket is open in another tab')).toBeVisible();
  await page.close();

  await secondPage.getByRole('tab', {name: 'History'}).click();
  await expect(secondPage.getByText(NOTE)).toBeVisible();
});

test('a 115 MB file is appended in parts, read by position and downloaded intact', async ({app, page}) => {
  const file = {path: '/cache/night.bin', mimeType: 'application/octet-stream', title: 'Night', partCount: 115};
  const expectedHash = createHash('sha256');
  for (let index = 0; index < file.partCount; index++) expectedHash.update(Buffer.alloc(1e6, index));

  const boundaryBytes = await page.evaluate(async ({path, partCount}) => {
    const {fileSystem} = window.preview!.services;
    await fileSystem.createDirectory(fileSystem.cacheDirectory);
    for (let index = 0; index < partCount; index++) await fileSystem.appendBytes(path, new Uint8Array(1e6).fill(index));
    return [...(await fileSystem.readBytes(path, 100e6 - 1, 2)), ...(await fileSystem.readBytes(path, 115e6 - 1, 2))];
  }, file);
  const download = await app.captureDownload(() =>
    page.evaluate(value => window.preview!.services.share.shareFile(value), file),
  );

  expect(boundaryBytes).toEqual([99, 100, 114]);
  expect(download.fileName).toBe('night.bin');
  expect(createHash('sha256').update(download.readBytes()).digest('hex')).toBe(expectedHash.digest('hex'));
});
