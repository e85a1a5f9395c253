import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import {
  findControl,
  findText,
  openTab,
  pressControl,
  setPhoneState,
  typeText,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { choosePhoto, openCreate, openGallery, PHOTO } from './support/create';

const SUBMIT_LABEL = /^(Generate|Make video|Upscale photo|Add to queue)$/;
const TAB_NAMES = ['Image', 'Video', 'Music', 'Upscale'];

async function submitJob(page: Page, tabName: string): Promise<void> {
  await openTab(page, tabName);
  if (tabName === 'Image') await pressControl(page, 'Red kite over the sea');
  else if (tabName === 'Music') await pressControl(page, 'Upbeat funk, 110 BPM');
  else await choosePhoto(page);
  await pressControl(page, SUBMIT_LABEL);
}

test('create without models', async ({ page }) => {
  await openCreate(page, 'common/freshInstall');
  await captureScreen(page, 'create-image-no-model', 'Get an image model');
  await openCreate(page, 'create/noModels', 'Video');
  await captureScreen(page, 'create-video-no-model', 'Get a depth model');
  await openTab(page, 'Music');
  await captureScreen(page, 'create-music-no-model', 'Get a music model');
});

test('create an image', async ({ page }) => {
  await openCreate(page, 'create/freeUser');
  await captureScreen(page, 'create-image-empty', 'Describe an image');
  await typeText(page, 'Prompt', 'red kite over sea');
  await pressControl(page, /^More options/);
  await typeText(page, 'Seed', '48216');
  await captureScreen(page, 'create-image-options', 'Negative prompt');
  await pressControl(page, 'Generate');
  await captureScreen(page, 'create-image-done', 'Saved to Gallery');
});

for (const [tabName, progressText] of Object.entries({
  Image: 'Step 3 of 4',
  Video: 'Frame 34 of 75',
  Music: 'Step 6 of 8',
  Upscale: 'Upscaling',
})) {
  test(`a job of the ${tabName} tab`, async ({ page }) => {
    const prefix = `create-${tabName.toLowerCase()}`;
    await openCreate(page, 'create/stalledJobs');
    await submitJob(page, tabName === 'Image' ? 'Music' : 'Image');
    await submitJob(page, tabName);
    await captureScreen(page, `${prefix}-queued`, 'Waiting in the queue');
    // The last Cancel is that of the other tab's job, in the queue.
    await pressControl(page, 'Cancel');
    await pressControl(page, 'Dismiss');
    await findControl(page, 'Dismiss').waitFor({ state: 'hidden' });
    await findControl(page, 'Cancel').evaluate(button => button.scrollIntoView({ block: 'end' }));
    await captureScreen(page, `${prefix}-running`, progressText);
    await pressControl(page, 'Cancel');
    await captureScreen(page, `${prefix}-canceled`, 'Canceled');
  });
}

test('jobs in the gallery', async ({ page }) => {
  await openCreate(page, 'create/stalledJobs');
  await submitJob(page, 'Music');
  await submitJob(page, 'Video');
  await findText(page, 'Waiting in the queue').waitFor();
  await pressControl(page, 'Open Gallery');
  await captureScreen(page, 'gallery-jobs', 'In progress');
  await setPhoneState(page, { isForeground: false });
  await findText(page, 'Stopped when Atoll left').waitFor();
  await setPhoneState(page, { isForeground: true });
  await captureScreen(page, 'gallery-interrupted', 'Frame 34 of 75');
});

test('failed jobs', async ({ page }) => {
  await openCreate(page, 'create/failingEngines');
  for (const [index, tabName] of TAB_NAMES.entries()) {
    await submitJob(page, tabName);
    await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(index + 1);
    await captureScreen(page, `create-${tabName.toLowerCase()}-failed`, 'couldn’t finish this');
  }
  await pressControl(page, 'Open Gallery');
  await captureScreen(page, 'gallery-failed', 'couldn’t finish this');
});

test('create without Premium', async ({ page }) => {
  await openCreate(page, 'create/freeUser', 'Video, Premium');
  await captureScreen(page, 'create-premium-locked', 'Buy for');
});

test('create without enough memory', async ({ page }) => {
  await openCreate(page, 'create/lowMemory');
  await typeText(page, 'Prompt', 'red kite over sea');
  await pressControl(page, 'Generate');
  await captureScreen(page, 'create-image-refused', 'needs more memory');
});

test('create an upscale', async ({ page }) => {
  await openCreate(page, 'common/freshInstall', 'Upscale');
  await captureScreen(page, 'create-upscale-empty', 'Enlarge a small photo');
  await choosePhoto(page, Buffer.from('Not an image'));
  await captureScreen(page, 'create-upscale-unreadable', 'can’t be opened');
  await findText(page, 'can’t be opened').waitFor({ state: 'hidden' });
  await choosePhoto(page, await sharp(PHOTO).resize(2000).toBuffer());
  await captureScreen(page, 'create-upscale-reduced', 'This photo is reduced');
  await choosePhoto(page, await sharp(PHOTO).resize(150).toBuffer());
  await findText(page, 'From 150').waitFor();
  await pressControl(page, '4×', 'tab');
  await pressControl(page, 'Upscale photo');
  await captureScreen(page, 'create-upscale-done', 'Saved to Gallery');
  await setPhoneState(page, { permissionAnswer: 'denied' });
  await pressControl(page, 'Take photo');
  await findControl(page, 'Open Settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'create-camera-denied', 'The camera is off');
});

test('create a video and music', async ({ page }) => {
  await openCreate(page, 'create/ready', 'Video');
  await captureScreen(page, 'create-video-empty', 'Add camera motion');
  await choosePhoto(page);
  await captureScreen(page, 'create-video-photo', 'Change photo');
  await pressControl(page, 'Make video');
  await captureScreen(page, 'create-video-done', 'Saved to Gallery');
  await openTab(page, 'Music');
  await captureScreen(page, 'create-music-empty', 'Describe a sound');
  await pressControl(page, 'Warm piano with soft strings');
  await pressControl(page, 'Generate');
  await captureScreen(page, 'create-music-done', '0:00 / 0:15');
});

test('gallery', async ({ page }) => {
  await openGallery(page, 'common/freshInstall');
  await captureScreen(page, 'gallery-empty', 'Nothing here yet');
  await pressControl(page, 'Upscaled', 'radio');
  await captureScreen(page, 'gallery-filter-empty', 'No upscaled photos yet');
  await openGallery(page, 'create/gallery');
  await captureScreen(page, 'gallery-grid', 'Today');
  for (const [name, label] of Object.entries({
    video: 'Camera motion',
    music: /^Audio/,
    upscale: 'Upscaled photo',
  })) {
    await pressControl(page, label);
    await captureScreen(page, `gallery-detail-${name}`, 'Use these settings');
    await pressControl(page, 'Back');
  }
  await pressControl(page, 'Upscaled photo');
  await openTab(page, 'Zoom');
  await pressControl(page, 'Save to Photos');
  await captureScreen(page, 'gallery-detail-zoom-saved', 'Saved to Photos');
  await pressControl(page, 'Back');
  await pressControl(page, 'Images', 'radio');
  await findText(page, 'Saved to Photos').waitFor({ state: 'hidden' });
  await captureScreen(page, 'gallery-filtered', 'Today');
  await pressControl(page, 'Image: red kite over sea');
  await captureScreen(page, 'gallery-detail-image', '48216');
  await setPhoneState(page, { permissionStatuses: { savePhotos: 'denied' } });
  await pressControl(page, 'Save to Photos');
  await captureScreen(page, 'gallery-save-denied', 'Saving to Photos is off');
  await pressControl(page, 'Delete creation');
  await captureScreen(page, 'gallery-delete', 'Delete this creation?');
});

test('creation that was deleted', async ({ page }) => {
  await openGallery(page, 'create/stalledDeletion');
  await pressControl(page, /^Image: /);
  await pressControl(page, 'Delete creation');
  await pressControl(page, /^Delete$/);
  await captureScreen(page, 'gallery-detail-deleted', 'no longer in your Gallery');
});

test('creation that cannot be played', async ({ page }) => {
  await page.route('**/*.wav', route => route.fulfill({ body: 'Not audio' }));
  await openGallery(page, 'create/gallery');
  await pressControl(page, /^Audio/);
  await captureScreen(page, 'gallery-detail-unplayable', 'can’t be played');
});
