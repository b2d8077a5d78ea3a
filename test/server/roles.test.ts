import {createPointBody, sharePoint} from './map/mapFixtures';
import {createTestComment, createTestPost, POST_INPUT} from './support/communityFixtures';
import {uploadRecordedSession} from './support/syncFixtures';
import {createTestAccount, createTestAccounts, createTestServer} from './support/testServer';

const POSITION = {lat: 37.56965, lon: 126.9779};
const POINT = createPointBody(POSITION);

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

// Each prepare function creates the resource, owned by `member`, and returns {id, query, body} for one request.
const prepareBody = body => () => ({body});
const prepareNoArguments = () => ({});

const prepareContent =
  (hiddenKind: 'post' | 'comment' | null, buildRequest) =>
  async ({member, moderator}) => {
    const post = await createTestPost(member);
    const comment = await createTestComment(member, post.id);
    if (hiddenKind) await moderator.request('POST', `/moderation/${{post, comment}[hiddenKind].id}/hide`);
    return buildRequest(post.id, comment.id);
  };
const prepareVisibleContent = buildRequest => prepareContent(null, buildRequest);
const prepareHiddenPost = buildRequest => prepareContent('post', buildRequest);
const prepareHiddenComment = buildRequest => prepareContent('comment', buildRequest);

const buildPostRequest = postId => ({id: postId});
const buildPostEdit = postId => ({id: postId, body: {title: 'Edited'}});
const buildCommentRequest = (_postId, commentId) => ({id: commentId});
const buildCommentQuery = postId => ({query: {postId}});
const buildComment = postId => ({body: {postId, body: 'Hello'}});
const buildReaction = postId => ({body: {postId, type: 'like'}});
const buildReactionQuery = postId => ({query: {postId, type: 'like'}});
const buildPostReport = postId => ({body: {postId, reason: 'spam'}});
const buildCommentReport = (postId, commentId) => ({body: {postId, commentId, reason: 'spam'}});

const prepareNonce = async () => ({
  body: {identityToken: 'subject', ...(await server.request('POST', '/auth/nonce')).body},
});
const prepareRefreshToken = async () => ({body: {refreshToken: (await createTestAccount(server)).refreshToken}});
const prepareMemberHash = ({member}) => ({id: member.hashedUserId});
const preparePoint = async ({member}) => ({id: (await sharePoint(member, POSITION)).body.id});

async function prepareCell({member}) {
  await sharePoint(member, POSITION);
  return {id: POINT.cellId};
}

async function prepareAudioUpload({member}) {
  const {recording, audio} = await uploadRecordedSession(member, 100);
  return {id: recording.id, body: audio};
}
const prepareAudio = async accounts => ({id: (await prepareAudioUpload(accounts)).id});

