import { createEmailAddress } from '@tern/dev/server/testing/fixtures';

import { captureScreen, expect, test } from './fixtures';
import { getButton, getField, getVisibleText, submitSignIn } from '../support/actions';

test('welcome', async ({ openPhone }) => {
  const page = await openPhone();
  await getField(page, 'Phone or e-mail').fill('maya@example.com');
  await captureScreen(page, 'welcome');

  await submitSignIn(page, 'maya@example.com', 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-error');

  await getField(page, 'Phone or e-mail').fill('020 7946 0123');
  await getButton(page, 'Forgot password?').tap();
  await captureScreen(page, 'reset-password');

  await getButton(page, /^Country/).tap();
  await expect(getVisibleText(page, 'Albania')).toBeInViewport();
  await captureScreen(page, 'country-picker');
});

test('sign-up', async ({ openPhone, server }) => {
  const page = await openPhone();
  const address = createEmailAddress();
  await getButton(page, 'Create an account').tap();
  await getField(page, 'Phone or e-mail').fill('020 79');
  await getButton(page, 'Continue').tap();
  await captureScreen(page, 'sign-up-errors');

  await getField(page, 'Your name').fill('Noor Rahman');
  await getField(page, 'Phone or e-mail').fill(address);
  await getField(page, 'Password').fill('a long password');
  await captureScreen(page, 'sign-up');

  await getButton(page, 'Continue').tap();
  await getField(page, 'Six-digit code').fill('482915');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-error');

  await getField(page, 'Six-digit code').fill(server.codeSender.getLatestCode(address));
  await expect(getButton(page, 'Start chatting')).toBeVisible();
  await captureScreen(page, 'choose-language');
});

test('code by SMS', async ({ openPhone }) => {
  const page = await openPhone();
  await getField(page, 'Phone or e-mail').fill('020 7946 0999');
  await getButton(page, 'Get a code').tap();
  await getField(page, 'Six-digit code').fill('482');
  await captureScreen(page, 'code-phone');
});
