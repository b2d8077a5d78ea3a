import {expect, test} from './support/fixtures';

const LOUD_BAND_COLOUR = 'rgb(184, 68, 7)';

/** Presses Stop from inside the page, so that the test runner's latency cannot add a second. */
async function stopAtElapsedTime(app, elapsedSec) {
  await expect(app.getButton('Stop')).toBeEnabled();
  await app.getButton('Stop').evaluate(
    (button, durationSec) =>
      new Promise(resolve => {
        const {store} = window.preview!;
        const unsubscribe = store.subscribe(() => {
          if (!(store.getState().measurement.reading?.elapsedSec >= durationSec)) return;
          unsubscribe();
          resolve(button.click());
        });
      }),
    elapsedSec,
  );
}

const readLevel = async (page, testId) => parseFloat(await page.getByTestId(testId).innerText());

test.describe('on a fresh install', () => {
  test.use({settings: {hasCompletedOnboarding: false}, simulation: {refusedPermissions: ['microphone']}});

  test('Acceptance check 1: microphone refused', async ({app}) => {
    await app.expectAccessible();
    await app.pressButton('Next');
    await expect(app.getText(/^(Location|Notifications)$/)).toHaveCount(2);
    await app.pressButton('Next');
    await app.pressButton('Allow microphone');
    await expect(app.getText('Microphone access is off')).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
    await expect(app.getButton('Start')).toHaveCount(0);
    await app.expectAccessible();

    await app.setSimulation({refusedPermissions: []});
    await expect(app.getButton('Start')).toBeEnabled();
  });
});

test('Acceptance check 2: saving a session', async ({app, page}) => {
  await app.getButton('Start').dblclick({delay: 60});
  await expect(page.getByTestId('live-band')).toHaveText('Loud');
  await expect(page.getByTestId('live-level')).toHaveCSS('color', LOUD_BAND_COLOUR);
  await page.getByRole('textbox', {name: 'Note'}).fill('<i>발소리</i> 😴');
  await app.openTab('History');
  await app.openTab('Measure');
  await stopAtElapsedTime(app, 30);

  await expect(page.getByTestId('session-duration')).toHaveText('30 s');
  const [minDb, avgDb, maxDb] = await Promise.all(
    ['min', 'avg', 'max'].map(name => readLevel(page, `session-${name}`)),
  );
  expect(minDb).toBeLessThanOrEqual(avgDb);
  expect(maxDb).toBeGreaterThanOrEqual(avgDb);
  expect(avgDb).toBeCloseTo(60, 0);
  await expect(page.getByTestId('session-band')).toHaveText('Loud');
  await expect(page.getByTestId('session-band')).toHaveCSS('color', LOUD_BAND_COLOUR);

  await app.reloadPage();
  await app.openTab('History');
  await expect(page.getByTestId('session-row')).toHaveAccessibleName(/30 s, .* Loud, max [\d.]+, <i>발소리<\/i> 😴/);
});

test('Acceptance check 3: calibration offset', async ({app, page}) => {
  await app.pressButton('Start');
  await expect(page.getByTestId('live-level')).toHaveText('60.0');
  await app.reloadPage();

  await app.openTab('Settings');
  for (let stepCount = 0; stepCount < 6; stepCount++) await app.pressButton('Increase offset');
  await expect(page.getByTestId('calibration-offset')).toHaveText('+3.0 dB');
  await app.expectAccessible();
  await app.reloadPage();
  await app.pressButton('Start');
  await expect(page.getByTestId('live-level')).toHaveText('63.0');
  await page.getByRole('switch', {name: 'Show spectrum'}).click();
  await expect(page.getByRole('img', {name: 'Spectrum, loudest around 1000 hertz'})).toBeVisible();
  await app.expectAccessible();
});

test('Acceptance check 4: short session', async ({app}) => {
  await app.pressButton('Start');
  await stopAtElapsedTime(app, 3);
  await expect(app.toast).toContainText('a measurement must last at least 5 seconds');
  await app.openTab('History');
  await expect(app.getText('No measurements yet')).toBeVisible();
});

test.describe('with accelerated sound', () => {
  test.use({simulation: {soundSource: 'tone', levelDb: 60, isSoundPaused: true}});

  test('closing the page while measuring loses at most 6 s', async ({app, page}) => {
    await page.getByRole('textbox', {name: 'Note'}).fill('Drilling');
    await app.pressButton('Start');
    await app.fastForwardSound(5);
    await app.queryDatabase('SELECT 1');
    await app.fastForwardSound(5.9);
    await app.reloadPage();

    await expect(app.toast).toContainText('Your measurement is safe');
    await app.openTab('History');
    await expect(page.getByTestId('session-row')).toHaveAccessibleName(
      /, (5|10) s, 60.0 dB\(A\), Loud, max 60.0, Drilling/,
    );
  });

  test('the calibration wizard proposes the offset from a reading with a decimal comma', async ({app, page}) => {
    await app.openTab('Settings');
    await app.pressButton(/Calibrate with a meter/);
    await app.pressButton('Next');
    await app.pressButton('Measure for 10 seconds');
    await app.fastForwardSound(10);
    await app.pressButton('Next');
    const referenceField = page.getByRole('textbox', {name: 'Reference reading'});
    await referenceField.fill('93');
    await app.pressButton('Next');
    await expect(app.getText('more than 20 dB')).toBeVisible();
    await app.expectAccessible();
    await referenceField.fill('63,5');
    await app.pressButton('Next');
    await expect(page.getByTestId('proposed-offset')).toHaveText('+3.5 dB');
    await app.pressButton('Use this offset');
    await expect(page.getByTestId('calibration-offset')).toHaveText('+3.5 dB');
    await expect(app.getText('Compared with a reference meter')).toBeVisible();
  });

  test('an overnight measurement ends by itself and opens its summary', async ({app, page}) => {
    const formatTimeIn = minuteCount => new Date(Date.now() + minuteCount * 60_000).toISOString().slice(11, 16);
    await app.pressButton(/Measure overnight/);
    await app.pressButton(/Measure until/);
    await app.pickDate(formatTimeIn(13 * 60));
    await expect(app.getText('more than 12 hours')).toBeVisible();
    await expect(app.getButton('Next')).toBeDisabled();
    await app.pressButton(/Measure until/);
    await app.pickDate(formatTimeIn(4));
    await app.pressButton('Next');
    await page.getByRole('radio', {name: 'Events only'}).click();
    await expect(app.getText('may be restricted by law')).toBeVisible();
    await app.pressButton('I understand');
    await app.expectAccessible();
    await app.pressButton('Next');
    await app.pressButton('Start the night');

    await expect(app.getText('You can lock the screen')).toBeVisible();
    await app.fastForwardSound(2);
    await app.expectAccessible();
    await app.fastForwardSound(240);
    await expect(page.getByTestId('night-duration')).toContainText('min');
  });
});
