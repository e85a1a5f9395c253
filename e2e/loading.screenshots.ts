import { test, type Page } from '@playwright/test';
import {
  findControl,
  findText,
  openApp,
  openTab,
  pressControl,
  stallBackend,
  typeText,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { startIndexing } from './support/mediaSearch';
import { searchHub } from './support/models';

function captureLoading(page: Page, name: string): Promise<void> {
  return captureScreen(page, `loading-${name}`, findControl(page, 'Loading', 'progressbar'));
}

test('launch', async ({ page }) => {
  await openApp(page, 'common/stalledLaunch');
  await captureScreen(page, 'loading-launch', page.locator('svg'));
});

test('screens that read the database', async ({ page }) => {
  await openApp(page, 'preview/everyModel');
  await findText(page, 'Find a photo').waitFor();
  await stallBackend(page);
  for (const [name, control] of Object.entries({
    chat: 'Ask anything',
    'media-search': /^Media Search,/,
    transcribe: /^Transcribe,/,
  })) {
    await pressControl(page, control);
    await captureLoading(page, name);
    await pressControl(page, 'Back');
  }
  for (const tabName of ['Chats', 'Gallery', 'Models', 'Settings']) {
    await openTab(page, tabName);
    await findControl(page, 'Loading', 'progressbar').scrollIntoViewIfNeeded();
    await captureLoading(page, tabName.toLowerCase());
  }
});

test('hub', async ({ page }) => {
  await openApp(page, 'common/freshInstall');
  await openTab(page, 'Models');
  await openTab(page, 'Hub');
  await searchHub(page, 'samples');
  await findText(page, 'Gated').waitFor();
  await stallBackend(page);
  await pressControl(page, /Assistant-3B/);
  await captureLoading(page, 'hub-files');
  await pressControl(page, 'Close');
  await findText(page, 'License:').waitFor({ state: 'hidden' });
  await searchHub(page, 'qwen');
  await captureLoading(page, 'hub-search');
  await openTab(page, 'Suggested');
  await pressControl(page, 'Download Qwen3 4B');
  await captureScreen(page, 'loading-download', findControl(page, /^Starting/, 'progressbar'));
});

test('photo search', async ({ page }) => {
  await startIndexing(page, 'limited');
  await findText(page, /5 photos searchable/).waitFor();
  await stallBackend(page);
  await typeText(page, 'Describe a photo', 'beach');
  await captureLoading(page, 'photo-results');
});
