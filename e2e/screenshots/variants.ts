import { expect, type Page } from '@playwright/test';

export interface Variant {
  /** Also the name of its directory in `screenshots/`. */
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  language: string;
  isAudited: boolean;
}

/** The specs act in this variant, and `captureScreen` returns to it. */
export const BASE_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  language: 'en',
  isAudited: true,
};

// Roles and colours depend on neither the language nor the viewport, so axe audits only the two colour schemes.
const VARIANTS: Variant[] = [
  BASE_VARIANT,
  { ...BASE_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...BASE_VARIANT, name: 'arabic', language: 'ar', isAudited: false },
  { ...BASE_VARIANT, name: 'narrow', viewport: { width: 320, height: 568 }, isAudited: false },
  { ...BASE_VARIANT, name: 'tablet', viewport: { width: 1180, height: 820 }, isAudited: false },
];

/** Returns the variants that SCREENSHOT_VARIANTS lists, separated by commas, or all of them. */
export function getSelectedVariants(): Variant[] {
  const knownNames = VARIANTS.map((variant) => variant.name);
  return (process.env.SCREENSHOT_VARIANTS?.split(',') ?? knownNames).map((name) => {
    const variant = VARIANTS.find((candidate) => candidate.name === name.trim());
    if (!variant) {
      throw new Error(`SCREENSHOT_VARIANTS contains "${name}"; expected one of ${knownNames.join(', ')}`);
    }
    return variant;
  });
}

/** Changes the phone's settings while the app runs, so that open menus and typed text stay. */
export async function applyVariant(page: Page, { colorScheme, viewport, language }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // Chromium drops a media query's change event if a render reads the query before the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(viewport);
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, language);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}
