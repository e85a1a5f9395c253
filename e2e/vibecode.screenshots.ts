import { test } from '@playwright/test';
import { pressControl } from './support/app';
import { captureScreen } from './support/captureScreen';
import { getAppFrame, openProject, openVibecode } from './support/vibecode';

test('first use and generation', async ({ page }) => {
  await openVibecode(page, 'stalled');
  await captureScreen(page, 'vibecode-empty', 'Describe it, then use it');
  await pressControl(page, /Water tracker/);
  await captureScreen(page, 'vibecode-writing', 'querySelector');
});

test('project list', async ({ page }) => {
  await openVibecode(page, 'projects');
  await captureScreen(page, 'vibecode-list', 'Your apps');
  await pressControl(page, /^Quiz night/);
  await captureScreen(page, 'vibecode-failed', 'ran out of room');
});

test('project list without a model', async ({ page }) => {
  await openVibecode(page, 'lapsedWithoutModel');
  await captureScreen(page, 'vibecode-no-model', 'needs a model');
});

test('project', async ({ page, viewport }) => {
  await openProject(page, 'Water tracker');
  await getAppFrame(page).getByText('Add a glass').click({ clickCount: 3 });
  await captureScreen(page, 'vibecode-preview', 'No network');
  if (viewport!.width < 740) await pressControl(page, 'Code', 'tab');
  await pressControl(page, 'app.js', 'tab');
  await captureScreen(page, 'vibecode-code', 'GOAL');
  await pressControl(page, 'Edit app.js');
  await captureScreen(page, 'vibecode-editor', 'Save as new version');
  await pressControl(page, 'Back');
  await pressControl(page, 'Versions');
  await captureScreen(page, 'vibecode-versions', 'Current');
  await pressControl(page, /Version 2/);
  await captureScreen(page, 'vibecode-diff', 'Line 1');
});

test('script error', async ({ page }) => {
  await openProject(page, 'Streak counter');
  await captureScreen(page, 'vibecode-error', 'Fix this');
  await pressControl(page, 'Console');
  await captureScreen(page, 'vibecode-console', 'Loaded');
});

test('unresponsive page', async ({ page }) => {
  await openProject(page, 'Paused timer');
  await captureScreen(page, 'vibecode-unresponsive', 'isn’t responding');
  await page.evaluate('onSandboxCrash()');
  await captureScreen(page, 'vibecode-crashed', 'The preview crashed');
});
