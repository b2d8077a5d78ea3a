import {authResponseSchema} from '../../../core/contracts/auth';

const UNAUTHORIZED = {status: 401, body: {code: 'unauthorized'}};

export function defineAuthContract({signIn, postJson, createClient}) {
  const refreshTokens = ({refreshToken}) => postJson('/auth/refresh', {refreshToken});

  test('maps a provider and subject to one member account', async () => {
    const first = await signIn();
    expect(authResponseSchema.parse(first).account).toMatchObject({provider: 'google', role: 'member'});
    expect((await signIn(first.subject)).account).toEqual(first.account);

    const {nonce} = (await postJson('/auth/nonce')).body;
    const {account} = (await postJson('/auth/apple', {identityToken: first.subject, nonce})).body;
    expect(account.provider).toBe('apple');
    expect(account.hashedUserId).not.toBe(first.account.hashedUserId);
  });

  test('accepts a nonce once', async () => {
    const {nonce} = (await postJson('/auth/nonce')).body;
    const responses = await Promise.all([1, 2, 3].map(() => postJson('/auth/apple', {identityToken: 'a', nonce})));
    expect(responses.map(({status}) => status).sort()).toEqual([200, 401, 401]);
  });

  test('refuses a missing or invalid access token', async () => {
    const {refreshToken} = await signIn();
    for (const accessToken of [undefined, 'invalid', refreshToken]) {
      expect(await createClient(accessToken).request('GET', '/account/export')).toMatchObject(UNAUTHORIZED);
    }
  });

  test('gives concurrent and retried refreshes the same successor', async () => {
    const device = await signIn();
    const responses = await Promise.all(Array.from({length: 8}, () => refreshTokens(device)));
    const successors = new Set(responses.map(({body}) => body.refreshToken));
    expect(successors.size).toBe(1);
    expect(successors).not.toContain(device.refreshToken);
    expect(responses[0].body.account).toEqual(device.account);
    expect((await createClient(responses[7].body.accessToken).request('GET', '/account/export')).status).toBe(200);
  });

  test("revokes only that device's family when a token is reused after its successor", async () => {
    const device = await signIn();
    const otherDevice = await signIn(device.subject);
    const second = (await refreshTokens(device)).body;
    const third = (await refreshTokens(second)).body;
    expect(await refreshTokens(device)).toMatchObject(UNAUTHORIZED);
    expect(await refreshTokens(third)).toMatchObject(UNAUTHORIZED);
    expect((await refreshTokens(otherDevice)).status).toBe(200);
  });

  test('revokes the family on logout, idempotently', async () => {
    const {refreshToken} = await signIn();
    const successor = (await refreshTokens({refreshToken})).body;
    expect((await postJson('/auth/logout', {refreshToken})).status).toBe(204);
    expect((await postJson('/auth/logout', {refreshToken})).status).toBe(204);
    expect(await refreshTokens(successor)).toMatchObject(UNAUTHORIZED);
  });
}
