import {once} from 'node:events';
import {createServer} from 'node:http';

import {getBackendErrorMessage} from '../../../../App/Helpers/BackendErrorMessage';
import {computeBackoffMs} from '../../../../App/Helpers/Backoff';
import {createHttpTransport} from '../../../../App/Services/Backend/HttpTransport';

const JSON_HEADERS = {'content-type': 'application/json'};
const GET_REQUEST = {method: 'GET', path: '/resource'} as const;
let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpTransport(`http://127.0.0.1:${server.address().port}`);
}

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

test('sends only the bytes of a view, and omits empty query values', async () => {
  const sendRequest = await startServer(async (request, response) => {
    const bytes = [...Buffer.concat(await request.toArray())];
    response.writeHead(200, JSON_HEADERS).end(JSON.stringify({url: request.url, bytes}));
  });
  const body = new Uint8Array([1, 2, 3, 4]).subarray(1, 3);
  const query = {text: '소음&', cursor: null, category: undefined};
  expect(await sendRequest({method: 'PUT', path: '/resource', query, body})).toEqual({
    url: `/resource?text=${encodeURIComponent(query.text)}`,
    bytes: [2, 3],
  });
});

test('a 429 says when to retry, also for a binary request, and delays the backoff until then', async () => {
  const sendRequest = await startServer((_, response) =>
    response.writeHead(429, {...JSON_HEADERS, 'retry-after': '5400'}).end('{"code":"rate_limited","message":""}'),
  );
  const error = await sendRequest({...GET_REQUEST, responseType: 'bytes'}).catch(reason => reason);
  expect(getBackendErrorMessage(error)).toBe('You have reached the limit for now. Try again in 1 h 30 min.');
  expect(computeBackoffMs(0, error)).toBeGreaterThan(5_000_000);
});

test.each([200, 401, 403, 502])('an HTML page with status %i is neither a success nor a rejection', async status => {
  const sendRequest = await startServer((_, response) => response.writeHead(status).end('<h1>Hotel Wi-Fi</h1>'));
  await expect(sendRequest(GET_REQUEST)).rejects.toMatchObject({kind: 'unavailable'});
  await expect(sendRequest({...GET_REQUEST, responseType: 'bytes'})).rejects.toMatchObject({kind: 'unavailable'});
});

test.each([
  ['json', 'application/json'],
  ['bytes', 'application/octet-stream'],
])('a %s response that is cut after its status line fails', async (responseType, contentType) => {
  const sendRequest = await startServer((_, response) => {
    response.writeHead(200, {'content-type': contentType, 'content-length': 100}).write('{}', () => response.destroy());
  });
  await expect(sendRequest({...GET_REQUEST, responseType})).rejects.toMatchObject({kind: 'unreachable'});
});

test('a response that is still arriving after 15 s times out', async () => {
  const sendRequest = await startServer(() => undefined);
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const onRejection = jest.fn();
  const settlement = sendRequest(GET_REQUEST).catch(onRejection);
  const [, response] = await once(server, 'request');

  jest.advanceTimersByTime(14_999);
  await new Promise(resolve => response.writeHead(200, JSON_HEADERS).write('{', () => setImmediate(resolve)));
  expect(onRejection).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  await settlement;
  expect(onRejection).toHaveBeenCalledWith(expect.objectContaining({kind: 'timeout'}));
});
