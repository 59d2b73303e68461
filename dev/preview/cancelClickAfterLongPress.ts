const COVERED_MESSAGE_SELECTOR = '[aria-hidden="true"] [data-testid="message"]';

/** On a phone, a long press cancels the tap under it. A browser still clicks the message that the menu now covers. */
export function cancelClickAfterLongPress(event: MouseEvent): void {
  if (event.target instanceof Element && event.target.closest(COVERED_MESSAGE_SELECTOR)) {
    event.stopPropagation();
  }
}
