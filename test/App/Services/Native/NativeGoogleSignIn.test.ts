import {createNativeGoogleSignIn} from '../../../../App/Services/Native/NativeGoogleSignIn';

function createFixture(response, platform = 'android') {
  const library = {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(async () => response),
    signOut: jest.fn(),
  };
  return {library, ...createNativeGoogleSignIn(library, {googleWebClientId: 'web', googleIosClientId: ''}, platform)};
}

test('returns the identity token, null on cancellation, and rejects without a token', async () => {
  expect(await createFixture({type: 'success', data: {idToken: 'token'}}).signInWithGoogle()).toEqual({
    identityToken: 'token',
  });
  expect(await createFixture({type: 'cancelled', data: null}).signInWithGoogle()).toBeNull();
  await expect(createFixture({type: 'success', data: {idToken: null}}).signInWithGoogle()).rejects.toThrow(
    'no identity token',
  );
});

test('configures the library before a sign-out in a new process', async () => {
  const {library, signOut} = createFixture();
  await signOut();
  expect(library.configure.mock.invocationCallOrder[0]).toBeLessThan(library.signOut.mock.invocationCallOrder[0]);
});

test('never calls the iOS SDK without its client ID', async () => {
  const {library, signInWithGoogle, signOut} = createFixture(undefined, 'ios');
  await expect(signInWithGoogle()).rejects.toThrow('GOOGLE_IOS_CLIENT_ID');
  await signOut();
  for (const method of Object.values(library)) expect(method).not.toHaveBeenCalled();
});
