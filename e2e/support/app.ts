import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { FakePhoneState } from '../../dev/fakes/fakePhone';

type Role = Parameters<Page['getByRole']>[0];

/** Opens a new install. `page.reload()` then kills and restarts the app. */
export async function openApp(page: Page, scenario: string): Promise<void> {
  page.on('pageerror', error => console.error(`Uncaught in the page: ${error.stack}`));
  const parameters = new URLSearchParams({ scenario, profile: randomUUID() });
  if (process.env.TEXT_SCALE) parameters.set('fontScale', process.env.TEXT_SCALE);
  await page.goto(`/app.html?${parameters}`);
}

/** Screens lower in the stack stay in the page, so only visible matches count. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

export function findControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressControl(page: Page, name: string | RegExp, role?: Role): Promise<void> {
  return findControl(page, name, role).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return pressControl(page, name, 'tab');
}

export function typeText(page: Page, label: string, text: string): Promise<void> {
  return findControl(page, label, 'textbox').fill(text);
}

export function longPress(locator: Locator): Promise<void> {
  return locator.click({ delay: 800 });
}

/** Presses the control that opens a picker, and chooses `files` in it. */
export async function pickFiles(
  page: Page,
  controlName: string | RegExp,
  files: Record<string, Buffer | string>
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, controlName),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    }))
  );
}

export async function setPhoneState(page: Page, state: Partial<FakePhoneState>): Promise<void> {
  await page.waitForFunction(() => window.fakePhone);
  await page.evaluate(changes => window.fakePhone?.setState(changes), state);
}

/** Drops every later call to the dev server, so that each screen stays in its loading state. */
export function stallBackend(page: Page): Promise<void> {
  return page.evaluate(() => {
    WebSocket.prototype.send = () => undefined;
  });
}

/** Uses touch, because a browser follows a mouse drag with a click. */
export async function swipeLeft(locator: Locator): Promise<void> {
  const { y } = (await locator.boundingBox())!;
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let x = 280; x >= 60; x -= 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: x === 280 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: y + 10 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
