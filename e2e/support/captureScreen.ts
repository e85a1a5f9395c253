import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { findText } from './app';

/** Long enough for a sheet's opening spring to settle. */
const ANIMATION_MS = 500;
const THEME_CHANGE_MS = 150;
/** These rules concern web pages and keyboards, and have no counterpart on a phone. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'aria-dialog-name'];

/** Emulates the system's text size, which the browser does not pass to the app. */
function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate(factor => {
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"]:not([data-scaled]):not([aria-hidden]), input:not([data-scaled]), textarea:not([data-scaled])'
    );
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      if (element.closest('[role="tablist"]')) continue;
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}

/** Waits for `expectedText`, then saves the screen in both themes and scans its accessibility. */
export async function captureScreen(
  page: Page,
  name: string,
  expectedText: string | RegExp
): Promise<void> {
  const { VIEWPORT = 'phone', TEXT_SCALE } = process.env;
  await expect(findText(page, expectedText)).toBeVisible();
  await page.waitForTimeout(ANIMATION_MS);
  if (TEXT_SCALE) await scaleText(page, Number(TEXT_SCALE));

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_MS);
    await page.screenshot({
      path: `screenshots/${VIEWPORT}${TEXT_SCALE ? '-large-text' : ''}/${name}-${colorScheme}.png`,
    });
  }

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${name}: ${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`)
  );
  expect.soft(findings).toEqual([]);
}
