import { expect, type Locator, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '@tern/dev/server/testing/fixtures';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true });
}

/** Ignores screens further down the stack, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getChatRow(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function getMessage(page: Page, text: string): Locator {
  return page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });
}

export async function submitSignIn(page: Page, address: string, password: string): Promise<void> {
  await getField(page, 'Phone or e-mail').fill(address);
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
}

export async function signIn(page: Page, address: string): Promise<void> {
  await submitSignIn(page, address, TEST_PASSWORD);
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}\\b`) }).tap();
}

export async function openChat(page: Page, title: string): Promise<void> {
  await getChatRow(page, title).tap();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').tap();
}

/** Holds a press on `target` until `result` appears. */
export async function longPress(target: Locator, result: Locator): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  await mouse.down();
  await expect(result).toBeVisible();
  await mouse.up();
}

export async function scrollMessages(page: Page, distance: number): Promise<void> {
  await page.getByTestId('message-list').evaluate((list, top) => {
    list.scrollTop += top;
  }, distance);
}
