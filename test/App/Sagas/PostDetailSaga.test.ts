import {EMPTY_DRAFT, getCommentDraftKey} from '../../../App/Models/Draft';
import {requestSignOut} from '../../../App/Stores/Account/Actions';
import {submitCommentDraft, updateDraft} from '../../../App/Stores/Drafts/Actions';
import {openFeed} from '../../../App/Stores/Feed/Actions';
import {selectFeedPosts} from '../../../App/Stores/Feed/Selectors';
import {
  confirmContentDialog,
  openPost,
  requestCommentPage,
  requestContentDialog,
  requestReaction,
} from '../../../App/Stores/PostDetail/Actions';
import {
  selectComments,
  selectContentDialog,
  selectIsPostMissing,
  selectOpenPost,
  selectPendingReactions,
} from '../../../App/Stores/PostDetail/Selectors';
import {createTestComment, createTestPost, createTestReports} from '../../server/support/communityFixtures';
import {waitUntil} from '../../support/waitUntil';
import {createErrorResponse, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {runAccountOperation, signIn} from './support/accountApp';
import {createApiMember, startAppAs} from './support/apiMember';

let server, author, member, post;
beforeEach(async () => {
  server = await startFakeServer();
  [author, member] = [createApiMember(server), createApiMember(server)];
  post = await createTestPost(author);
});

async function startAppOnPost(account) {
  const app = await startAppAs(server, account);
  app.dispatch(openFeed());
  await app.waitForState(state => selectFeedPosts(state).pageCount);
  app.dispatch(openPost(post.id));
  await app.waitForState(state => selectComments(state).pageCount);
  return app;
}

const tapReaction = (app, type, isActive) => app.dispatch(requestReaction({postId: post.id, type, isActive}));
const waitForReactions = app => app.waitForState(state => selectPendingReactions(state).length === 0);
const refuseRequest = () => createErrorResponse(403, 'forbidden');

test('a reaction shows at once and rolls back when it is refused', async () => {
  const app = await startAppOnPost(member);
  server.setInterceptor(refuseRequest);
  tapReaction(app, 'like', true);
  expect(selectOpenPost(app.getState())).toMatchObject({ownReactions: ['like'], reactionCounts: {like: 1}});

  await waitForReactions(app);
  expect(selectOpenPost(app.getState())).toEqual(post);
  expect(app.toastMessages).toContain('Your account is not allowed to do that.');
});

test('rapid taps leave the last state on the screen, in the feed and on the server', async () => {
  const app = await startAppOnPost(member);
  for (const isActive of [true, false, true, false, true]) tapReaction(app, 'like', isActive);
  for (const isActive of [true, false]) tapReaction(app, 'helpful', isActive);
  await waitForReactions(app);

  const expectedPost = {...post, ownReactions: ['like'], reactionCounts: {like: 1, empathise: 0, helpful: 0}};
  expect(selectOpenPost(app.getState())).toEqual(expectedPost);
  expect(selectFeedPosts(app.getState()).items).toEqual([expectedPost]);
  expect((await member.request('GET', `/posts/${post.id}`)).body).toEqual(expectedPost);
});

test('a delayed reload does not undo a newer reaction', async () => {
  const app = await startAppOnPost(member);
  const {release} = server.holdResponses('GET');
  app.dispatch(requestCommentPage('refresh'));
  await waitUntil(() => server.listRequests(`GET /posts/${post.id}`).length === 2);
  tapReaction(app, 'like', true);
  await waitForReactions(app);
  release();
  await app.waitForState(state => !selectComments(state).loadMode);

  expect(selectOpenPost(app.getState()).ownReactions).toEqual(['like']);
});

test('a post that was deleted meanwhile leaves the screen and the feed', async () => {
  const app = await startAppOnPost(member);
  await author.request('DELETE', `/posts/${post.id}`);
  tapReaction(app, 'like', true);

  await app.waitForState(selectIsPostMissing);
  expect(selectFeedPosts(app.getState()).items).toEqual([]);
});

test('a comment sent before the last page has loaded stays last and appears once', async () => {
  const bodies = Array.from({length: 45}, (_, index) => `Comment ${index}`);
  for (const body of bodies) await createTestComment(author, post.id, body);
  const app = await startAppOnPost(member);
  app.dispatch(updateDraft(getCommentDraftKey(post.id), {...EMPTY_DRAFT, body: 'Mine'}));
  app.dispatch(submitCommentDraft(post.id));
  await app.waitForState(state => selectOpenPost(state).commentCount === 46);

  for (const loadedCount of [40, 45]) {
    app.dispatch(requestCommentPage('next'));
    await app.waitForState(state => !selectComments(state).loadMode);
    expect(selectComments(app.getState()).items.map(comment => comment.body)).toEqual([
      ...bodies.slice(0, loadedCount),
      'Mine',
    ]);
  }
});

test('a failed report keeps its dialog, and a duplicate counts as reported', async () => {
  const app = await startAppOnPost(member);
  server.setInterceptor(refuseRequest);
  app.dispatch(requestContentDialog({kind: 'report', target: post}));
  app.dispatch(confirmContentDialog({reason: 'spam'}));
  await app.waitForState(state => selectContentDialog(state).errorMessage);

  server.setInterceptor(null);
  await createTestReports([member], {postId: post.id});
  app.dispatch(confirmContentDialog({reason: 'spam'}));
  await app.waitForState(state => selectOpenPost(state).isReported);
  expect(app.toastMessages).toContain('You have already reported this');
});

test('a guest who signs in as the author is not offered the report', async () => {
  const app = await startAppOnPost();
  app.dispatch(requestContentDialog({kind: 'report', target: post}));
  await signIn(app, author.subject);

  await waitUntil(() => app.toastMessages.includes('You cannot report what you wrote yourself'));
  expect(selectContentDialog(app.getState())).toBeNull();
});

test("an author's hidden post leaves the store at sign-out", async () => {
  const reporters = Array.from({length: 5}, () => createApiMember(server));
  await createTestReports(reporters, {postId: post.id});
  const app = await startAppOnPost(author);
  expect(selectOpenPost(app.getState()).status).toBe('hidden');

  await runAccountOperation(app, requestSignOut());
  expect(JSON.stringify(app.getState())).not.toContain(post.title);
});
