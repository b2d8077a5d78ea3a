import {createTestComment, createTestPost, createTestReports, fetchAllItems} from '../server/support/communityFixtures';
import {expect, test} from './support/fixtures';
import type {PreviewApp} from './support/PreviewApp';

async function selectMenuItem(app: PreviewApp, label: string) {
  await app.pressButton('More options');
  await app.pressButton(label);
}

async function answerSignInPrompt(app: PreviewApp, subject: string) {
  await expect(app.getText('Sign in to continue')).toBeVisible();
  await app.pressButton('Sign in with Google');
  await app.pickTestLogin(subject);
}

async function dismissToast(app: PreviewApp, expectedText: string) {
  await app.toast.filter({hasText: expectedText}).click();
}

const createMembers = (server, memberCount: number) =>
  Promise.all(Array.from({length: memberCount}, () => server.createMember()));

test('Acceptance check 10: compose prompts a guest to sign in, then continues', async ({app, page, server}) => {
  const title = '층간소음 😴 <b>every night</b>';
  await app.openTab('Community');
  await expect(app.getText('No posts yet')).toBeVisible();
  await app.pressButton('Write a post');
  await answerSignInPrompt(app, 'alice');

  await page.getByRole('textbox', {name: 'Title'}).fill('a'.repeat(81));
  await app.pressButton('Publish');
  for (const message of ['Choose a category', '1 character too long', 'Write at least 10 characters']) {
    await expect(app.getText(message)).toBeVisible();
  }
  await app.expectAccessible();
  await page.getByRole('radio', {name: 'Experience'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await page.getByRole('textbox', {name: 'Your post'}).fill('Footsteps from one until two.');
  await app.pressButton('Publish');
  await dismissToast(app, 'Your post is published');

  await page.getByTestId('post-row').filter({hasText: title}).click();
  await selectMenuItem(app, 'Edit post');
  await page.getByRole('textbox', {name: 'Your post'}).fill('A rug has solved it.');
  await app.pressButton('Save changes');
  await dismissToast(app, 'Your changes are saved');
  await app.pressButton('Back');
  await expect(page.getByTestId('post-row')).toHaveText([/\(you\).*edited.*A rug has solved it/]);
  expect(await fetchAllItems(server, '/posts')).toMatchObject([{category: 'experience', title}]);

  await page.getByTestId('post-row').click();
  await selectMenuItem(app, 'Delete post');
  await app.pressButton('Delete');
  await expect(app.getText('No posts yet')).toBeVisible();
});

test('Acceptance check 11: five reports move a post from the feed to the queue', async ({app, page, server}) => {
  const [author, ...reporters] = await createMembers(server, 5);
  const {id: postId} = await createTestPost(author, {title: 'Miracle paint'});
  await createTestReports(reporters, {postId});

  await app.openTab('Community');
  await app.pressButton(/Miracle paint/);
  await app.pressButton('Report');
  await answerSignInPrompt(app, 'alice');
  await page.getByRole('radio', {name: 'Other'}).click();
  await page.getByRole('textbox', {name: 'Details (optional)'}).fill('A false claim');
  await app.expectAccessible();
  await app.pressButton('Send report');
  await app.pressButton('Back to Community');
  await expect(app.getText('No posts yet')).toBeVisible();

  await app.openTab('Settings');
  await expect(app.getButton('Blocked authors')).toBeVisible();
  await expect(app.getButton(/^Moderation/)).toBeHidden();
  await app.pressButton('Sign out');
  await dismissToast(app, 'Signed out');
  await app.signIn('moderator');
  await app.pressButton(/^Moderation/);
  await expect(page.getByTestId('moderation-item')).toHaveText([
    /Auto-hidden.*Miracle paint.*5 reports: Spam \(4\), Other \(1\).*A false claim/,
  ]);
  await app.expectAccessible();

  await app.pressButton('Hide');
  await expect(app.getText('Nothing to review')).toBeVisible();
  await page.getByRole('radio', {name: 'Hidden'}).click();
  await app.pressButton('Restore');
  await dismissToast(app, 'Visible to everyone again');
  await app.pressButton('Back');
  await app.openTab('Community');
  await expect(app.getButton(/Miracle paint/)).toBeVisible();
});

test('the feed pages while scrolling, and filters by category and search', async ({app, page, server}) => {
  const authors = await createMembers(server, 5);
  await createTestPost(authors[4], {category: 'law', title: '층간소음이 심해요'});
  await Promise.all(Array.from({length: 44}, (_, index) => createTestPost(authors[index % 5])));
  const rows = page.getByTestId('post-row');
  await app.openTab('Community');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.getText('층간소음이 심해요')).toBeInViewport({timeout: 100});
  }).toPass({intervals: [50]});

  await createTestPost(authors[4], {title: 'The newest post'});
  await selectMenuItem(app, 'Refresh');
  await expect(app.getText('The newest post')).toBeInViewport();

  await page.getByRole('textbox', {name: 'Search posts'}).fill('소음을');
  await expect(rows).toHaveText([/층간소음이/]);
  await app.expectAccessible();
  await page.getByRole('radio', {name: 'Tips'}).click();
  await app.pressButton('Show all posts');
  await expect(rows.first()).toContainText('The newest post');

  await selectMenuItem(app, 'Community rules');
  await expect(app.getText('Keep everyone anonymous')).toBeVisible();
  await app.expectAccessible();
});

test('a notification opens its post, where a member reacts, comments and blocks', async ({app, page, server}) => {
  const [author, commenter] = await createMembers(server, 2);
  const {id: postId} = await createTestPost(author);
  await createTestComment(commenter, postId, 'Just move out');
  const comments = page.getByTestId('comment-row');
  await app.signIn('alice');
  await app.openTab('Settings');
  await page.getByRole('switch', {name: /^Notifications/}).click();
  await expect.poll(() => server.database.selectFrom('push_tokens').select('token').execute()).toHaveLength(1);
  await app.sendPushMessage({title: 'New comment', body: 'Just move out', postId});
  await dismissToast(app, 'New comment');

  await page.getByRole('checkbox', {name: 'Helpful, 0'}).click();
  await expect(page.getByRole('checkbox', {name: 'Helpful, 1'})).toBeChecked();
  await page.getByRole('textbox', {name: 'Add a comment'}).fill('The diary worked for me');
  await app.pressButton('Send comment');
  await expect(comments).toHaveText([/Just move out/, /\(you\).*The diary worked for me/]);
  await expect(app.getText('2 comments')).toBeVisible();
  await app.expectAccessible();

  await comments.last().getByRole('button').click();
  await app.pressButton('Delete comment');
  await app.pressButton('Delete');
  await expect(comments).toHaveCount(1);
  await comments.getByRole('button').click();
  await app.pressButton('Block author');
  await app.pressButton('Block');
  await dismissToast(app, 'is blocked');
  await expect(comments).toHaveCount(0);

  await app.pressButton('Back');
  await app.pressButton('Blocked authors');
  await expect(app.getButton('Unblock')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton('Unblock');
  await expect(app.getText('You have not blocked anyone')).toBeVisible();
  expect(await fetchAllItems(server, '/posts')).toMatchObject([{commentCount: 1, reactionCounts: {helpful: 1}}]);
});
