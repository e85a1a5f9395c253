import { test } from '@playwright/test';
import { openApp, openTab, pressControl, setPhoneState } from './support/app';
import { captureScreen } from './support/captureScreen';

test('settings', async ({ page }) => {
  await openApp(page, 'chat/history');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings', 'used by Atoll');
  await pressControl(page, /Custom instructions/);
  await pressControl(page, 'Keep answers short.');
  await captureScreen(page, 'settings-instructions', 'Add an idea');
  await pressControl(page, 'Done');
  await pressControl(page, /Clear all data/);
  await captureScreen(page, 'settings-clear', 'Delete everything');
  await pressControl(page, 'Cancel');
  await pressControl(page, /Licenses/);
  await captureScreen(page, 'settings-licenses', 'llama.cpp');
});

test('premium', async ({ page }) => {
  await openApp(page, 'common/freshInstall');
  await openTab(page, 'Settings');
  await pressControl(page, /Atoll Premium/);
  await captureScreen(page, 'premium', 'Buy for');
  for (const [nextPurchaseOutcome, expectedText] of [
    ['pending', 'waiting for approval'],
    ['canceled', 'Purchase canceled'],
    ['failed', 'couldn’t complete'],
    ['purchased', 'Premium is yours'],
  ] as const) {
    await setPhoneState(page, { nextPurchaseOutcome });
    await pressControl(page, /Buy for|Try again/);
    await captureScreen(page, `premium-${nextPurchaseOutcome}`, expectedText);
  }
});

test('premium offline', async ({ page }) => {
  await openApp(page, 'settings/offline');
  await openTab(page, 'Settings');
  await pressControl(page, /Atoll Premium/);
  await captureScreen(page, 'premium-offline', 'can’t be reached');
});
