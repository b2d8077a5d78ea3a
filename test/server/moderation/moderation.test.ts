import {randomUUID} from 'node:crypto';

import {createRandom} from '../../../dev/sound/random';
import {
  countStatuses,
  createTestComment,
  createTestPost,
  createTestReports,
  fetchAllIds,
  fetchAllItems,
  findPostsWithCounterMismatch,
} from '../support/communityFixtures';
import {createTestAccount, createTestAccounts, createTestServer} from '../support/testServer';

let server, author, moderator, members;
beforeAll(async () => {
  server = await createTestServer();
  members = await createTestAccounts(server, 10);
  moderator = await createTestAccount(server, {role: 'moderator'});
});
beforeEach(async () => {
  await server.database.deleteFrom('posts').execute();
  author = await createTestAccount(server);
});
afterEach(async () => expect(await findPostsWithCounterMismatch(server)).toEqual([]));
afterAll(() => server.close());

const sendReport = (reporter, target) => reporter.request('POST', '/reports', {body: {reason: 'spam', ...target}});
const sendDecision = (targetId, action) => moderator.request('POST', `/moderation/${targetId}/${action}`);
const fetchTargetIds = async list =>
  (await fetchAllItems(moderator, `/moderation/${list}`)).map(item => (item.comment ?? item.post).id);

describe.each(['post', 'comment'])('a reported %s', kind => {
  async function createTarget() {
    const {id: postId} = await createTestPost(author);
    const commentId = kind === 'comment' ? (await createTestComment(author, postId)).id : undefined;
    const targetId = commentId ?? postId;
    const fetchListedStatus = async client => {
      const items = await (commentId ? fetchAllItems(client, '/comments', {postId}) : fetchAllItems(client, '/posts'));
      return items.find(item => item.id === targetId)?.status;
    };
    return {target: {postId, commentId}, targetId, fetchListedStatus};
  }

  test('is queued by the first report and hidden by the fifth', async () => {
    const {target, targetId, fetchListedStatus} = await createTarget();
    expect((await sendReport(author, target)).status).toBe(403);
    await sendReport(members[0], {...target, reason: 'personal_info', text: ' Names a neighbour '});
    await createTestReports(members.slice(1, 4), target);
    expect(await sendReport(members[0], target)).toMatchObject({status: 409, body: {code: 'duplicate_report'}});
    expect(await fetchListedStatus(server)).toBe('visible');
    expect(await fetchTargetIds('queue')).toEqual([targetId]);

    await sendReport(members[4], target);

    expect(await Promise.all([server, members[9], author].map(fetchListedStatus))).toEqual([
      undefined,
      undefined,
      'hidden',
    ]);
    const [item] = await fetchAllItems(moderator, '/moderation/queue');
    expect(item[kind]).toMatchObject({id: targetId, status: 'hidden'});
    expect(item.reports).toMatchObject([
      {reason: 'personal_info', text: 'Names a neighbour', state: 'open'},
      ...Array(4).fill({reason: 'spam', text: null}),
    ]);
  });

  test('is hidden at exactly five simultaneous reports', async () => {
    for (const [earlierCount, simultaneousCount] of [[0, 4], [0, 5], [0, 10], ...Array(7).fill([3, 2])]) {
      const {target, fetchListedStatus} = await createTarget();
      const totalCount = earlierCount + simultaneousCount;
      await createTestReports(members.slice(0, earlierCount), target);
      const responses = await Promise.all(
        members.slice(earlierCount, totalCount).map(member => sendReport(member, target)),
      );

      expect(earlierCount + countStatuses(responses)[201]).toBe(Math.min(5, totalCount));
      expect(await fetchListedStatus(author)).toBe(totalCount >= 5 ? 'hidden' : 'visible');
    }
  });

  test.each([
    [1, ['hide'], 'hidden', 'actioned'],
    [5, ['hide', 'hide'], 'hidden', 'actioned'],
    [1, ['dismiss'], 'visible', 'dismissed'],
    [5, ['dismiss'], 'visible', 'dismissed'],
    [5, ['restore', 'restore'], 'visible', 'dismissed'],
    [5, ['hide', 'dismiss'], 'hidden', 'actioned'],
    [5, ['hide', 'restore'], 'visible', 'actioned'],
  ])(
    'with %i reports, after %j, is %s with %s reports',
    async (reportCount, actions, expectedStatus, expectedState) => {
      const {target, targetId, fetchListedStatus} = await createTarget();
      await createTestReports(members.slice(0, reportCount), target);
      for (const action of actions) expect((await sendDecision(targetId, action)).status).toBe(204);

      expect(await fetchListedStatus(author)).toBe(expectedStatus);
      expect(await server.database.selectFrom('content_reports').select('state').distinct().execute()).toEqual([
        {state: expectedState},
      ]);
      expect(await fetchTargetIds('queue')).toEqual([]);
      expect(await fetchTargetIds('hidden')).toEqual(expectedStatus === 'hidden' ? [targetId] : []);
    },
  );

  test('needs five new reporters once restored', async () => {
    const {target, targetId, fetchListedStatus} = await createTarget();
    await createTestReports(members.slice(0, 5), target);
    await sendDecision(targetId, 'restore');

    expect((await sendReport(members[0], target)).status).toBe(409);
    await createTestReports(members.slice(5, 9), target);
    expect(await fetchListedStatus(author)).toBe('visible');
    await sendReport(members[9], target);
    expect(await fetchListedStatus(author)).toBe('hidden');

    await author.request('DELETE', `/${kind}s/${targetId}`);
    expect(await fetchTargetIds('queue')).toEqual([]);
    expect((await sendDecision(targetId, 'restore')).status).toBe(404);
  });
});

