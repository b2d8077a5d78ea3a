import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {expect, test} from './support/fixtures';
import {readPdfText} from './support/pdf';

const SESSION_ROW = /^\w{3} \d+ \w{3} \d{4} \d\d:\d\d:\d\d .* dB (Yes|No)$/;

/** Returns each page's lines, and fails if a page has overflowed onto an unnumbered sheet. */
function readPages(path) {
  const pages = readPdfText(path)
    // pdftotext joins words of one character, as in "5s".
    .replace(/\b(\d)([hs])\b/g, '$1 $2')
    .split('\f')
    .slice(0, -1)
    .map(text =>
      text
        .trim()
        .split('\n')
        .map(line => line.trim().replace(/\s+/g, ' ')),
    );
  pages.forEach((lines, index) => expect(lines.at(-1)).toContain(`Page ${index + 1} of ${pages.length}`));
  return pages;
}

async function openBuilderForAll(app) {
  await app.openTab('History');
  await app.pressButton('Create report');
  await app.pressButton('Select all');
  await app.pressButton(/Create report \([1-9]/);
}

async function exportPdf(app) {
  await app.pressButton('Preview report');
  return app.captureDownload(() => app.pressButton('Export PDF'));
}

test('Acceptance check 8: report export', async ({app, page}) => {
  await app.seedSessions([
    {
      startedAt: Date.UTC(2026, 0, 4, 14, 30),
      utcOffsetMinutes: 540,
      durationSec: 900,
      levelDb: 40,
      note: '<b>층간소음</b> & more',
    },
    {
      startedAt: Date.UTC(2026, 0, 5, 9),
      durationSec: 100,
      levelDb: 70,
      offsetDb: -2.5,
      calibrationMethod: 'reference_meter',
    },
    {startedAt: Date.UTC(2026, 0, 6, 9), levelDb: 95},
  ]);
  await app.pressButton('Start');
  await expect.poll(async () => (await app.getState()).measurement.reading?.elapsedSec ?? 0).toBeGreaterThanOrEqual(5);
  await app.pressButton('Stop');
  await app.pressButton('Back');
  const [measured] = await app.queryDatabase('SELECT * FROM sessions ORDER BY started_at DESC');

  await app.openTab('History');
  await app.pressButton('Create report');
  for (const rowIndex of [0, 2, 3]) await page.getByTestId('session-row').nth(rowIndex).click();
  await app.pressButton('Create report (3)');
  await page.getByLabel('Your flat or unit').fill('Flat <3B>');
  await page.getByLabel('Description').fill('<script>document.write("injected")</script>');
  await app.expectAccessible();
  const download = await exportPdf(app);
  await expect(page.getByTestId('report-row')).toHaveCount(3);
  await expect(page.getByTestId('report-row').first()).toContainText('<b>층간소음</b> & more');
  await app.toast.click();
  await app.expectAccessible();

  const lines = readPages(download.path).flat();
  expect(lines.filter(line => SESSION_ROW.test(line))).toEqual([
    'Sun 4 Jan 2026 23:30:00 15 min 40.0 40.0 40.0 Moderate 0 0.0 dB No',
    'Mon 5 Jan 2026 09:00:00 1 min 40 s 70.0 70.0 70.0 Very loud 100 −2.5 dB No',
    expect.stringContaining(`${measured.duration_sec} s ${measured.avg_leq_db.toFixed(1)}`),
  ]);
  const durationSec = 1000 + measured.duration_sec;
  const energy = 900 * 1e4 + 100 * 1e7 + measured.duration_sec * 10 ** (measured.avg_leq_db / 10);
  const expectedLevels = [10 * Math.log10(energy / durationSec), 70, Math.min(40, measured.min_db)].map(levelDb =>
    levelDb.toFixed(1),
  );
  expect(lines).toContain(
    `Total (3) ${Math.floor(durationSec / 60)} min ${durationSec % 60} s ${expectedLevels.join(' ')} Loud ${100 + measured.peak_count} 0`,
  );
  expect(lines).toEqual(
    expect.arrayContaining([
      'Flat or unit Flat <3B>',
      '<script>document.write("injected")</script>',
      expect.stringMatching(/^<b>.*<\/b> & more$/),
    ]),
  );

  await app.reloadPage();
  await app.openTab('History');
  await app.pressButton(/Reports/i);
  await app.expectAccessible();
  expect((await app.captureDownload(() => app.pressButton(/Share the report/))).readBytes()).toEqual(
    download.readBytes(),
  );
  await app.pressButton(/Delete the report/);
  await app.pressButton('Delete');
  await expect(app.getText('No reports yet')).toBeVisible();
});

test('five bouts of footsteps in a quiet hour exceed both Korean impact limits in the PDF', async ({app, page}) => {
  const events = [300, 900, 1500, 2400, 3200].map(startSec => ({startSec, durationSec: 20, levelDb: 50, crestDb: 6}));
  await app.seedSessions([
    {startedAt: Date.UTC(2026, 0, 5, 14, 30), utcOffsetMinutes: 540, durationSec: 3600, levelDb: 28, events},
  ]);
  await openBuilderForAll(app);
  await app.pressButton(/Noise limits/);
  await page.getByRole('checkbox', {name: 'South Korea'}).click();
  await page.getByRole('checkbox', {name: 'Own quiet hours'}).click();
  await page.getByLabel('Loudest moment limit').fill('56,5');
  await app.expectAccessible();
  await app.pressButton('Back');

  const pages = readPages((await exportPdf(app)).path);
  expect(pages[0]).toEqual(
    expect.arrayContaining([
      '1 1 5 56.0 28.0',
      'Loudest moment Night 23:00–07:00 45 56.0 Exceeded (1 night)',
      'Impact, 1-minute average Night 22:00–06:00 34 45.3 Exceeded (1 night)',
      'Impact, maximum, 3 times in an hour Night 22:00–06:00 52 56.0 Exceeded (1 night)',
      'Airborne, 5-minute average Night 22:00–06:00 40 38.6 Not exceeded (1 night)',
      'Impact, 1-minute average Day 06:00–22:00 39 – Not assessed: not measured',
      'Loudest moment Night 22:00–07:00 56.5 56.0 Not exceeded (1 night)',
    ]),
  );
  expect(pages.flat()).toContain('Mon 5 Jan 2026 23:30:00 1 h 35.3 56.0 28.0 Quiet 0 0.0 dB No');
});

test('the longest and widest texts lose nothing and keep pages and table headers intact', async ({app, page}) => {
  const notes = [
    'W'.repeat(497),
    '😴'.repeat(497),
    '층간 소음이 '.repeat(71),
    'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW '.repeat(15),
    'a\n'.repeat(248),
    'ضوضاء '.repeat(80),
  ];
  await app.seedSessions(
    Array.from({length: 24}, (_, index) => ({
      startedAt: Date.UTC(2026, 0, 1 + 2 * index),
      note: `${notes[index % notes.length]} ##`,
    })),
  );
  await openBuilderForAll(app);
  await page.getByLabel('Your name').fill('M'.repeat(100));
  await page.getByLabel('Description').fill(`${'Q\n'.repeat(100)}${'Q'.repeat(1800)}`);

  const pages = readPages((await exportPdf(app)).path);
  expect(
    pages
      .flat()
      .filter(line => /^Q+$/.test(line))
      .join(''),
  ).toHaveLength(1900);
  expect(pages.flat().filter(line => line.includes('##'))).toHaveLength(24);
  const tablePages = pages.filter(lines => lines.some(line => SESSION_ROW.test(line)));
  expect(tablePages.length).toBeGreaterThan(2);
  for (const lines of tablePages)
    expect(lines).toContain('Date Time Duration Avg dB Max dB Min dB Band Peaks Offset Audio');
});

test('a three-week evidence ZIP passes sha256sum and numbers its clips as the PDF does', async ({
  app,
  page,
}, testInfo) => {
  await app.loadSampleHistory();
  await openBuilderForAll(app);
  await app.pressButton('Preview report');
  const eventCount = Number(await page.getByTestId('report-event-count').innerText());
  const clipCheckboxes = page.getByRole('checkbox', {name: /Clip of/});
  await clipCheckboxes.first().click();
  const expectedClipCount = (await clipCheckboxes.count()) - 1;
  const {path} = await app.captureDownload(() => app.pressButton('Export evidence ZIP'));

  const directory = testInfo.outputPath('evidence');
  execFileSync('unzip', ['-q', path, '-d', directory]);
  const verifiedLines = execFileSync('sha256sum', ['-c', 'SHA256SUMS'], {cwd: directory, encoding: 'utf8'})
    .trim()
    .split('\n');
  const files = readdirSync(directory, {recursive: true, withFileTypes: true}).filter(entry => entry.isFile());
  expect(verifiedLines).toHaveLength(files.length - 1);
  expect(readFileSync(join(directory, 'events.csv'), 'utf8').trim().split('\n')).toHaveLength(eventCount + 1);

  const pages = readPages(join(directory, 'report.pdf'));
  expect(pages.length).toBeLessThanOrEqual(6);
  const clipNames = readdirSync(join(directory, 'clips'));
  expect(clipNames).toHaveLength(expectedClipCount);
  expect(pages.flat().flatMap(line => /^\d+ clips\/\S+/.exec(line) ?? [])).toEqual(
    clipNames.map((name, index) => `${index + 1} clips/${name}`),
  );
});
