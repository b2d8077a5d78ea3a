import {randomUUID} from 'node:crypto';

import {setSelectedProfileIds} from '../../App/Stores/Limits/Actions';
import {expect, test} from './support/fixtures';

test('a night sums up its events, gap and limits, and labels and exclusions survive a new threshold', async ({
  app,
  page,
}) => {
  const night = {nightId: randomUUID(), durationSec: 3600, levelDb: 28};
  const footsteps = {durationSec: 10, levelDb: 38, crestDb: 6};
  await app.seedSessions([
    {...night, startedAt: Date.parse('2026-02-28T23:30Z'), events: [{...footsteps, startSec: 3590}]},
    {...night, startedAt: Date.parse('2026-03-01T00:30Z'), events: [{...footsteps, startSec: 0}]},
    {
      ...night,
      startedAt: Date.parse('2026-03-01T01:45Z'),
      endReason: 'interruption',
      events: [{startSec: 60, durationSec: 30, levelDb: 75}],
    },
  ]);
  await page.evaluate(action => void window.preview!.store.dispatch(action), setSelectedProfileIds(['who1999']));
  await app.openTab('History');
  await app.pressButton(/^Night of 28 Feb–1 Mar 2026/);
  await expect(app.getText('Noise stood out 2 times')).toBeVisible();
  await expect(app.getText('Above 2 of your chosen limits')).toBeVisible();
  await expect(app.getText('Not measured 01:30–01:45 (15 min)')).toBeVisible();
  await expect(app.getText('This summary ends at 02:45, when measuring was interrupted')).toBeVisible();
  await expect(page.getByTestId('night-duration')).toHaveText('3 h');
  await app.expectAccessible();

  await app.pressButton('Options for the event at 01:46:00');
  await app.pressButton('That was me');
  await expect(app.getText('44.0 dB(A) at 00:29')).toBeVisible();
  await expect(page.getByTestId('night-avg')).toHaveText('28.1 dB(A)');
  await expect(app.getText('of your chosen limits')).toHaveCount(0);

  await app.pressButton(/^Event at 00:29:50/);
  for (const name of ['Footsteps', 'Bedroom', 'Woke me up']) await page.getByRole('radio', {name}).click();
  await app.pressButton('Save');
  const expectedRows = [/20 s · Footsteps · Bedroom · Woke me up/, /30 s · That was me/];
  await expect(app.getButton(/^Event at/)).toHaveText(expectedRows);
  await app.getButton('Raise the event threshold').click({clickCount: 7});
  await expect(app.getText('Nothing stood out')).toBeVisible();
  await app.pressButton('Lower the event threshold');
  await expect(app.getButton(/^Event at/)).toHaveText(expectedRows);

  await app.pressButton(/^1 Mar 2026, 01:45/);
  await expect(page.getByTestId('session-max')).toHaveText('75.0 dB(A)');
  await expect(app.getButton(/^Event at/)).toHaveText([expectedRows[1]]);
});

test.describe('in a time zone with daylight saving', () => {
  test.use({timezoneId: 'Europe/London'});

  test('an entry without a measurement is validated, kept, marked as such and deleted', async ({app, page}) => {
    await app.openTab('History');
    await app.pressButton('Diary');
    await expect(app.getText('No diary entries yet')).toBeVisible();
    await app.pressButton('Add entry');
    await app.pressButton('Save');
    await expect(app.getText('Choose a noise')).toBeVisible();

    // The clocks went forward during this night.
    for (const [label, value] of [
      [/^Date:/, '2026-03-28'],
      [/^Started:/, '23:30'],
      [/^Ended:/, '03:00'],
    ] as const) {
      await app.pressButton(label);
      await app.pickDate(value);
    }
    await expect(app.getText('Lasted 2 h 30 min, until the next day.')).toBeVisible();
    await page.getByRole('textbox', {name: 'In your own words'}).fill('=Party 🎉');
    await app.expectAccessible();
    await app.pressButton('Back');
    await app.pressButton('Keep editing');
    await app.setSimulation({storage: 'full'});
    await app.pressButton('Save');
    await expect(app.toast).toContainText('could not be saved');
    await app.toast.click();
    await app.setSimulation({storage: 'normal'});
    await app.pressButton('Save');

    const row = page.getByTestId('diary-row');
    await expect(row).toContainText(/28 Mar 2026, 23:30.*=Party 🎉.*Not measured · written /);
    await app.expectAccessible();
    await row.click();
    await page.getByRole('radio', {name: 'Dog'}).click();
    await app.pressButton('Back');
    await app.pressButton('Discard');
    await expect(row).not.toContainText('Dog');
    await row.click();
    await app.pressButton('More options');
    await app.pressButton('Delete');
    await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
    await expect(app.getText('No diary entries yet')).toBeVisible();
  });
});
