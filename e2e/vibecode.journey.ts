import { expect, test } from '@playwright/test';
import { findText, pressControl, typeText } from './support/app';
import { getAppFrame, openProject, openVibecode } from './support/vibecode';

test('creates, uses, changes and rolls back an app', async ({ page }) => {
  const app = getAppFrame(page);
  await openVibecode(page, 'empty');
  await pressControl(page, /Water tracker/);
  await app.getByText('Add a glass').click();
  await expect(app.locator('output')).toHaveText('1');

  await typeText(page, 'Describe a change', 'Raise the goal');
  await pressControl(page, 'Send');
  await expect(app.getByText('of 10 glasses')).toBeVisible();

  await pressControl(page, 'Versions');
  await pressControl(page, /Version 1/);
  await pressControl(page, 'Roll back to this version');

  await expect(findText(page, 'No network · Version 3')).toBeVisible();
  await expect(app.getByText('of 8 glasses')).toBeVisible();
  await expect(app.locator('output')).toHaveText('1');
});

test('sends a script error to the model on "Fix this"', async ({ page }) => {
  await openProject(page, 'Streak counter');

  await pressControl(page, 'Fix this');
  await expect(findText(page, 'Version 2')).toBeVisible();
  await pressControl(page, 'Versions');

  await expect(
    findText(page, 'Fix this error: ReferenceError: showStreak is not defined (app.js, line 15)')
  ).toBeVisible();
});
