import { captureScreen, expect, test } from './fixtures';
import { getButton, openTab } from '../support/actions';

test('me', async ({ openPhone, people }) => {
  const page = await openPhone(people.maya);
  await openTab(page, 'Me');
  await captureScreen(page, 'me');

  await getButton(page, 'Sign out').tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'me-sign-out');
});
