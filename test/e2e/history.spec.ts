import {expect, test} from './support/fixtures';

test('Acceptance check 9: an empty history shows "No measurements yet"', async ({app}) => {
  await app.openTab('History');
  await expect(app.getText('No measurements yet')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Measure now');
  await expect(app.getButton('Start')).toBeVisible();
});

test('History pages, filters by each session’s own date, and selects every match', async ({app, page}) => {
  const rows = page.getByTestId('session-row');
  await app.seedSessions([
    {startedAt: Date.parse('2026-03-11T01:30+09:00'), utcOffsetMinutes: 540, levelDb: 72.5, reportTag: true},
    {startedAt: Date.parse('2026-03-10T20:00Z')},
    ...Array.from({length: 40}, (_, index) => ({
      startedAt: Date.UTC(2026, 2, 1, 0, index),
      durationSec: 5,
      note: `Number ${index}`,
    })),
  ]);
  await app.reloadPage();
  await app.openTab('History');
  await expect(rows.nth(1)).toHaveAccessibleName(
    '11 Mar 2026, 01:30, 1 min, 72.5 dB(A), Very loud, max 72.5, Tagged for report',
  );

  await app.pressButton('Create report');
  await expect(app.getButton('Create report (0)')).toBeDisabled();
  await app.pressButton('Select all');
  await expect(app.getButton('Create report (42)')).toBeEnabled();
  await rows.first().click();
  await expect(page.getByRole('heading', {name: '41 selected'})).toBeVisible();

  await app.pressButton('Filter');
  await app.pressButton('From: Any date');
  await app.pickDate('2026-03-12');
  await expect(app.getText('No measurements match')).toBeVisible();
  await app.pressButton('To: Any date');
  await app.pickDate('2026-03-11');
  await expect(rows).toHaveText([/72\.5.*Very loud/]);
  await app.expectAccessible();

  await app.pressButton('Clear filter');
  await expect(async () => {
    await page.getByTestId('history-list').evaluate(list => (list.scrollTop = list.scrollHeight));
    expect(await app.getText('Number 0').count()).toBe(1);
  }).toPass();
});

test('Session Detail shows a touched level, edits and deletes, and loses nothing on a full disk', async ({
  app,
  page,
}) => {
  const note = '<b>윗집</b> 발소리 😡';
  const events = [{startSec: 6000, durationSec: 3600, levelDb: 60, crestDb: 4, bassDb: 18}];
  await app.seedSessions([{startedAt: Date.UTC(2026, 2, 10, 20), durationSec: 14_400, levelDb: 30, events}]);
  await app.openTab('History');
  await page.getByTestId('session-row').click();
  await expect(page.getByTestId('session-peaks')).toHaveText('3600');
  await expect(app.getButton(/^Event at/)).toHaveAccessibleName(/21:40:00, up to 64\.0 dB\(A\), 1 h/);
  await expect(app.getText('Bass-heavy')).toBeVisible();
  await page.getByRole('img', {name: 'Graph of the sound level from 20:00–00:00'}).click();
  await expect(page.getByTestId('chart-readout')).toHaveText(/^21:5\d:\d\d · 60\.0 dB\(A\) · max 64\.0$/);
  await app.expectAccessible();

  const noteField = page.getByRole('dialog').getByRole('textbox', {name: 'Note'});
  await app.pressButton(/^Note/);
  await noteField.fill('가'.repeat(501));
  await expect(app.getButton('Save')).toBeDisabled();
  await noteField.fill(note);
  await app.pressButton('Cancel');
  await app.pressButton('Keep editing');
  await app.setSimulation({storage: 'full'});
  await app.pressButton('Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('could not be saved');
  await app.setSimulation({storage: 'normal'});
  await app.pressButton('Save');
  await page.getByRole('switch', {name: 'Tag for report'}).click();
  await expect(page.getByRole('switch', {name: 'Tag for report'})).toBeChecked();

  await app.reloadPage();
  await app.openTab('History');
  await expect(page.getByTestId('session-row')).toHaveAccessibleName(new RegExp(`Tagged for report, ${note}$`));
  await page.getByTestId('session-row').click();
  await app.pressButton('Delete measurement');
  await app.pressButton('Delete');
  await expect(app.getText('No measurements yet')).toBeVisible();
});
