import type { Locator, Page } from '@playwright/test';

import { getButton, getField, longPress } from './actions';

/** Long-presses a message or a chat row, and taps an item of its menu. */
export async function chooseMenuItem(target: Locator, name: string): Promise<void> {
  const menuItem = target.page().getByRole('menuitem', { name, exact: true });
  await longPress(target, menuItem);
  await menuItem.tap();
}

export async function searchGlobally(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search').tap();
  await getField(page, 'Search').fill(query);
}

export async function searchInChat(page: Page, query: string): Promise<void> {
  await getButton(page, 'Chat options').tap();
  await getButton(page, 'Search in chat').tap();
  await getField(page, 'Search in chat').fill(query);
}
