import type { Locator, Page } from '@playwright/test';

import { getField, longPress } from './actions';

export async function openMessageMenu(message: Locator): Promise<void> {
  await longPress(message, message.page().getByRole('menu'));
}

export async function chooseMessageAction(message: Locator, name: string): Promise<void> {
  await openMessageMenu(message);
  await message.page().getByRole('menuitem', { name, exact: true }).tap();
}

/** Drags a finger 120 points to the left. */
export async function swipeMessage(message: Locator): Promise<void> {
  const page = message.page();
  await message.tap({ trial: true });
  const y = await message.evaluate((row) => row.getBoundingClientRect().top + 20);
  const devTools = await page.context().newCDPSession(page);
  // Dated a second before the release. Otherwise Chromium starts a fling, and the next tap only cancels that.
  const timestamp = Date.now() / 1000 - 1;
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 300, y }], timestamp });
  for (let x = 290; x >= 180; x -= 10) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }], timestamp });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function selectComposerText(page: Page, text: string): Promise<void> {
  const field = getField(page, 'Message');
  await field.evaluate((input: HTMLTextAreaElement, selectedText) => {
    const start = input.value.indexOf(selectedText);
    input.setSelectionRange(start, start + selectedText.length);
  }, text);
  // React reports a selection on the next key event.
  await field.press('Shift');
}

export function getHighlightedMessage(page: Page): Locator {
  return page.getByTestId('message').filter({ has: page.getByTestId('message-highlight') });
}

/** The emoji keyboard's keys have no role, and their text takes no touches. */
export async function tapEmojiKey(page: Page, emoji: string): Promise<void> {
  await page.locator('[tabindex="0"]', { hasText: new RegExp(`^${emoji}$`) }).tap();
}
