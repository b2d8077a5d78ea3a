import {
  createDiaryChange,
  createSessionChange,
  postSync,
  pullAllRecords,
  uploadRecordedSession,
} from '../../server/support/syncFixtures';

export function defineAccountContract({signIn, postJson}) {
  const exportAccount = async (device, query = '') => (await device.request('GET', `/account/export${query}`)).body;

  test("exports every record of the account and none of another's", async () => {
    const device = await signIn();
    const sessions = Array.from({length: 120}, () => createSessionChange({note: '"쿵쿵" \\ 🔊'}));
    const entry = createDiaryChange(null);
    await postSync(device, [...sessions, entry]);
    await postSync(await signIn(), [createSessionChange()]);

    const compareIds = (first, second) => first.id.localeCompare(second.id);
    const exported = await exportAccount(device);
    expect(exported).toMatchObject({account: device.account, diaryEntries: [entry]});
    expect(exported.sessions.sort(compareIds)).toMatchObject(sessions.sort(compareIds));
    const {sessions: sessionsWithoutSamples} = await exportAccount(device, '?samples=false');
    expect(sessionsWithoutSamples.map(({samples}) => samples)).toEqual(sessions.map(() => undefined));
  });

  test("removes only that device's push token on request, on logout and on refresh token reuse", async () => {
    const {subject} = await signIn();
    const devices = [await signIn(subject), await signIn(subject), await signIn(subject)];
    const sendToken = (method, index) =>
      devices[index].request(method, '/push-token', {body: {token: `token-${index}`}});
    const listTokens = async () => (await exportAccount(devices[2])).pushTokens.map(({token}) => token);
    const refreshTokens = async ({refreshToken}) => (await postJson('/auth/refresh', {refreshToken})).body;
    for (const index of devices.keys()) await sendToken('PUT', index);

    await postJson('/auth/logout', {refreshToken: devices[0].refreshToken});
    expect((await sendToken('PUT', 0)).status).toBe(401);
    await refreshTokens(await refreshTokens(devices[1]));
    expect(await listTokens()).toEqual(['token-1', 'token-2']);
    await refreshTokens(devices[1]);
    expect(await listTokens()).toEqual(['token-2']);
    await sendToken('DELETE', 2);
    expect(await listTokens()).toEqual([]);
  });

  test("keeps a push token through a late logout of the device's previous sign-in", async () => {
    const previous = await signIn();
    const current = await signIn(previous.subject);
    for (const device of [previous, current]) await device.request('PUT', '/push-token', {body: {token: 'reused'}});
    await postJson('/auth/logout', {refreshToken: previous.refreshToken});
    expect((await exportAccount(current)).pushTokens).toMatchObject([{token: 'reused'}]);
  });

  test('tells a second device of the deletion, and a new sign-in starts empty', async () => {
    const device = await signIn();
    const offlineDevice = await signIn(device.subject);
    const {session, recording} = await uploadRecordedSession(device, 100);
    const {refreshToken} = offlineDevice;
    // The response to this refresh is lost, so the device keeps the previous token.
    await postJson('/auth/refresh', {refreshToken});

    expect((await device.request('DELETE', '/account')).status).toBe(204);

    const latePush = await offlineDevice.request('POST', '/sync', {body: {cursor: 0, changes: [session]}});
    expect(latePush).toMatchObject({status: 401, body: {code: 'unauthorized'}});
    for (const path of ['/auth/refresh', '/auth/logout', '/auth/refresh']) {
      expect(await postJson(path, {refreshToken})).toMatchObject({status: 401, body: {code: 'account_deleted'}});
    }
    const newDevice = await signIn(device.subject);
    expect(newDevice.account.hashedUserId).not.toBe(device.account.hashedUserId);
    expect(await pullAllRecords(newDevice)).toEqual([]);
    expect((await newDevice.request('GET', `/audio/${recording.id}`)).status).toBe(404);
    expect((await offlineDevice.request('GET', '/account/export')).status).toBe(401);
  });
}
