import {createNativeAppleSignIn} from '../../../../App/Services/Native/NativeAppleSignIn';

const SETTINGS = {appleServicesId: 'app.noisedocket.android', appleRedirectUri: 'https://example.com/apple'};

function createFixture(platform, settings = SETTINGS) {
  const request = jest.fn();
  const configure = jest.fn();
  const library = {
    appleAuth: {performRequest: request, Operation: {LOGIN: 1}, Error: {CANCELED: '1001'}},
    appleAuthAndroid:
      platform === 'ios'
        ? {}
        : {configure, signIn: request, Scope: {NAME: 'NAME'}, Error: {SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR'}},
  };
  return {request, configure, ...createNativeAppleSignIn(library, settings, platform)};
}

describe.each([
  ['ios', {identityToken: 'token', authorizationCode: 'code'}, Object.assign(new Error('cancelled'), {code: '1001'})],
  [
    'android',
    {id_token: 'token', code: 'code'},
    Object.assign(new Error('E_SIGNIN_CANCELLED_ERROR'), {code: 'EUNSPECIFIED'}),
  ],
])('on %s', (platform, response, cancellationError) => {
  test('passes the raw nonce and returns the token with its authorization code', async () => {
    const {request, configure, signInWithApple} = createFixture(platform);
    request.mockResolvedValue(response);
    expect(await signInWithApple('raw-nonce')).toEqual({identityToken: 'token', authorizationCode: 'code'});
    expect(platform === 'ios' ? request : configure).toHaveBeenCalledWith(
      expect.objectContaining({nonce: 'raw-nonce'}),
    );
  });

  test('resolves to null only on cancellation', async () => {
    const {request, signInWithApple} = createFixture(platform);
    request
      .mockRejectedValueOnce(cancellationError)
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValueOnce({});
    expect(await signInWithApple('nonce')).toBeNull();
    await expect(signInWithApple('nonce')).rejects.toThrow('offline');
    await expect(signInWithApple('nonce')).rejects.toThrow('no identity token');
  });
});

test('names the missing settings on Android', async () => {
  const {signInWithApple} = createFixture('android', {...SETTINGS, appleServicesId: ''});
  await expect(signInWithApple('nonce')).rejects.toThrow('APPLE_SERVICES_ID');
});
