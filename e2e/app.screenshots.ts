import { test } from '@playwright/test';
import { openApp } from './support/app';
import { captureScreen } from './support/captureScreen';

test('home without a model', async ({ page }) => {
  await openApp(page, 'common/freshInstall');
  await captureScreen(page, 'home-no-model', 'Get model');
});

test('home with every model', async ({ page }) => {
  await openApp(page, 'preview/everyModel');
  await captureScreen(page, 'home-ready', 'Photos and videos');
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
