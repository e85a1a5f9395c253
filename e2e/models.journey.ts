import { expect, test } from '@playwright/test';
import { findControl, findText, openApp, openTab, pressControl, typeText } from './support/app';

test('one tap on Download leads from first run to a chat that accepts a message', async ({
  page,
}) => {
  await openApp(page, 'models/firstRun');

  await pressControl(page, /^Download/);

  await expect(findText(page, 'Your model is on its way')).toBeVisible();
  await expect(findText(page, 'Your model is on its way')).toBeHidden();
  await typeText(page, 'Message', 'Hello');
  await pressControl(page, 'Send');
  await expect(findText(page, /tokens\/s/)).toBeVisible();
});

test('a hub download survives a restart', async ({ page }) => {
  await openApp(page, 'common/freshInstall');
  await openTab(page, 'Models');
  await openTab(page, 'Hub');
  await pressControl(page, 'GGUF');
  await pressControl(page, /Assistant-3B/);
  await pressControl(page, /^Q8_0/, 'radio');
  await pressControl(page, 'Download 18 MB');
  await expect(findControl(page, 'Pause Assistant-3B')).toBeVisible();

  await page.reload();
  await openTab(page, 'Models');
  await pressControl(page, 'Resume Assistant-3B');

  await expect(findText(page, 'Chat · Q8_0 · 18 MB')).toBeVisible();
});
