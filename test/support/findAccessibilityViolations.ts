import type { Page } from '@playwright/test';
import axe from 'axe-core';

const axeOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // Fields carry Android's autofill hints, such as `postal-address-locality`, not HTML's tokens.
  rules: { 'autocomplete-valid': { enabled: false } },
  iframes: false,
  resultTypes: ['violations'],
};

/** One line for each element that breaks a WCAG A or AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(options => window.axe.run(options), axeOptions);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`),
  );
}
