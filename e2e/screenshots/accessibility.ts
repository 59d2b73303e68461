import type { Page } from '@playwright/test';
import axe from 'axe-core';

const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  preload: false,
  // Both concern the browser's Tab order, which a phone does not have: React Navigation keeps covered screens in
  // the document, and react-native-web gives scroll views no tab stop.
  rules: { 'aria-hidden-focus': { enabled: false }, 'scrollable-region-focusable': { enabled: false } },
};

/** Returns one line for each element with a serious or critical violation, such as a text contrast below 4.5:1. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)}).then((results) => results.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`.replace(/\s+/g, ' ')));
}
