import {randomUUID} from 'node:crypto';

import {z} from 'zod';

import {errorResponseSchema} from '../../../core/contracts/errors';
import {syncChangeSchema} from '../../../core/contracts/sync';
import {createMapPointInput} from '../map/mapFixtures';
import {POST_INPUT} from '../support/communityFixtures';
import {fetchBody} from '../support/httpClient';
import {deriveVariants} from '../support/invalidValues';
import {
  createDiaryChange,
  createRecording,
  createSessionChange,
  pullAllRecords,
  uploadRecordedSession,
} from '../support/syncFixtures';
import {createTestAccount, createTestServer} from '../support/testServer';

const MAP_POINT = createMapPointInput('41744:111826', 50);
const MALFORMED_BODIES = [
  ['application/json', '{"cursor":'],
  ['application/json', '{"__proto__":{"role":"moderator"}}'],
  ['application/json', '['.repeat(20_000)],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00])],
  ['text/plain', 'text'],
];

let server;
const counts = {routeCount: 0, invalidRequestCount: 0, edgeCaseRequestCount: 0};
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => {
  process.stdout.write(`Invalid values: ${JSON.stringify(counts)}\n`);
  return server.close();
});

const createModerator = () => createTestAccount(server, {role: 'moderator'});

async function createResourceId(account, path, postId) {
  if (path.startsWith('/audio/')) return (await uploadRecordedSession(account, 10)).recording.id;
  if (path.startsWith('/posts/')) return (await fetchBody(account, 'POST', '/posts', POST_INPUT)).id;
  return (await fetchBody(account, 'POST', '/comments', {postId, body: 'A comment'})).id;
}

/** Valid values by field name. They refer to existing records, so that an accepted variant reaches the queries. */
async function createExamples(account, path) {
  const author = await createTestAccount(server);
  const postId = (await fetchBody(author, 'POST', '/posts', POST_INPUT)).id;
  return {
    ...POST_INPUT,
    ...MAP_POINT,
    nonce: 'replaced-in-each-request',
    id: await createResourceId(account, path, postId),
    postId,
    authorHash: author.hashedUserId,
    identityToken: 'subject',
    refreshToken: account.refreshToken,
    token: 'push-token',
    cursor: 0,
    changes: [createSessionChange()],
    sender: {id: randomUUID(), sequenceNumber: Number.MAX_SAFE_INTEGER},
    bbox: '126.9,37.5,127,37.6',
  };
}

/** Returns an object schema for each of `path`, `query`, `header` and `body` that the operation has. */
function getInputSchemas({parameters = [], requestBody}) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const schemas = bodySchema ? {body: bodySchema} : {};
  for (const {in: location, name, schema, required} of parameters) {
    schemas[location] ??= {type: 'object', properties: {}, required: [], additionalProperties: location !== 'query'};
    schemas[location].properties[name] = schema;
    if (required) schemas[location].required.push(name);
  }
  return schemas;
}

const formatPath = (pathTemplate, {path, query = {}}) =>
  pathTemplate.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(path[name].toWellFormed())) +
  `?${new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined))}`;

/** An empty path segment selects another route, and a header cannot hold every string. */
const isSendable = (location, values) =>
  Object.values(values ?? {}).every(value => ({path: !!value, header: /^[ -~]*$/.test(value)})[location] ?? true);

function findResponseFault({field, isInvalid}, {status, body}) {
  counts[isInvalid ? 'invalidRequestCount' : 'edgeCaseRequestCount'] += 1;
  const message = body?.results?.[0]?.message ?? body?.message;
  const isRefusal = status === 400 || (status === 200 && message !== undefined);
  if (status >= 500 || (status >= 400 && !errorResponseSchema.safeParse(body).success)) return `status ${status}`;
  return isInvalid && !(isRefusal && message.includes(field)) ? `${status} does not name the field: ${message}` : null;
}

async function listOperationFaults(method, pathTemplate, operation) {
  let account = await createModerator();
  const examples = await createExamples(account, pathTemplate);
  const schemas = getInputSchemas(operation);
  const validInput = operation.requestBody ? {body: Buffer.alloc(10)} : {};
  for (const [location, {properties, required = Object.keys(properties)}] of Object.entries(schemas)) {
    const names = Object.keys(properties).filter(name => required.includes(name) || properties[name].type === 'object');
    validInput[location] = Object.fromEntries(names.map(name => [name, examples[name] ?? properties[name].enum?.[0]]));
  }
  async function sendInput(input) {
    const needsNonce = input.body?.nonce === examples.nonce;
    const body = needsNonce ? {...input.body, ...(await fetchBody(server, 'POST', '/auth/nonce'))} : input.body;
    const response = await account.request(method, formatPath(pathTemplate, input), {headers: input.header, body});
    // A daily limit or a duplicate report would keep the following variants from reaching the queries.
    if (response.status === 201) account = await createModerator();
    return response;
  }

  const faults = [];
  for (const [location, schema] of Object.entries(schemas)) {
    for (const variant of deriveVariants(schema, validInput[location], location !== 'body')) {
      if (!isSendable(location, variant.value)) continue;
      const response = await sendInput({...validInput, [location]: variant.value});
      const fault = findResponseFault(variant, response);
      if (fault) faults.push(`${location}.${variant.field}: ${fault} ${JSON.stringify(variant.value).slice(0, 200)}`);
    }
  }
  for (const [contentType, body] of method === 'GET' ? [] : MALFORMED_BODIES) {
    const {status} = await sendInput({...validInput, header: {'content-type': contentType}, body: Buffer.from(body)});
    counts.invalidRequestCount += 1;
    if (status !== 400 && status !== 415) faults.push(`status ${status} for a malformed ${contentType} body`);
  }
  const {status, body} = await sendInput(validInput);
  if (status >= 300) faults.push(`createExamples gives no valid request: ${status} ${body.message}`);
  return faults.map(fault => `${method} ${pathTemplate} ${fault}`);
}

test('every route refuses schema-derived invalid values by field name, and no edge case gives a 500', async () => {
  const faults = [];
  for (const [path, operations] of Object.entries((await server.request('GET', '/openapi.json')).body.paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      counts.routeCount += 1;
      faults.push(...(await listOperationFaults(method.toUpperCase(), path, operation)));
    }
  }
  expect(faults).toEqual([]);
  expect(counts.routeCount).toBeGreaterThanOrEqual(36);
});

test('sync rejects schema-derived invalid values in the content of each entity type', async () => {
  const account = await createTestAccount(server);
  const [sessionSchema, diaryEntrySchema] = z.toJSONSchema(syncChangeSchema, {io: 'input'}).oneOf;
  const faults = [];
  let cursor = 0;
  for (const [schema, example] of [
    [sessionSchema, createSessionChange({recording: createRecording(10).recording})],
    [diaryEntrySchema, createDiaryChange(randomUUID())],
  ]) {
    for (const variant of deriveVariants(schema, example)) {
      const change = variant.value?.id === example.id ? {...variant.value, id: randomUUID()} : variant.value;
      const response = await account.request('POST', '/sync', {body: {cursor, changes: [change]}});
      cursor = response.body.cursor ?? cursor;
      const fault = findResponseFault(variant, response);
      if (fault) faults.push(`${example.entityType}.${variant.field}: ${fault}`);
    }
  }
  expect(faults).toEqual([]);
  // Every accepted edge case must also be readable again.
  expect((await pullAllRecords(account)).length).toBeGreaterThan(20);
});
