import {EMPTY_DRAFT, getCommentDraftKey, getPostDraftKey} from '../../../App/Models/Draft';
import {loadDrafts} from '../../../App/Services/Storage/DraftRepository';
import {closeAccountDialog, requestSignOut} from '../../../App/Stores/Account/Actions';
import {selectAccountState, selectIsSignedIn} from '../../../App/Stores/Account/Selectors';
import {submitCommentDraft, submitPostDraft, updateDraft} from '../../../App/Stores/Drafts/Actions';
import {selectDraft, selectDrafts, selectSendStatus} from '../../../App/Stores/Drafts/Selectors';
import {createTestPost, fetchAllItems, POST_INPUT} from '../../server/support/communityFixtures';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {createErrorResponse, dropRequest, dropResponse, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {runAccountOperation, signIn} from './support/accountApp';
import {createApiMember, startAppAs} from './support/apiMember';

const POST_KEY = getPostDraftKey();

let server, member;
beforeEach(async () => {
  server = await startFakeServer();
  member = createApiMember(server);
});

async function startAppWithDraft(fields = {}) {
  const app = await startAppAs(server, member);
  app.navigation.getCurrentRoute.mockReturnValue({name: 'Compose'});
  app.dispatch(updateDraft(POST_KEY, {...POST_INPUT, ...fields}));
  return app;
}

const waitForSendError = app => app.waitForState(state => selectSendStatus(state, POST_KEY).errorMessage);
const waitForSend = app => app.waitForState(state => Object.keys(selectDrafts(state)).length === 0);
const waitForStoredDraftCount = (app, expectedCount) =>
  waitUntil(async () => Object.keys(await loadDrafts(await app.getStorage())).length === expectedCount);

test('a double tap posts once, without the characters that the server refuses', async () => {
  const app = await startAppWithDraft({title: ' Pasted\0 title\uD83D '});
  app.dispatch(submitPostDraft());
  app.dispatch(submitPostDraft());
  await waitForSend(app);

  expect(await fetchAllItems(member, '/posts')).toMatchObject([{title: 'Pasted title'}]);
  expect(app.navigation.goBack).toHaveBeenCalledTimes(1);
});

test('a send whose response is lost posts once when it is retried after a restart', async () => {
  const firstApp = await startAppWithDraft();
  server.interceptRoute('POST /posts', dropResponse);
  firstApp.dispatch(submitPostDraft());
  expect(await waitForSendError(firstApp)).toMatch(/cannot be reached/);
  await waitForStoredDraftCount(firstApp, 1);
  expect(await fetchAllItems(member, '/posts')).toHaveLength(1);

  server.setInterceptor(null);
  const app = await startTestApp({services: firstApp.services.restartProcess()});
  expect(await app.waitForState(state => selectDraft(state, POST_KEY))).toMatchObject(POST_INPUT);
  app.dispatch(submitPostDraft());
  await waitForStoredDraftCount(app, 0);

  expect(await fetchAllItems(member, '/posts')).toHaveLength(1);
});

test('the daily limit keeps the draft and says when to try again', async () => {
  server.interceptRoute('POST /posts', () => createErrorResponse(429, 'rate_limited', {'retry-after': '86400'}));
  const app = await startAppWithDraft();
  app.dispatch(submitPostDraft());

  expect(await waitForSendError(app)).toBe('You can publish 10 posts a day. Your draft is kept; try again in 24 h.');
  expect(selectDraft(app.getState(), POST_KEY)).toMatchObject(POST_INPUT);
  expect(app.navigation.goBack).not.toHaveBeenCalled();
});

test("a guest's comment survives a declined prompt and is sent after sign-in", async () => {
  const {id: postId} = await createTestPost(member);
  const app = await startAppAs(server);
  app.navigation.getCurrentRoute.mockReturnValue({name: 'PostDetail', params: {postId}});
  app.dispatch(updateDraft(getCommentDraftKey(postId), {...EMPTY_DRAFT, body: 'Same here'}));

  app.dispatch(submitCommentDraft(postId));
  expect(selectAccountState(app.getState()).dialog).toBe('signIn');
  app.dispatch(closeAccountDialog());
  app.dispatch(submitCommentDraft(postId));
  app.dispatch(submitCommentDraft(postId));
  await signIn(app, member.subject);
  await waitForSend(app);

  expect(await fetchAllItems(member, '/comments', {postId})).toMatchObject([{body: 'Same here'}]);
});

test("a guest's comment whose send fails after sign-in survives a restart", async () => {
  const {id: postId} = await createTestPost(member);
  const app = await startAppAs(server);
  app.navigation.getCurrentRoute.mockReturnValue({name: 'PostDetail', params: {postId}});
  app.dispatch(updateDraft(getCommentDraftKey(postId), {...EMPTY_DRAFT, body: 'Same here'}));
  server.interceptRoute('POST /comments', dropRequest);
  app.dispatch(submitCommentDraft(postId));
  await signIn(app, member.subject);
  await app.waitForState(state => selectSendStatus(state, getCommentDraftKey(postId)).errorMessage);

  const restartedApp = await startTestApp({services: app.services.restartProcess()});
  expect(Object.values(await loadDrafts(await restartedApp.getStorage()))).toMatchObject([{body: 'Same here'}]);
});

test('a draft stays on screen when the sign-in expires during its send', async () => {
  const app = await startAppWithDraft();
  server.setInterceptor(() => createErrorResponse(401, 'unauthorized'));
  app.dispatch(submitPostDraft());
  await app.waitForState(state => !selectIsSignedIn(state));
  await waitUntil(() => !app.dependencies.backend.credentialStore.getCredentials(member.hashedUserId));

  server.setInterceptor(null);
  app.dispatch(submitPostDraft());
  await signIn(app, member.subject);
  await waitForStoredDraftCount(app, 0);
  expect(await fetchAllItems(member, '/posts')).toMatchObject([POST_INPUT]);
});

test('drafts leave with their account and return with it', async () => {
  const app = await startAppWithDraft();
  await waitForStoredDraftCount(app, 1);
  app.navigation.getCurrentRoute.mockReturnValue({name: 'Settings'});

  await runAccountOperation(app, requestSignOut());
  expect(selectDrafts(app.getState())).toEqual({});
  expect(await loadDrafts(await app.getStorage())).toEqual({});

  await signIn(app, member.subject);
  expect(await app.waitForState(state => selectDraft(state, POST_KEY))).toMatchObject(POST_INPUT);
});
