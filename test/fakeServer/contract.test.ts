import {randomUUID} from 'node:crypto';

import {createHttpClient} from '../server/support/httpClient';
import {createTestServer} from '../server/support/testServer';
import {createFakeServer} from '.';
import {defineAccountContract} from './contract/accountContract';
import {AUDIO_QUOTA_BYTES, defineAudioContract} from './contract/audioContract';
import {defineAuthContract} from './contract/authContract';
import {defineCommunityContract} from './contract/communityContract';
import {defineMapContract} from './contract/mapContract';
import {defineSyncContract} from './contract/syncContract';

const SERVER_FACTORIES = {
  'real server': () => createTestServer({config: {AUDIO_QUOTA_BYTES: String(AUDIO_QUOTA_BYTES)}}),
  async 'fake server'() {
    const fakeServer = createFakeServer({audioQuotaBytes: AUDIO_QUOTA_BYTES});
    return {url: await fakeServer.listen(), close: fakeServer.close};
  },
};

describe.each(Object.entries(SERVER_FACTORIES))('%s', (_name, startServer) => {
  let server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.close());

  const postJson = (path, body?) => createHttpClient(server.url)('POST', path, {body});
  const createClient = accessToken => ({request: createHttpClient(server.url, accessToken)});
  async function signIn(subject = randomUUID()) {
    const {body} = await postJson('/auth/google', {identityToken: subject});
    return {...body, subject, ...createClient(body.accessToken)};
  }

  describe('auth', () => defineAuthContract({signIn, postJson, createClient}));
  describe('sync', () => defineSyncContract({signIn}));
  describe('audio', () => defineAudioContract({signIn}));
  describe('account', () => defineAccountContract({signIn, postJson}));
  describe('map', () => defineMapContract({signIn, createClient}));
  describe('community', () => defineCommunityContract({signIn, createClient}));
});
