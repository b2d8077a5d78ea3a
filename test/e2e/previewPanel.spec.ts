import {createToneGenerator, readSamples} from '../../dev/sound/generators';
import {expectAccessible} from './support/accessibility';
import {encodeWav} from './support/browser';
import {expect, test} from './support/fixtures';
import {storePhoneState} from './support/PreviewApp';

test('the control panel drives the app in its frame', async ({page, context, server}) => {
  const phone = page.frameLocator('iframe');
  const pressPhoneButton = (name: string) => phone.getByRole('button', {name, exact: true}).click();
  const selectOption = (group: string, name: string) =>
    page.getByRole('radiogroup', {name: group}).getByRole('radio', {name}).check();
  const loadSoundFile = (name: string, bytes: Uint8Array) =>
    page.locator('input[type="file"]').setInputFiles({name, mimeType: 'audio/wav', buffer: Buffer.from(bytes)});
  await storePhoneState(context);
  await page.setViewportSize({width: 1440, height: 900});
  await page.goto(server.previewUrl);
  await expect(phone.getByRole('button', {name: 'Start', exact: true})).toBeVisible();
  expect(await page.locator('iframe').boundingBox()).toMatchObject({width: 390, height: 844});
  await expectAccessible(page);

  await test.step('a refused permission, allowed again in the simulated settings', async () => {
    await selectOption('Microphone', 'Refuse');
    await pressPhoneButton('Open settings');
    await phone.getByRole('switch', {name: 'Microphone'}).click();
    await pressPhoneButton('Done');
    await expect(page.getByRole('radio', {name: 'Allow', checked: true})).toHaveCount(3);
  });

  await test.step('a busy microphone', async () => {
    await selectOption('Microphone', 'Busy');
    await pressPhoneButton('Start');
    await expect(phone.getByText('Microphone in use by another app')).toBeVisible();
    await selectOption('Microphone', 'Free');
  });

  await test.step('the sample history', async () => {
    await page.getByRole('button', {name: 'Load sample history'}).click();
    await expect(phone.getByText('Heavy footsteps above the bedroom').first()).toBeVisible();
    await page.getByRole('button', {name: 'Load sample history'}).click();
    await expect(page.getByText('The sample history is already loaded.')).toBeVisible();
    await phone.getByRole('tab', {name: 'Measure'}).click();
  });

  await test.step('a WAV file as the source, interrupted by a call', async () => {
    await loadSoundFile('notes.wav', Buffer.from('not audio'));
    await expect(page.getByText('notes.wav is not a WAV file')).toBeVisible();
    await loadSoundFile('tone.wav', encodeWav(readSamples(createToneGenerator(72), 4800)));
    await expect(phone.getByText('Simulated sound: WAV file')).toBeVisible();
    await pressPhoneButton('Start');
    await expect(phone.getByTestId('live-level')).toHaveText('72.0');
    await page.getByRole('button', {name: 'Fast-forward'}).click();
    await expect(phone.getByTestId('live-elapsedSec')).not.toHaveText(/^0:0/);
    await page.getByRole('button', {name: 'Incoming call'}).click();
    await expect(phone.getByTestId('toast')).toContainText('What was measured has been saved');
  });

  await test.step('offline, where requests fail too', async () => {
    const isServerReachable = () =>
      page.evaluate(() =>
        fetch('/api/health').then(
          ({ok}) => ok,
          () => false,
        ),
      );
    expect(await isServerReachable()).toBe(true);
    await selectOption('Network', 'Offline');
    await expect.poll(isServerReachable).toBe(false);
  });

  await test.step('a reset, which empties History', async () => {
    page.once('dialog', dialog => dialog.accept());
    await Promise.all([page.waitForEvent('load'), page.getByRole('button', {name: 'Reset the app'}).click()]);
    await phone.getByRole('tab', {name: 'History'}).click();
    await expect(phone.getByText('No measurements yet')).toBeVisible();
  });
});
