import {findTablesContaining} from '../server/support/databaseContents';
import {sharePoint} from '../server/map/mapFixtures';
import {expect, test} from './support/fixtures';
import type {PreviewApp} from './support/PreviewApp';

const POSITION = {lat: 41.881234, lon: -87.627891};
const POST = {category: 'tips', title: 'Rugs on the stairs', body: 'A thick rug made a real difference.'};

const expectBackedUp = (phone: PreviewApp) =>
  expect(phone.page.getByTestId('sync-status')).toHaveText('Everything is backed up');

async function expectEmptyHistory(phone: PreviewApp) {
  await phone.openTab('History');
  await expect(phone.getText('No measurements yet')).toBeVisible();
}

async function expectWiped(phone: PreviewApp, accountScope: string) {
  await expect(phone.toast).toContainText('Your account and all its data have been deleted.');
  const storedText = await phone.page.evaluate(() => JSON.stringify(localStorage));
  expect([storedText, ...(await phone.listFilePaths())].join()).not.toContain(accountScope);
  for (const secretName of ['credentials', `scopeKey.${accountScope}`]) {
    expect(await phone.page.evaluate(name => window.preview!.services.keystore.getSecret(name), secretName)).toBeNull();
  }
  await expectEmptyHistory(phone);
}

test.use({
  settings: {isAudioRecordingEnabled: true, hasSeenRecordingNotice: true},
  simulation: {soundSource: 'tone', isSoundPaused: true, requestedPermissions: ['location'], position: POSITION},
});

test('a lost phone is replaced: the session and its playable audio come back', async ({app, page, openPhone}) => {
  const sentText: string[] = [];
  page.on('request', request => sentText.push(request.url(), request.postData() ?? ''));
  await page.getByRole('textbox', {name: 'Note'}).fill('윗집 drums 🥁');
  await app.pressButton('Start');
  await app.fastForwardSound(12);
  await app.pressButton('Stop');
  await expect(page.getByTestId('session-duration')).toHaveText('12 s');
  const averageText = await page.getByTestId('session-avg').innerText();

  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.pressButton('Sign in with Apple');
  await app.pickTestLogin('alice');
  await expect(app.getText(/^1 measurement$/)).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Move to my account');
  await expect
    .poll(() => app.queryDatabase('SELECT lat, lon FROM sessions WHERE audio_remote_id IS NOT NULL'))
    .toEqual([POSITION]);
  await expectBackedUp(app);
  expect(sentText.join()).toContain('drums');
  expect(sentText.join()).not.toMatch(/41\.88123|87\.62789|"(lat|lon)"/);
  await page.close();

  const newPhone = await openPhone();
  await newPhone.openTab('Settings');
  await newPhone.pressButton('Sign in with Apple');
  await newPhone.pickTestLogin('alice');
  await expectBackedUp(newPhone);
  await newPhone.expectAccessible();
  await newPhone.openTab('History');
  await newPhone.page.getByTestId('session-row').click();
  await expect(newPhone.page.getByTestId('session-avg')).toHaveText(averageText);
  await expect(newPhone.getText('윗집 drums 🥁')).toBeVisible();
  await newPhone.pressButton('Play');
  await expect.poll(async () => (await newPhone.getState()).playback.positionSec).toBeGreaterThan(0.5);
  expect((await newPhone.getState()).playback).toMatchObject({status: 'playing', hasSkippedDamage: false});
});

test('Acceptance check 12: account deletion', async ({app, page, server, openPhone}) => {
  await app.signIn('alice');
  const [session] = await app.seedSessions([{durationSec: 6, note: 'Upstairs again', recordedSound: 'tone'}]);
  const [member, otherMember] = [await server.createMember('alice'), await server.createMember('bob')];
  const otherPost = (await otherMember.request('POST', '/posts', {body: {...POST, title: 'Night-time limits'}})).body;
  const postId = otherPost.id;
  await member.request('POST', '/posts', {body: POST});
  await member.request('POST', '/comments', {body: {postId, body: 'Same here'}});
  await member.request('POST', '/reactions', {body: {postId, type: 'like'}});
  await member.request('POST', '/reports', {body: {postId, reason: 'spam'}});
  await sharePoint(member, POSITION);
  const findTraces = () =>
    findTablesContaining(server.database, [member.id, member.hashedUserId, session.id, POST.title, 'Same here']);
  await expect
    .poll(findTraces)
    .toEqual(
      expect.arrayContaining([
        'sync_records',
        'audio_parts',
        'posts',
        'comments',
        'reactions',
        'content_reports',
        'map_points',
      ]),
    );
  await app.openTab('Community');
  await expect(app.getText(POST.title)).toBeVisible();

  const offlinePhone = await openPhone();
  await offlinePhone.signIn('alice');
  await offlinePhone.openTab('History');
  await expect(offlinePhone.page.getByTestId('session-row')).toHaveCount(1);
  await offlinePhone.setSimulation({network: 'offline'});
  await offlinePhone.seedSessions([{durationSec: 6}]);
  await expect(offlinePhone.page.getByTestId('sync-banner')).toContainText('1 change is waiting to be backed up');

  await app.openTab('Settings');
  await app.pressButton('Delete account');
  await app.pressButton('Continue');
  await expect(app.getButton('Delete my account')).toBeDisabled();
  await page.getByRole('textbox', {name: 'Type DELETE to confirm'}).fill('DELETE');
  await app.setSimulation({network: 'offline'});
  await app.pressButton('Delete my account');
  await expect(app.getText('Connect to delete your account')).toBeVisible();
  await app.expectAccessible();
  await app.setSimulation({network: 'wifi'});
  await app.pressButton('Delete my account');
  await expectWiped(app, member.hashedUserId);

  await app.signIn('alice');
  await offlinePhone.setSimulation({network: 'wifi'});
  await expectWiped(offlinePhone, member.hashedUserId);
  await app.openTab('Settings');
  await app.pressButton('Sync now');
  await expectBackedUp(app);
  await expectEmptyHistory(app);
  await app.openTab('Community');
  await expect(app.getText(otherPost.title)).toBeVisible();
  await expect(app.getText(POST.title)).toHaveCount(0);
  expect((await otherMember.request('GET', `/posts/${postId}`)).body).toEqual(otherPost);
  expect((await server.request('GET', '/map/cells?bbox=-87.63,41.88,-87.62,41.89')).body.cells).toEqual([]);
  expect(await findTraces()).toEqual([]);
});
