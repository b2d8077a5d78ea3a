import {commentSchema, contentReportSchema, postSchema} from '../../../core/contracts/community';
import {
  createTestComment,
  createTestPost,
  createTestReports,
  fetchAllIds,
  POST_INPUT,
} from '../../server/support/communityFixtures';
import {fetchBody} from '../../server/support/httpClient';

export function defineCommunityContract({signIn, createClient}) {
  let author, member, guest, post;
  beforeEach(async () => {
    [author, member, guest] = [await signIn(), await signIn(), createClient()];
    post = await createTestPost(author);
  });

  test('lists the newest post first, until its author deletes it', async () => {
    const newerPost = await createTestPost(member);
    expect(postSchema.strict().parse(post)).toMatchObject({...POST_INPUT, authorHash: author.account.hashedUserId});
    expect((await fetchBody(guest, 'GET', '/posts')).items.slice(0, 2)).toEqual([newerPost, post]);
    expect((await guest.request('POST', '/posts', {body: POST_INPUT})).status).toBe(401);
    expect((await author.request('POST', '/posts', {body: {...POST_INPUT, title: 'a\0b'}})).status).toBe(400);

    expect((await member.request('DELETE', `/posts/${post.id}`)).status).toBe(403);
    expect((await author.request('DELETE', `/posts/${post.id}`)).status).toBe(204);
    expect((await member.request('POST', '/reactions', {body: {postId: post.id, type: 'like'}})).status).toBe(404);
    expect(await fetchAllIds(guest, '/posts')).not.toContain(post.id);
  });

  test.each(['/posts', '/comments'])('POST %s creates one resource per member and Idempotency-Key', async path => {
    const body = path === '/posts' ? POST_INPUT : {postId: post.id, body: 'Same here'};
    const createResource = async (client, key) =>
      (await client.request('POST', path, {body, headers: {'idempotency-key': key}})).body;
    const resource = await createResource(member, 'first');
    expect(await createResource(member, 'first')).toEqual(resource);
    const otherResources = [await createResource(member, 'second'), await createResource(author, 'first')];
    expect(new Set([resource, ...otherResources].map(({id}) => id)).size).toBe(3);
  });

  test('pages comments by 20, oldest first', async () => {
    const comments = [];
    for (let index = 0; index < 21; index++) comments.push(await createTestComment(member, post.id));
    const {items, nextCursor} = await fetchBody(guest, 'GET', `/comments?postId=${post.id}`);
    expect(commentSchema.strict().array().parse(items)).toEqual(comments.slice(0, 20));
    const lastPage = await fetchBody(guest, 'GET', `/comments?postId=${post.id}&cursor=${nextCursor}`);
    expect(lastPage).toEqual({items: comments.slice(20), nextCursor: null});
    expect((await fetchBody(guest, 'GET', `/posts/${post.id}`)).commentCount).toBe(21);
  });

  test('adds and removes a reaction idempotently, and returns the post', async () => {
    const addLike = client => fetchBody(client, 'POST', '/reactions', {postId: post.id, type: 'like'});
    const removeLike = () => fetchBody(member, 'DELETE', `/reactions?postId=${post.id}&type=like`);
    await addLike(author);
    await addLike(member);
    expect(await addLike(member)).toMatchObject({ownReactions: ['like'], reactionCounts: {like: 2, helpful: 0}});
    await removeLike();
    expect(await removeLike()).toEqual({...post, reactionCounts: {like: 1, empathise: 0, helpful: 0}});
  });

  test('takes one report per other member, and the fifth hides the post from all but its author', async () => {
    const sendReport = client => client.request('POST', '/reports', {body: {postId: post.id, reason: 'spam'}});
    expect(contentReportSchema.strict().parse((await sendReport(member)).body).state).toBe('open');
    expect(await sendReport(member)).toMatchObject({status: 409, body: {code: 'duplicate_report'}});
    expect((await sendReport(author)).status).toBe(403);
    await createTestReports([await signIn(), await signIn(), await signIn()], {postId: post.id});
    expect(await fetchBody(member, 'GET', `/posts/${post.id}`)).toEqual({...post, isReported: true});

    await sendReport(await signIn());
    expect((await member.request('GET', `/posts/${post.id}`)).status).toBe(404);
    expect(await fetchAllIds(guest, '/posts')).not.toContain(post.id);
    expect((await fetchBody(author, 'GET', '/posts')).items[0]).toEqual({...post, status: 'hidden'});
  });
}
