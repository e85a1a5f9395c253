import { test } from '@playwright/test';
import { findText, openApp, openTab, pressControl, typeText } from './support/app';
import { captureScreen } from './support/captureScreen';

test('home without a model', async ({ page }) => {
  await openApp(page, 'common/freshInstall');
  await captureScreen(page, 'home-no-model', 'Get model');
});

test('home with every model', async ({ page }) => {
  await openApp(page, 'preview/everyModel');
  await captureScreen(page, 'home-ready', 'Find a photo');
});

test('home with chats', async ({ page }) => {
  await openApp(page, 'chat/history');
  await captureScreen(page, 'home', 'Dinners this week');
});

test('launch failure', async ({ page }) => {
  await openApp(page, 'common/unreadableDatabase');
  await captureScreen(page, 'app-launch-failed', 'Atoll couldn’t start');
});

test('error boundary', async ({ page }) => {
  await openApp(page, 'common/failingQuery');
  await captureScreen(page, 'app-error', 'Something went wrong');
});

test('years of data', async ({ page }) => {
  await openApp(page, 'preview/yearsOfData');
  await pressControl(page, /^Transcribe,/);
  await captureScreen(page, 'years-transcripts', 'Dinner ideas 1000');
  await pressControl(page, 'Back');
  await pressControl(page, /^Vibecode,/);
  await captureScreen(page, 'years-vibecode', 'Your apps');
  await pressControl(page, 'Back');
  await openTab(page, 'Chats');
  await typeText(page, 'Search chats', 'boiler');
  await captureScreen(page, 'years-chats', 'boiler 999');
  await openTab(page, 'Gallery');
  await captureScreen(page, 'years-gallery', 'Last 7 days');
  await openTab(page, 'Models');
  await captureScreen(page, 'years-models', 'of models');
  await openTab(page, 'Settings');
  await findText(page, 'Atoll is open source').scrollIntoViewIfNeeded();
  await captureScreen(page, 'years-settings', 'used by Atoll');
});
