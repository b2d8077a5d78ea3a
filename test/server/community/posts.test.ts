import {randomUUID} from 'node:crypto';

import {sql} from 'kysely';

import {
  countStatuses,
  createTestComment,
  createTestPost,
  fetchAllIds,
  fetchAllItems,
  POST_INPUT,
} from '../support/communityFixtures';
import {createTestAccounts, createTestServer} from '../support/testServer';

let server, author, reader;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  await server.database.deleteFrom('accounts').execute();
  [author, reader] = await createTestAccounts(server, 2);
});
afterAll(() => server.close());

const sendConcurrently = (requestCount, sendRequest) => Promise.all(Array.from({length: requestCount}, sendRequest));

test('a post is created, edited and deleted with its comments', async () => {
  const post = await createTestPost(author, {title: '  Keep a diary\n'});
  expect(post).toMatchObject({
    ...POST_INPUT,
    authorHash: author.hashedUserId,
    status: 'visible',
    reactionCounts: {like: 0, empathise: 0, helpful: 0},
    commentCount: 0,
    editedAt: null,
  });
  const path = `/posts/${post.id}`;
  expect((await author.request('PATCH', path, {body: POST_INPUT})).body).toEqual(post);

  await author.request('PATCH', path, {body: {category: 'law'}});
  expect((await server.request('GET', path)).body).toEqual({...post, category: 'law', editedAt: expect.any(String)});

  await createTestComment(reader, post.id);
  expect((await author.request('DELETE', path)).status).toBe(204);
  expect((await server.request('GET', path)).status).toBe(404);
  expect(await server.database.selectFrom('comments').select('id').execute()).toEqual([]);
});

test.each([
  ['emoji', '👨‍👩‍👧‍👦 🔊 😴 every night 🇰🇷'],
  ['Korean', '윗집 층간소음이 너무 심해요'],
  ['decomposed Korean', '윗집 층간소음이 심해요'.normalize('NFD')],
  ['markup', `<script>alert("x")</script> &amp; {{a}} $1 '; drop table posts; --\\`],
  ['80 emoji', '😴'.repeat(80)],
])('%s round-trips unchanged', async (_name, text) => {
  const post = await createTestPost(author, {title: text, body: `${text}\n\n${text}`});
  await createTestComment(reader, post.id, text);

  expect(await fetchAllItems(server, '/posts')).toMatchObject([{title: text, body: `${text}\n\n${text}`}]);
  expect(await fetchAllItems(server, '/comments', {postId: post.id})).toMatchObject([{body: text}]);
});

test('invalid text gets a 400 that names the field, and is not counted', async () => {
  const {id: postId} = await createTestPost(reader);
  const invalidRequests = [
    ...['', '   ', 'a', 'a'.repeat(81), 'a\0b', 'ab\uD83D', '\u200B\u3164\u200B'].map(title => ['/posts', {title}]),
    ...[' '.repeat(20), 'too short', 'a'.repeat(5001)].map(body => ['/posts', {body}]),
    ['/posts', {category: 'gossip'}],
    ['/posts', {status: 'visible'}],
    ...['', '\n\n', '\0', '\u200B', '😴'.repeat(1001)].map(body => ['/comments', {body}]),
  ];
  for (const [path, fields] of invalidRequests) {
    const response = await author.request('POST', path, {
      body: {...(path === '/posts' ? POST_INPUT : {postId}), ...fields},
    });
    expect(response).toMatchObject({status: 400, body: {message: expect.stringContaining(Object.keys(fields)[0])}});
  }
  expect(await server.database.selectFrom('content_ledger').select('account_id').execute()).toEqual([
    {account_id: reader.id},
  ]);
});

test.each([
  ['an unknown ID', randomUUID(), 404],
  ['a malformed ID', '42', 400],
])('%s is refused on every route', async (_name, id, expectedStatus) => {
  const responses = await Promise.all([
    author.request('GET', `/posts/${id}`),
    author.request('PATCH', `/posts/${id}`, {body: POST_INPUT}),
    author.request('DELETE', `/posts/${id}`),
    author.request('GET', `/comments?postId=${id}`),
    author.request('POST', '/comments', {body: {postId: id, body: 'Hello'}}),
    author.request('DELETE', `/comments/${id}`),
    author.request('POST', '/reactions', {body: {postId: id, type: 'like'}}),
    author.request('DELETE', `/reactions?postId=${id}&type=like`),
    author.request('POST', '/reports', {body: {postId: id, reason: 'spam'}}),
  ]);
  expect(countStatuses(responses)).toEqual({[expectedStatus]: responses.length});
});

test.each(['not JSON', '[]', '[1,"x"]', `[1e30,"${randomUUID()}"]`])('a bad cursor gets a 400 (%#)', async json => {
  const response = await server.request('GET', `/posts?cursor=${Buffer.from(json).toString('base64url')}`);
  expect(response).toMatchObject({status: 400, body: {message: expect.stringContaining('cursor')}});
});

