import {createTestAccount, createTestServer} from './support/testServer';

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

test('answers the health check and authenticated requests', async () => {
  expect(await server.request('GET', '/health')).toMatchObject({status: 200, body: {status: 'ok'}});
  expect((await server.request('GET', '/openapi.json')).status).toBe(200);
  const account = await createTestAccount(server);
  expect((await account.request('PUT', '/push-token', {body: {token: 1}})).body).toMatchObject({code: 'invalid_input'});
  expect((await account.request('DELETE', '/account')).status).toBe(204);
});
