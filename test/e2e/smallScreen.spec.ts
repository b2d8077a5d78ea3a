import {expect, test} from './support/fixtures';

test.use({viewport: {width: 320, height: 568}, simulation: {soundSource: 'tone', isSoundPaused: true}});

const expectFullyVisible = locator => expect(locator).toBeInViewport({ratio: 1});

test('a 320x568 phone keeps errors, dialog buttons and live values in view', async ({app, page}) => {
  const formatTimeIn = hourCount => new Date(Date.now() + hourCount * 3_600_000).toISOString().slice(11, 16);
  await app.pressButton(/Measure overnight/);
  await app.pressButton(/Measure until/);
  await app.pickDate(formatTimeIn(13));
  await expectFullyVisible(app.getText('more than 12 hours'));
  await app.pressButton('Back');

  // The notice overflows at this height, as it does with enlarged fonts.
  await page.setViewportSize({width: 320, height: 320});
  await page.getByRole('switch', {name: 'Record audio'}).click();
  await expectFullyVisible(app.getButton('Cancel'));
  await app.pressButton('Cancel');
  await page.setViewportSize({width: 320, height: 568});

  await page.getByRole('textbox', {name: 'Note'}).click();
  await expect(page.getByTestId('live-level')).not.toBeInViewport();
  await app.pressButton('Start');
  await app.fastForwardSound(2);
  for (const testId of ['live-level', 'live-elapsedSec']) await expectFullyVisible(page.getByTestId(testId));
});
