import { test } from '@playwright/test';
import { openApp, openTab, pickFiles, pressControl } from './support/app';
import { captureScreen } from './support/captureScreen';

test('empty library', async ({ page }) => {
  await openApp(page, 'common/freshInstall');
  await openTab(page, 'Models');
  await captureScreen(page, 'models-empty', 'No models yet');
});

test('library with usable and unusable models', async ({ page }) => {
  await openApp(page, 'models/library');
  await openTab(page, 'Models');
  await captureScreen(page, 'models-library', 'Not a GGUF model');
  await pressControl(page, 'Options for Sample 14B');
  await captureScreen(page, 'models-options', 'Set as default');
  await pressControl(page, 'Delete');
  await captureScreen(page, 'models-delete', 'Your chats stay');
});

test('import in progress', async ({ page }) => {
  await openApp(page, 'models/stalledImport');
  await openTab(page, 'Models');
  await pickFiles(page, 'Import a model file', { 'story-writer-Q4_K_M.gguf': Buffer.alloc(20e6) });
  await captureScreen(page, 'models-importing', '12 MB of 20 MB');
});