test('paging returns each post once, through equal times, a new post and a deleted cursor row', async () => {
  await sql`
    insert into posts (id, author_id, category, title, body, search_vector, created_at)
    select gen_random_uuid(), ${author.id}, (array['tips', 'law'])[1 + index % 2], 'Title', 'Body', '', now() - index / 25 * interval '1 hour'
    from generate_series(1, 70) as index
  `.execute(server.database);
  const rows = await server.database
    .selectFrom('posts')
    .select(['id', 'category'])
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .execute();
  expect(await fetchAllIds(server, '/posts', {category: 'law'})).toEqual(
    rows.filter(row => row.category === 'law').map(row => row.id),
  );

  const firstPage = (await server.request('GET', '/posts?category=&query=&cursor=')).body;
  await author.request('DELETE', `/posts/${firstPage.items.at(-1).id}`);
  await createTestPost(author);
  const secondPage = (await server.request('GET', `/posts?cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...secondPage.items]).toMatchObject(rows.slice(0, 40));
});

test('20 concurrent posts admit exactly 10, and only time restores the allowance', async () => {
  const sendPost = () => author.request('POST', '/posts', {body: POST_INPUT});
  const responses = await sendConcurrently(20, sendPost);
  expect(countStatuses(responses)).toEqual({201: 10, 429: 10});
  const [postId, ...otherPostIds] = await fetchAllIds(server, '/posts');
  expect(otherPostIds).toHaveLength(9);

  const setLedgerAge = age =>
    sql`update content_ledger set created_at = now() - ${age}::interval where content_id = ${postId}`.execute(
      server.database,
    );
  await author.request('DELETE', `/posts/${postId}`);
  await setLedgerAge('21 hours 30 minutes 1 second');
  const refusal = await sendPost();
  expect(refusal.body).toEqual({
    code: 'rate_limited',
    message: 'The limit is 10 posts in 24 hours. Try again in 2 h 30 min.',
  });
  expect(Math.ceil(refusal.headers['retry-after'] / 60)).toBe(150);
  await createTestComment(author, otherPostIds[0]);
  await createTestPost(reader);

  await setLedgerAge('24 hours 1 second');
  expect(countStatuses(await sendConcurrently(3, sendPost))).toEqual({201: 1, 429: 2});
});

test('110 concurrent comments admit exactly 100, which page oldest first', async () => {
  const {id: postId} = await createTestPost(author);
  const responses = await sendConcurrently(110, () =>
    reader.request('POST', '/comments', {body: {postId, body: 'Yes'}}),
  );
  expect(countStatuses(responses)).toEqual({201: 100, 429: 10});

  const comments = await fetchAllItems(server, '/comments', {postId});
  const creationTimes = comments.map(comment => comment.createdAt);
  expect(new Set(comments.map(comment => comment.id)).size).toBe(100);
  expect(creationTimes).toEqual([...creationTimes].sort());
  expect((await server.request('GET', `/posts/${postId}`)).body.commentCount).toBe(100);
});

test('a repeated Idempotency-Key creates nothing, even at the limit or after deletion', async () => {
  const headers = {'Idempotency-Key': randomUUID()};
  const sendPost = (account = author) => account.request('POST', '/posts', {body: POST_INPUT, headers});
  await sendConcurrently(9, () => createTestPost(author));
  const responses = await sendConcurrently(5, () => sendPost());
  const postId = responses[0].body.id;
  expect(responses).toMatchObject(Array(5).fill({status: 201, body: {id: postId}}));

  await sendConcurrently(5, () => author.request('POST', '/comments', {body: {postId, body: 'Once'}, headers}));
  expect((await sendPost()).body.commentCount).toBe(1);
  expect((await sendPost(reader)).body.authorHash).toBe(reader.hashedUserId);

  await author.request('DELETE', `/posts/${postId}`);
  expect((await sendPost()).status).toBe(404);
  expect(await fetchAllIds(server, '/posts')).toHaveLength(10);
});

test('a member has at most one reaction of each type', async () => {
  const {id: postId} = await createTestPost(author);
  await Promise.all(
    ['like', 'like', 'helpful', 'empathise'].map(type => reader.request('POST', '/reactions', {body: {postId, type}})),
  );
  await author.request('POST', '/reactions', {body: {postId, type: 'empathise'}});
  await sendConcurrently(3, () => reader.request('DELETE', `/reactions?postId=${postId}&type=empathise`));

  const reactionCounts = {like: 1, empathise: 1, helpful: 1};
  expect(await fetchAllItems(reader, '/posts')).toMatchObject([{reactionCounts, ownReactions: ['like', 'helpful']}]);
  expect(await fetchAllItems(server, '/posts')).toMatchObject([{reactionCounts, ownReactions: []}]);
});

test("blocking removes an author from only the blocker's feed, search and comments", async () => {
  const ownPost = await createTestPost(reader);
  await createTestPost(author);
  await createTestComment(author, ownPost.id);
  const countItems = async client => ({
    feed: (await fetchAllIds(client, '/posts')).length,
    search: (await fetchAllIds(client, '/posts', {query: 'diary'})).length,
    comments: (await fetchAllIds(client, '/comments', {postId: ownPost.id})).length,
  });
  const path = `/blocks/${author.hashedUserId}`;

  expect(countStatuses(await sendConcurrently(2, () => reader.request('PUT', path)))).toEqual({204: 2});
  expect(await fetchAllItems(reader, '/blocks')).toMatchObject([{authorHash: author.hashedUserId}]);
  expect(await countItems(reader)).toEqual({feed: 1, search: 1, comments: 0});
  expect(await countItems(author)).toEqual({feed: 2, search: 2, comments: 1});
  expect((await author.request('PUT', path)).status).toBe(400);
  expect((await author.request('PUT', `/blocks/${'0'.repeat(64)}`)).status).toBe(404);

  await reader.request('DELETE', path);
  expect(await countItems(reader)).toEqual({feed: 2, search: 2, comments: 1});
});
