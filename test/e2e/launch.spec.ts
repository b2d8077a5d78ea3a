import {expect, test} from './support/fixtures';

test('an unreadable keystore stops the launch with an explanation, and a retry finds the data', async ({app, page}) => {
  await app.seedSessions([{durationSec: 5}]);
  await page.addInitScript(() => {
    const {get} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      const request = get.call(this, key);
      if (!sessionStorage.isKeystoreReadable) this.transaction.abort();
      return request;
    };
  });
  await app.reloadPage();
  await expect(app.getText('could not be read. Nothing has been deleted')).toBeVisible();
  await app.expectAccessible();

  await page.evaluate(() => sessionStorage.setItem('isKeystoreReadable', 'true'));
  await app.pressButton('Try again');
  await app.openTab('History');
  await expect(page.getByTestId('session-row')).toHaveCount(1);
});
