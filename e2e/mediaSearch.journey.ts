import { expect, test } from '@playwright/test';
import { pressControl, typeText } from './support/app';
import { chooseVideo, openVideoFinder } from './support/mediaSearch';

test('a moment of a real video plays from its second', async ({ page }) => {
  await openVideoFinder(page, 'ready');
  await chooseVideo(page);
  await typeText(page, 'Describe a moment', 'sunset');

  await pressControl(page, 'Play from 0:21');

  const readTimeSec = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(readTimeSec).toBeGreaterThan(21);
  expect(await readTimeSec()).toBeLessThan(27);
});
