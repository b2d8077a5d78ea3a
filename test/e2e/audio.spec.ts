import {strFromU8, unzipSync} from 'fflate';

import {FULL_SCALE_DB} from '../../dev/sound/generators';
import {computeDbfs, decodeWav, estimateFrequencyHz} from '../support/signals';
import {expect, test} from './support/fixtures';

const listPaths = async (app, extension) => (await app.listFilePaths()).filter(path => path.endsWith(extension));
const getSeekBar = app => app.page.getByRole('slider', {name: 'Position in the recording'});

async function exportData(app) {
  await app.openTab('Settings');
  await app.pressButton(/^Export my data/);
  await expect(app.page.getByRole('switch', {name: 'Include audio'})).toBeChecked();
  await app.expectAccessible();
  const download = await app.captureDownload(() => app.pressButton('Export'));
  return unzipSync(download.readBytes());
}

test('Acceptance check 5: recorded audio plays, and deleting the session deletes its file', async ({app, page}) => {
  await page.getByRole('switch', {name: 'Record audio'}).click();
  await app.pressButton('I understand');
  await app.pressButton('Start');
  await expect(page.getByTestId('live-elapsedSec')).toHaveText(/0:(0[6-9]|[1-5]\d)/, {timeout: 30_000});
  await app.pressButton('Stop');

  await app.pressButton('Play');
  await expect(getSeekBar(app)).toHaveAttribute('aria-valuetext', /^[1-9] s of/);
  await app.pressButton('Pause');
  await expect.poll(() => listPaths(app, '.wav')).toEqual([]);
  await app.expectAccessible();

  await app.pressButton('Back');
  const entries = await exportData(app);
  const {samples, sampleRateHz} = decodeWav(entries[Object.keys(entries).find(name => name.endsWith('.wav'))]);
  // The median second, since Chromium's capture drops samples on a busy machine.
  const seconds = [1, 2, 3, 4, 5].map(second => samples.subarray(second * sampleRateHz, (second + 1) * sampleRateHz));
  const computeMedian = values => values.sort((left, right) => left - right)[2];
  expect(computeMedian(seconds.map(computeDbfs)) + FULL_SCALE_DB).toBeCloseTo(60, 0);
  expect(computeMedian(seconds.map(second => estimateFrequencyHz(second, sampleRateHz)))).toBeCloseTo(1000, -2);

  expect(await listPaths(app, '.nda')).toHaveLength(1);
  await app.openTab('History');
  await page.getByTestId('session-row').click();
  await app.pressButton('Delete measurement');
  await app.pressButton('Delete');
  await expect.poll(() => listPaths(app, '.nda')).toEqual([]);
  expect(await app.queryDatabase('SELECT id FROM recordings')).toEqual([]);
  await app.reloadPage();
  expect(await listPaths(app, '.zip')).toEqual([]);
});

test('a second phone downloads, seeks and exports a synced recording', async ({app, openPhone}) => {
  await app.signIn('alice');
  const [{id: sessionId}] = await app.seedSessions([{durationSec: 50, recordedSound: 'tone'}]);
  await expect
    .poll(() => app.queryDatabase('SELECT id FROM sessions WHERE audio_remote_id IS NOT NULL'))
    .toHaveLength(1);
  const phone = await openPhone();
  await phone.signIn('alice');
  await phone.openTab('History');
  await phone.page.getByTestId('session-row').click();

  await phone.setSimulation({network: 'offline'});
  await expect(phone.getText('Connect to download it')).toBeVisible();
  await expect(phone.getButton('Play')).toBeDisabled();
  await phone.setSimulation({network: 'wifi'});
  await getSeekBar(phone).click();
  await phone.pressButton('Rewind 10 seconds');
  await expect(getSeekBar(phone)).toHaveAttribute('aria-valuetext', '15 s of 50 s');
  await phone.pressButton('Play');
  await expect(getSeekBar(phone)).toHaveAttribute('aria-valuetext', /^(1[6-9]|2\d) s/);

  await phone.pressButton('Back');
  await expect.poll(() => listPaths(phone, '.wav')).toEqual([]);
  const entries = await exportData(phone);
  expect(JSON.parse(strFromU8(entries['account.json'])).sessions).toMatchObject([{id: sessionId}]);
});