// The expected statuses are those of a guest, the member who owns the resource, another member and a moderator.
const ROUTE_CASES = [
  ['GET /health', prepareNoArguments, 200, 200, 200, 200],
  ['GET /openapi.json', prepareNoArguments, 200, 200, 200, 200],
  ['POST /auth/google', prepareBody({identityToken: 'subject'}), 200, 200, 200, 200],
  ['POST /auth/nonce', prepareNoArguments, 200, 200, 200, 200],
  ['POST /auth/apple', prepareNonce, 200, 200, 200, 200],
  ['POST /auth/refresh', prepareRefreshToken, 200, 200, 200, 200],
  ['POST /auth/logout', prepareRefreshToken, 204, 204, 204, 204],
  ['GET /account/export', prepareNoArguments, 401, 200, 200, 200],
  ['DELETE /account', prepareNoArguments, 401, 204, 204, 204],
  ['PUT /push-token', prepareBody({token: 'token'}), 401, 204, 204, 204],
  ['DELETE /push-token', prepareBody({token: 'token'}), 401, 204, 204, 204],
  ['POST /sync', prepareBody({cursor: 0, changes: []}), 401, 200, 200, 200],
  ['PUT /audio/{id}', prepareAudioUpload, 401, 200, 404, 404],
  ['GET /audio/{id}', prepareAudio, 401, 200, 404, 404],

  ['POST /map/points', prepareBody(POINT), 401, 200, 200, 200],
  // Point IDs are per account, so another account's request names no point.
  ['DELETE /map/points/{id}', preparePoint, 401, 204, 204, 204],
  ['GET /map/cells', () => ({query: {bbox: '126,37,127,38'}}), 200, 200, 200, 200],
  ['GET /map/cells/{cellId}', prepareCell, 200, 200, 200, 200],

  ['GET /posts', prepareNoArguments, 200, 200, 200, 200],
  ['POST /posts', prepareBody(POST_INPUT), 401, 201, 201, 201],
  ['GET /posts/{id}', prepareVisibleContent(buildPostRequest), 200, 200, 200, 200],
  ['GET /posts/{id} (hidden)', prepareHiddenPost(buildPostRequest), 404, 200, 404, 200],
  ['PATCH /posts/{id}', prepareVisibleContent(buildPostEdit), 401, 200, 403, 403],
  ['PATCH /posts/{id} (hidden)', prepareHiddenPost(buildPostEdit), 401, 200, 404, 403],
  ['DELETE /posts/{id}', prepareVisibleContent(buildPostRequest), 401, 204, 403, 403],
  ['DELETE /posts/{id} (hidden)', prepareHiddenPost(buildPostRequest), 401, 204, 404, 403],
  ['GET /comments', prepareVisibleContent(buildCommentQuery), 200, 200, 200, 200],
  ['GET /comments (hidden post)', prepareHiddenPost(buildCommentQuery), 404, 200, 404, 200],
  ['POST /comments', prepareVisibleContent(buildComment), 401, 201, 201, 201],
  ['POST /comments (hidden post)', prepareHiddenPost(buildComment), 401, 201, 404, 201],
  ['DELETE /comments/{id}', prepareVisibleContent(buildCommentRequest), 401, 204, 403, 403],
  ['DELETE /comments/{id} (hidden)', prepareHiddenComment(buildCommentRequest), 401, 204, 404, 403],
  ['DELETE /comments/{id} (hidden post)', prepareHiddenPost(buildCommentRequest), 401, 204, 404, 403],
  ['POST /reactions', prepareVisibleContent(buildReaction), 401, 200, 200, 200],
  ['POST /reactions (hidden post)', prepareHiddenPost(buildReaction), 401, 200, 404, 200],
  ['DELETE /reactions', prepareVisibleContent(buildReactionQuery), 401, 200, 200, 200],
  ['DELETE /reactions (hidden post)', prepareHiddenPost(buildReactionQuery), 401, 200, 404, 200],
  ['POST /reports (post)', prepareVisibleContent(buildPostReport), 401, 403, 201, 201],
  ['POST /reports (hidden post)', prepareHiddenPost(buildPostReport), 401, 403, 404, 201],
  ['POST /reports (comment)', prepareVisibleContent(buildCommentReport), 401, 403, 201, 201],
  ['POST /reports (hidden comment)', prepareHiddenComment(buildCommentReport), 401, 403, 404, 201],
  ['GET /blocks', prepareNoArguments, 401, 200, 200, 200],
  ['PUT /blocks/{authorHash}', prepareMemberHash, 401, 400, 204, 204],
  ['DELETE /blocks/{authorHash}', prepareMemberHash, 401, 204, 204, 204],

  ['GET /moderation/queue', prepareNoArguments, 401, 403, 403, 200],
  ['GET /moderation/hidden', prepareNoArguments, 401, 403, 403, 200],
  ['POST /moderation/{id}/hide', prepareVisibleContent(buildPostRequest), 401, 403, 403, 204],
  ['POST /moderation/{id}/restore', prepareHiddenPost(buildPostRequest), 401, 403, 403, 204],
  ['POST /moderation/{id}/dismiss', prepareVisibleContent(buildCommentRequest), 401, 403, 403, 204],
] as const;

test.each(ROUTE_CASES)('%s', async (route, prepareRequest, ...expectedStatuses) => {
  const [method, pathTemplate] = route.split(' ');
  const [member, otherMember] = await createTestAccounts(server, 2);
  const moderator = await createTestAccount(server, {role: 'moderator'});

  const statuses = [];
  for (const client of [server, member, otherMember, moderator]) {
    const {id, query, body} = await prepareRequest({member, moderator});
    const path = `${pathTemplate.replace(/{\w+}/, id)}?${new URLSearchParams(query)}`;
    statuses.push((await client.request(method, path, {body})).status);
  }
  expect(statuses).toEqual(expectedStatuses);
});

test('the table covers every route', () => {
  const testedRoutes = new Set(ROUTE_CASES.map(([route]) => route.replace(/ \(.*/, '')));
  const documentedRoutes = Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(testedRoutes).toEqual(new Set([...documentedRoutes, 'GET /openapi.json']));
});
