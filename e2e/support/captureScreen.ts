import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { findText } from './app';

/** Long enough for a sheet's opening spring to settle. */
const ANIMATION_MS = 500;
const THEME_CHANGE_MS = 150;
/** These rules concern web pages and keyboards, and have no counterpart on a phone. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'aria-dialog-name'];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`)
  );
}

/** Waits for `expected`, a text or an element, then saves and scans the screen in both themes. */
export async function captureScreen(
  page: Page,
  name: string,
  expected: string | RegExp | Locator
): Promise<void> {
  const { VIEWPORT = 'phone', TEXT_SCALE } = process.env;
  const isText = typeof expected === 'string' || expected instanceof RegExp;
  await expect(isText ? findText(page, expected) : expected).toBeVisible();
  await page.waitForTimeout(ANIMATION_MS);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_MS);
    await page.screenshot({
      path: `screenshots/${VIEWPORT}${TEXT_SCALE ? '-large-text' : ''}/${name}-${colorScheme}.png`,
    });
    expect.soft(await listViolations(page), `${name}-${colorScheme}`).toEqual([]);
  }
}
