import { createUser } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import { addComment, getMoment, postMoment } from '@tern/dev/server/testing/moments';

import { getButton, getField, getVisibleText, openTab } from './support/actions';
import { expect, test as base } from './support/fixtures';

/** Bob's phone, showing Alice's post in the feed. */
const test = base.extend({
  feed: async ({ openPhone, server }, provide) => {
    const author = await createUser(server, { displayName: 'Alice' });
    const viewer = await createFriend(server, author, 'Bob');
    const momentId = await postMoment(author, { text: 'Tres días sin cobertura. Valió la pena.' });
    const page = await openPhone(viewer);
    await openTab(page, 'Moments');
    await expect(page.getByTestId('moment')).toBeVisible();
    await provide({ page, author, viewer, momentId });
  },
});

test('a like reaches the feed of the author', async ({ feed: { page, author }, openPhone }) => {
  const authorPage = await openPhone(author);
  await openTab(authorPage, 'Moments');

  await getButton(page, 'Like').tap();

  await expect(page.getByTestId('moment').getByText('1', { exact: true })).toHaveAccessibleName('1 like');
  await expect(authorPage.getByTestId('moment')).toContainText('Bob');
});

test('a like is undone when it cannot be sent', { tag: '@extended' }, async ({ feed: { page } }) => {
  await page.context().setOffline(true);

  await getButton(page, 'Like').tap();

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(getButton(page, 'Like')).toBeVisible();
});

test('a comment appears under the post', async ({ feed: { page, author, momentId } }) => {
  await getButton(page, 'Comment').tap();
  await getField(page, 'Add a comment').fill('Where is this?');
  await getButton(page, 'Send comment').tap();

  await expect(page.getByTestId('comment')).toContainText('Where is this?');
  await expect(getField(page, 'Add a comment')).toBeEmpty();
  expect((await getMoment(author, momentId)).commentCount).toBe(1);
});

test(
  'a reply stays unread until the activity list is opened',
  { tag: '@extended' },
  async ({ feed: { page, author, viewer, momentId } }) => {
    const badge = page.getByRole('tab').getByLabel('1 new like or comment');
    await addComment(author, momentId, {
      text: 'Come next time!',
      replyToCommentId: await addComment(viewer, momentId),
    });
    await expect(badge).toBeVisible();

    await getButton(page, 'Activity').tap();
    await expect(getButton(page, /Replied to your comment/)).toContainText('Come next time!');
    await getButton(page, 'Back').tap();

    await expect(page.getByTestId('moment')).toContainText('Alice to Bob');
    await expect(badge).toBeHidden();
  },
);

test('a new post marks the tab until the feed shows it', { tag: '@extended' }, async ({ feed: { page, author } }) => {
  const dot = page.getByRole('tab').getByLabel('New moments');
  await openTab(page, 'Chats');
  await postMoment(author, { text: 'Back home' });
  await expect(dot).toBeVisible();

  await openTab(page, 'Moments');

  await expect(getVisibleText(page, 'Back home')).toBeVisible();
  await expect(dot).toBeHidden();
});

test('Translate shows the translation under the post', { tag: '@extended' }, async ({ feed: { page } }) => {
  await getButton(page, 'Translate').tap();

  await expect(page.getByTestId('translation')).toContainText('[es→en] Tres días sin cobertura.');
});