test('an edit neither unhides a post nor makes it searchable', async () => {
  const {id: postId} = await createTestPost(author);
  await createTestReports(members.slice(0, 5), {postId});

  expect((await author.request('PATCH', `/posts/${postId}`, {body: {title: 'Apology'}})).body.status).toBe('hidden');
  expect(await fetchAllIds(server, '/posts', {query: 'apology'})).toEqual([]);
});

test('a comment can be reported only under its own post', async () => {
  const [post, otherPost] = [await createTestPost(author), await createTestPost(author)];
  const comment = await createTestComment(author, post.id);

  expect((await sendReport(members[0], {postId: otherPost.id, commentId: comment.id})).status).toBe(404);
  expect((await sendReport(members[0], {postId: post.id, commentId: randomUUID()})).status).toBe(404);
});

test('the queue pages from the longest waiting, and the hidden list from the latest', async () => {
  const {id: postId} = await createTestPost(author);
  const commentIds = [];
  for (let index = 0; index < 23; index++) {
    commentIds.push((await createTestComment(author, postId)).id);
    await sendReport(members[0], {postId, commentId: commentIds[index]});
  }
  await sendReport(members[1], {postId, commentId: commentIds[0]});
  await sendReport(members[0], {postId});
  const targetIds = [...commentIds, postId];
  expect(await fetchTargetIds('queue')).toEqual(targetIds);

  for (const targetId of targetIds) await sendDecision(targetId, 'hide');
  expect(await fetchTargetIds('hidden')).toEqual(targetIds.reverse());
});

test('an auto-hide is lifted when its last reporter deletes their account', async () => {
  const {id: postId} = await createTestPost(author);
  const reporters = await createTestAccounts(server, 5);
  await createTestReports(reporters, {postId});

  await reporters[0].request('DELETE', '/account');
  expect(await fetchAllItems(moderator, '/moderation/queue')).toMatchObject([{post: {status: 'hidden'}}]);
  await Promise.all(reporters.slice(1).map(reporter => reporter.request('DELETE', '/account')));
  expect(await fetchAllIds(server, '/posts')).toEqual([postId]);
});

test("the export holds the member's own forum records and no one else's", async () => {
  const [member] = members;
  const [ownPost, {id: postId}] = [await createTestPost(member), await createTestPost(author)];
  const comment = await createTestComment(member, postId);
  const contentReports = await createTestReports([member], {postId});
  await createTestReports([author], {postId: ownPost.id});
  await createTestComment(author, postId);
  await member.request('POST', '/reactions', {body: {postId, type: 'like'}});
  await member.request('PUT', `/blocks/${author.hashedUserId}`);

  expect((await member.request('GET', '/account/export')).body).toMatchObject({
    posts: [ownPost],
    comments: [comment],
    reactions: [{postId, type: 'like'}],
    contentReports,
    blockedAuthors: [{authorHash: author.hashedUserId}],
  });
});

test('counters equal row counts after concurrent writes, decisions and account deletions', async () => {
  const members = await createTestAccounts(server, 10);
  const getRandom = createRandom(6);
  const pickItem = items => items[Math.floor(getRandom() * items.length)];
  const posts = await Promise.all([author, author, members[0], members[1]].map(account => createTestPost(account)));
  const comments = await Promise.all(posts.map(post => createTestComment(members[2], post.id)));
  const pickReaction = () => ({postId: pickItem(posts).id, type: pickItem(['like', 'empathise', 'helpful'])});
  const operations = [
    member => member.request('POST', '/reactions', {body: pickReaction()}),
    member => member.request('POST', '/reactions', {body: pickReaction()}),
    member => member.request('DELETE', `/reactions?${new URLSearchParams(pickReaction())}`),
    async member => {
      const response = await member.request('POST', '/comments', {body: {postId: pickItem(posts).id, body: 'Yes'}});
      if (response.status === 201) comments.push(response.body);
      return response;
    },
    member =>
      member.request(
        'DELETE',
        `/comments/${(comments.find(({authorHash}) => authorHash === member.hashedUserId) ?? comments[0]).id}`,
      ),
    (member, {id: commentId, postId} = pickItem(comments)) => sendReport(member, {postId, commentId}),
    member => member.request('PUT', `/blocks/${pickItem(members).hashedUserId}`),
    () => sendDecision(pickItem(comments).id, pickItem(['hide', 'restore', 'dismiss'])),
  ];

  const responses = [];
  const deletions = [];
  await Promise.all(
    members.map(async (member, memberIndex) => {
      for (let stepIndex = 0; stepIndex < 30; stepIndex++) {
        if (memberIndex < 5 && stepIndex === 22) deletions.push(member.request('DELETE', '/account'));
        responses.push(await pickItem(operations)(member));
      }
    }),
  );

  expect(countStatuses(await Promise.all(deletions))).toEqual({204: 5});
  expect(responses.filter(response => response.status >= 500)).toEqual([]);
  const remainingPosts = await fetchAllItems(server, '/posts');
  expect(remainingPosts.map(post => post.authorHash)).toEqual([author.hashedUserId, author.hashedUserId]);
  expect(remainingPosts.flatMap(post => Object.values(post.reactionCounts)).some(Boolean)).toBe(true);
});
