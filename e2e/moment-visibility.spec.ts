import { createImage } from '@tern/dev/server/testing/attachments';
import { createCategory } from '@tern/dev/server/testing/contacts';
import { createUser } from '@tern/dev/server/testing/fixtures';
import { createFriend } from '@tern/dev/server/testing/groups';
import { postMoment } from '@tern/dev/server/testing/moments';

import { getButton, getField, openTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/photos';

test('a moment limited to Work is seen in Work but not in Family', async ({ openPhone, server }) => {
  const author = await createUser(server);
  const [colleague, relative] = await Promise.all([
    createFriend(server, author, 'Bob'),
    createFriend(server, author, 'Carol'),
  ]);
  await createCategory(author, 'Work', [colleague]);
  await createCategory(author, 'Family', [relative]);
  await postMoment(author, { text: 'For all friends' });
  const authorPage = await openPhone(author);

  await openTab(authorPage, 'Moments');
  await getButton(authorPage, 'New moment').tap();
  await getField(authorPage, 'What’s happening?').fill('Offsite day two');
  await choosePhotos(getButton(authorPage, 'Add photos'), [await createImage()]);
  await authorPage.getByRole('radio', { name: 'Selected categories' }).tap();
  await authorPage.getByRole('checkbox', { name: 'Work' }).tap();
  await getButton(authorPage, 'Post').tap();
  await expect(authorPage.getByTestId('moment')).toHaveCount(2);

  const [colleaguePage, relativePage] = await Promise.all([openPhone(colleague), openPhone(relative)]);
  await Promise.all([openTab(colleaguePage, 'Moments'), openTab(relativePage, 'Moments')]);
  const workMoment = colleaguePage.getByTestId('moment').filter({ hasText: 'Offsite day two' });
  await expect(workMoment.locator('img[src^="blob:"]')).toBeVisible();
  await expect(relativePage.getByTestId('moment')).toHaveText([/For all friends/]);
});
