import {EMPTY_DRAFT, getCommentDraftKey, getPostDraftKey} from '../../../App/Models/Draft';
import {loadDrafts} from '../../../App/Services/Storage/DraftRepository';
import {closeAccountDialog, requestSignOut} from '../../../App/Stores/Account/Actions';
import {selectAccountState, selectIsSignedIn} from '../../../App/Stores/Account/Selectors';
import {submitCommentDraft, submitPostDraft, updateDraft} from '../../../App/Stores/Drafts/Actions';
import {selectDraft, selectDrafts, selectSendStatus} from '../../../App/Stores/Drafts/Selectors';
import {createTestPost, fetchAllItems, POST_INPUT} from '../../server/support/communityFixtures';
import {createTestAccount} from '../../server/support/testServer';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {runAccountOperation, signIn} from './support/accountApp';
import {createProxiedServer} from './support/communityApp';

const POST_KEY = getPostDraftKey();

let server, member;
beforeAll(async () => {
  server = await createProxiedServer();
});
beforeEach(async () => {
  server.interceptor = null;
  await server.database.deleteFrom('posts').execute();
  member = await createTestAccount(server);
});
afterAll(() => server.close());

async function startAppWithDraft(fields = {}) {
  const app = await server.startApp(member);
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

  expect(await fetchAllItems(server, '/posts')).toMatchObject([{title: 'Pasted title'}]);
  expect(app.navigation.goBack).toHaveBeenCalledTimes(1);
});

test('a send whose response is lost posts once when it is retried after a restart', async () => {
  const firstApp = await startAppWithDraft();
  server.interceptor = (_request, forwardRequest) => forwardRequest().then(() => Promise.reject(new Error('Cut')));
  firstApp.dispatch(submitPostDraft());
  expect(await waitForSendError(firstApp)).toMatch(/cannot be reached/);
  await waitForStoredDraftCount(firstApp, 1);
  expect(await fetchAllItems(server, '/posts')).toHaveLength(1);

  server.interceptor = null;
  const app = await startTestApp({services: firstApp.services.restartProcess()});
  expect(await app.waitForState(state => selectDraft(state, POST_KEY))).toMatchObject(POST_INPUT);
  app.dispatch(submitPostDraft());
  await waitForStoredDraftCount(app, 0);

  expect(await fetchAllItems(server, '/posts')).toHaveLength(1);
});

test('the daily limit keeps the draft and says when to try again', async () => {
  await Promise.all(Array.from({length: 10}, () => createTestPost(member)));
  const app = await startAppWithDraft();
  app.dispatch(submitPostDraft());

  expect(await waitForSendError(app)).toBe('You can publish 10 posts a day. Your draft is kept; try again in 24 h.');
  expect(selectDraft(app.getState(), POST_KEY)).toMatchObject(POST_INPUT);
  expect(app.navigation.goBack).not.toHaveBeenCalled();
});

test("a guest's comment survives a declined prompt and is sent after sign-in", async () => {
  const {id: postId} = await createTestPost(member);
  const app = await server.startApp();
  app.navigation.getCurrentRoute.mockReturnValue({name: 'PostDetail', params: {postId}});
  app.dispatch(updateDraft(getCommentDraftKey(postId), {...EMPTY_DRAFT, body: 'Same here'}));

  app.dispatch(submitCommentDraft(postId));
  expect(selectAccountState(app.getState()).dialog).toBe('signIn');
  app.dispatch(closeAccountDialog());
  app.dispatch(submitCommentDraft(postId));
  app.dispatch(submitCommentDraft(postId));
  await signIn(app, member.subject);
  await waitForSend(app);

  expect(await fetchAllItems(server, '/comments', {postId})).toMatchObject([{body: 'Same here'}]);
});

test('a draft stays on screen when the sign-in expires during its send', async () => {
  const app = await startAppWithDraft();
  server.interceptor = async () => ({status: 401, body: {code: 'unauthorized', message: 'Expired'}});
  app.dispatch(submitPostDraft());
  await app.waitForState(state => !selectIsSignedIn(state));
  await waitUntil(() => !app.dependencies.backend.credentialStore.getCredentials(member.hashedUserId));

  server.interceptor = null;
  app.dispatch(submitPostDraft());
  await signIn(app, member.subject);
  await waitForStoredDraftCount(app, 0);
  expect(await fetchAllItems(server, '/posts')).toMatchObject([POST_INPUT]);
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
