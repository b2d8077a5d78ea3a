import {once} from 'node:events';
import {request as createHttpRequest} from 'node:http';

import {AUDIO_PART_BYTE_LENGTH} from '../../../core/contracts/audio';
import {MAX_SYNC_BODY_BYTE_LENGTH} from '../../../core/contracts/sync';
import {buildServer} from '../../../server/buildServer';
import {createHttpClient} from '../support/httpClient';
import {
  createRecording,
  createSessionChange,
  postSync,
  putAudioPart,
  uploadRecordedSession,
} from '../support/syncFixtures';
import {createTestAccount, createTestServer} from '../support/testServer';

let server, account;
beforeAll(async () => {
  server = await createTestServer({config: {LOG_LEVEL: 'silent'}});
  account = await createTestAccount(server);
});
afterAll(() => server.close());

/** Sends the headers and leaves the body to the caller. */
function startRequest(method, path, contentType, contentLength) {
  const headers = {
    authorization: `Bearer ${account.accessToken}`,
    'content-type': contentType,
    'content-length': contentLength,
    expect: '100-continue',
  };
  return createHttpRequest(server.url + path, {method, headers}).on('error', () => {});
}

test('stores nothing of an audio part whose request is cut', async () => {
  const {recording, audio} = createRecording(1000);
  await postSync(account, [createSessionChange({recording})]);
  const request = startRequest('PUT', `/audio/${recording.id}`, 'application/octet-stream', audio.length);
  await once(request, 'continue');
  await new Promise(resolve => request.write(Buffer.alloc(500), resolve));
  request.destroy();

  expect((await putAudioPart(account, recording.id, audio, 0)).status).toBe(200);
  expect((await account.request('GET', `/audio/${recording.id}`)).body).toEqual(audio);
});

test.each([
  ['POST', '/sync', 'application/json', MAX_SYNC_BODY_BYTE_LENGTH],
  ['PUT', '/audio/00000000-0000-4000-8000-000000000000', 'application/octet-stream', AUDIO_PART_BYTE_LENGTH],
])('refuses an oversized %s %s before reading its body', async (method, path, contentType, byteLimit) => {
  const request = startRequest(method, path, contentType, byteLimit + 1);
  const [response] = await once(request, 'response');
  const {message} = JSON.parse((await response.toArray()).join(''));
  request.destroy();
  expect([response.statusCode, message]).toEqual([413, `body: must not exceed ${byteLimit} bytes`]);
});

test.each(['gzip', 'identity'])('never reports a truncated %s download as complete', async encoding => {
  const {recording} = await uploadRecordedSession(account, AUDIO_PART_BYTE_LENGTH + 1);
  let remainingQueryCount = Infinity;
  const database = server.database.withPlugin({
    transformQuery: ({node}) => node,
    async transformResult({result}) {
      if (remainingQueryCount-- <= 0) throw new Error('Connection terminated unexpectedly');
      return result;
    },
  });
  const failingApp = await buildServer({...server.app.context, database});
  const sendRequest = createHttpClient(await failingApp.listen({host: '127.0.0.1', port: 0}), account.accessToken);
  try {
    for (const path of [`/audio/${recording.id}`, '/account/export']) {
      let response;
      for (let queryIndex = 0; response?.status !== 200; queryIndex++) {
        remainingQueryCount = queryIndex;
        response = await sendRequest('GET', path, {headers: {'accept-encoding': encoding}}).catch(error => {
          expect(error.cause.code).toMatch(/^(UND_ERR_SOCKET|ECONNRESET)$/);
        });
        if (response && response.status !== 200)
          expect(response).toMatchObject({status: 503, body: {code: 'unavailable'}});
      }
      expect(JSON.stringify(response.body)).toBe(JSON.stringify((await account.request('GET', path)).body));
    }
  } finally {
    await failingApp.close();
  }
});
