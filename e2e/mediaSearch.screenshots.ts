import { test } from '@playwright/test';
import {
  findControl,
  findText,
  openApp,
  pressControl,
  setPhoneState,
  typeText,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import {
  chooseVideo,
  openMediaSearch,
  openVideoFinder,
  startIndexing,
} from './support/mediaSearch';
import { deleteModelElsewhere } from './support/models';

test('media search and a photo', async ({ page }) => {
  await openMediaSearch(page, 'ready');
  await captureScreen(page, 'media-search-first-run', 'Find a photo by describing it');
  await pressControl(page, 'Allow Photos access');
  await captureScreen(page, 'media-search-ready', /66 photos searchable/);
  await typeText(page, 'Describe a photo', 'giraffe');
  await captureScreen(page, 'media-search-no-match', 'No good match');
  await pressControl(page, 'Show closest photos');
  await captureScreen(page, 'media-search-closest', 'Closest photos');
  await typeText(page, 'Describe a photo', 'beach');
  await captureScreen(page, 'media-search-results', 'Best matches first');
  await page
    .getByRole('button', { name: /^Photo from/ })
    .first()
    .click();
  await findControl(page, 'Share').click({ trial: true });
  await captureScreen(page, 'media-search-photo', 'Ask about this');
  await pressControl(page, 'Find similar');
  await captureScreen(page, 'media-search-similar', 'Most similar first');
  await setPhoneState(page, { permissionStatuses: { photos: 'denied' }, isForeground: false });
  await setPhoneState(page, { isForeground: true });
  await captureScreen(page, 'media-search-similar-empty', 'No similar photos');
  await pressControl(page, 'Back');
  await captureScreen(page, 'media-search-photo-removed', 'Photo removed');
});

test('media search while indexing', async ({ page }) => {
  await startIndexing(page, 'slowModel');
  await captureScreen(page, 'media-search-indexing', /s left/);
  await pressControl(page, 'sunset');
  await captureScreen(page, 'media-search-indexing-results', 'Best matches first');
  await pressControl(page, 'Pause');
  await typeText(page, 'Describe a photo', 'giraffe');
  await captureScreen(page, 'media-search-paused', 'No good match yet');
});

test('media search with some or no access', async ({ page }) => {
  await startIndexing(page, 'denied');
  await captureScreen(page, 'media-search-denied', 'Photos access is off');
  await startIndexing(page, 'limited');
  await captureScreen(page, 'media-search-limited', /5 photos searchable/);
  await startIndexing(page, 'noPhotos');
  await captureScreen(page, 'media-search-empty', 'No photos yet');
  await startIndexing(page, 'cloudPhotos');
  await captureScreen(page, 'media-search-skipped', /3 photos skipped/);
  await page
    .getByRole('button', { name: /^Photo from/ })
    .first()
    .click();
  await captureScreen(page, 'media-search-photo-preview', /Only a small preview/);
});

test('a photo that has left the phone', async ({ page }) => {
  await startIndexing(page, 'offloadedPhotos');
  await findText(page, /3 photos searchable/).waitFor();
  await page
    .getByRole('button', { name: /^Photo from/ })
    .first()
    .click();
  await captureScreen(page, 'media-search-photo-unavailable', 'Photo unavailable');
});

test('media search with a failing model', async ({ page }) => {
  await startIndexing(page, 'failingModel');
  await captureScreen(page, 'media-search-indexing-failed', /Indexing stopped/);
  await pressControl(page, 'beach');
  await captureScreen(page, 'media-search-failed', 'Couldn’t search');
});

test('media search without a model', async ({ page }) => {
  await openApp(page, 'common/sampleModels');
  await pressControl(page, /^Media Search,/);
  await captureScreen(page, 'media-search-get-model', 'BGE-VL Base');
  await pressControl(page, 'Download BGE-VL Base');
  await captureScreen(page, 'media-search-model-ready', 'Ready');
});

test('media search after its model was deleted', async ({ page }) => {
  await openApp(page, 'mediaSearch/ready');
  await findText(page, 'Find a photo').waitFor();
  await deleteModelElsewhere(page, /Sample photo search/);
  await pressControl(page, /^Media Search,/);
  await captureScreen(page, 'media-search-no-model', 'Get a photo search model');
});

test('video moments', async ({ page }) => {
  await openVideoFinder(page, 'slowModel');
  await captureScreen(page, 'video-moments-start', 'Jump to the moment');
  await chooseVideo(page, 'This is not a video.');
  await captureScreen(page, 'video-moments-unsupported', /can’t read this video/);
  await chooseVideo(page);
  await captureScreen(page, 'video-moments-scanning', '12 of 60 frames');
  await pressControl(page, 'Cancel');
  await typeText(page, 'Describe a moment', 'beach');
  await captureScreen(page, 'video-moments-canceled', /Best match/);
  await pressControl(page, 'Resume');
  await findText(page, /of 60 frames/).waitFor({ state: 'hidden', timeout: 60_000 });
  await typeText(page, 'Describe a moment', 'sunset');
  await pressControl(page, 'Play from 0:21');
  await captureScreen(page, 'video-moments-results', '2 moments');
  await typeText(page, 'Describe a moment', 'giraffe');
  await captureScreen(page, 'video-moments-no-match', 'No good match');
  await pressControl(page, 'Show closest moments');
  await captureScreen(page, 'video-moments-closest', 'Closest moments');
});
