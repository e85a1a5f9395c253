import { test, type Page } from '@playwright/test';
import {
  findControl,
  findText,
  openApp,
  openTab,
  pickFiles,
  pressControl,
  setPhoneState,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { searchHub } from './support/models';

async function openLibrary(
  page: Page,
  scenario: string,
  tabName: string = 'On this phone'
): Promise<void> {
  await openApp(page, scenario);
  await openTab(page, 'Models');
  await openTab(page, tabName);
}

test('first run', async ({ page }) => {
  await openApp(page, 'models/firstRunOnSlowHub');
  await captureScreen(page, 'first-run', 'Picked for this phone');
  await setPhoneState(page, { isOnline: false });
  await captureScreen(page, 'first-run-offline', 'Needs internet');
  await setPhoneState(page, { isOnline: true, isMetered: true });
  await pressControl(page, /^Download/);
  await captureScreen(page, 'models-mobile-data', 'Use mobile data?');
  await pressControl(page, 'Use mobile data');
  await captureScreen(page, 'first-run-downloading', /left$/);
});

test('first run on a hub that refuses access', async ({ page }) => {
  await openApp(page, 'models/firstRunOnGatedHub');
  await pressControl(page, /^Download/);
  await captureScreen(page, 'first-run-gated', 'terms on the hub first');
});

test('empty library and suggestions', async ({ page }) => {
  await openLibrary(page, 'common/freshInstall');
  await captureScreen(page, 'models-empty', 'No models yet');
  await pressControl(page, 'See suggested models');
  await captureScreen(page, 'models-suggested', 'Best for this phone');
  await setPhoneState(page, { isOnline: false });
  await captureScreen(page, 'models-suggested-offline', 'Needs internet');
  await openTab(page, 'Hub');
  await captureScreen(page, 'hub-offline', 'Needs internet');
});

test('library with usable and unusable models', async ({ page }) => {
  await openLibrary(page, 'models/library');
  await captureScreen(page, 'models-library', 'Not a GGUF model');
  await pressControl(page, /Sample 1.7B/);
  await captureScreen(page, 'models-detail', 'Context length');
  await pressControl(page, /More options/);
  await findControl(page, 'Delete').scrollIntoViewIfNeeded();
  await captureScreen(page, 'models-sampling', 'Repeat penalty');
  await pressControl(page, 'Delete');
  await captureScreen(page, 'models-delete', 'Your chats stay');
});

test('import in progress', async ({ page }) => {
  await openLibrary(page, 'models/stalledImport');
  await pickFiles(page, 'Import a model file', { 'story-writer-Q4_K_M.gguf': Buffer.alloc(20e6) });
  await captureScreen(page, 'models-importing', '12 MB of 20 MB');
});

test('downloads', async ({ page }) => {
  await openLibrary(page, 'models/downloads');
  await pressControl(page, 'Resume Qwen3 4B');
  await captureScreen(page, 'models-downloading', /left$/);
});

test('stopped downloads', async ({ page }) => {
  await openLibrary(page, 'models/stoppedDownloads');
  await captureScreen(page, 'models-stopped', /Failed at/);
  await pressControl(page, 'Resume Qwen3 VL 2B');
  await captureScreen(page, 'models-token', 'This model is gated');
});

test('too little free space', async ({ page }) => {
  await openLibrary(page, 'models/fullDisk', 'Suggested');
  await pressControl(page, 'Download Qwen3 4B');
  await captureScreen(page, 'models-no-space', 'Not enough free space');
});

test('hub search and network activity', async ({ page }) => {
  await openLibrary(page, 'common/freshInstall', 'Hub');
  await captureScreen(page, 'hub-start', 'Find more models');
  await searchHub(page, 'zzz');
  await captureScreen(page, 'hub-no-results', 'No models found');
  await searchHub(page, 'samples');
  await captureScreen(page, 'hub-results', 'Gated');
  await pressControl(page, /Research-4B/);
  await captureScreen(page, 'hub-gated', 'terms on the hub first');
  await pressControl(page, 'Close');
  await pressControl(page, /Training-Checkpoint/);
  await captureScreen(page, 'hub-no-files', 'No files that Atoll can run');
  await pressControl(page, 'Close');
  await pressControl(page, /Assistant-3B/);
  await captureScreen(page, 'hub-files', 'Recommended for this phone');
  await pressControl(page, 'Download 10 MB');
  await findText(page, 'Default').waitFor();
  await openTab(page, 'Settings');
  await pressControl(page, /Network Activity/);
  await captureScreen(page, 'network-activity', 'Hub search');
});

test('hub failure', async ({ page }) => {
  await openLibrary(page, 'models/unreachableHub', 'Hub');
  await searchHub(page, 'qwen');
  await captureScreen(page, 'hub-error', 'Couldn’t search the hub');
});

test('settings rows and Get model', async ({ page }) => {
  await openApp(page, 'models/library');
  await openTab(page, 'Settings');
  await pressControl(page, /Network Activity/);
  await captureScreen(page, 'network-activity-empty', 'Whenever Atoll goes online');
  await pressControl(page, 'Back');
  await pressControl(page, /Hub token/);
  await captureScreen(page, 'hub-token', 'Access token');
  await pressControl(page, 'Close');
  await pressControl(page, /Default models/);
  await captureScreen(page, 'default-models', 'Speech to text');
  await pressControl(page, /^Memory/);
  await captureScreen(page, 'get-model', 'Picked for this phone');
  await pressControl(page, 'Back');
  await pressControl(page, /^Speech to text/);
  await captureScreen(page, 'get-model-own', 'Bring your own model');
});

test('a model that crashed the app', async ({ page }) => {
  await openApp(page, 'models/crashedModel');
  await openTab(page, 'Models');
  await pressControl(page, /Switched off/);
  await captureScreen(page, 'models-crashed', 'Switch on');
});
