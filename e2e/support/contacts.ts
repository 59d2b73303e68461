import type { Locator, Page } from '@playwright/test';

import { getButton, openTab } from './actions';

/** Taps the row of the Contacts tab that starts with `title`. */
export async function openContactsRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'Contacts');
  await getButton(page, new RegExp(`^${title}`)).tap();
}

/** Continues past the explanation, and answers the preview's stand-in for the system's permission prompt. */
export async function answerContactsPermission(page: Page, answer: 'all' | 'limited' | 'denied'): Promise<void> {
  page.once('dialog', (dialog) => (answer === 'denied' ? dialog.dismiss() : dialog.accept(answer)));
  await getButton(page, 'Continue').tap();
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name: label }).tap();
}

/** Presses `handle` and moves it down by `distance`, without releasing it. */
export async function startDrag(handle: Locator, distance: number): Promise<void> {
  const { mouse } = handle.page();
  await handle.hover();
  const { x, y, width, height } = await handle.evaluate((element) => element.getBoundingClientRect().toJSON());
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
}
