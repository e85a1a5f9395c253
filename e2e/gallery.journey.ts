import { expect, test } from '@playwright/test';
import { findControl, findText, pressControl } from './support/app';
import { openGallery } from './support/create';

test('mounts few cells while it scrolls through 5,000 creations', async ({ page }) => {
  await openGallery(page, 'create/largeGallery');
  const cells = page.getByRole('button', { name: /^Image: / });
  await cells.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 300_000);
    const scrollTop = await cells.first().evaluate(cell => {
      let element = cell.parentElement;
      while (element.scrollTop === 0 && element.parentElement) element = element.parentElement;
      return element.scrollTop;
    });
    // 1,667 rows of at least 100 points.
    expect(scrollTop).toBeGreaterThan(166_000);
  }).toPass({ intervals: [100] });

  expect(await cells.count()).toBeLessThan(80);
});

test('zooms an image with a pinch', async ({ page }) => {
  await openGallery(page, 'create/gallery');
  await pressControl(page, 'Image: red kite over sea');
  const image = page.getByLabel('red kite over sea', { exact: true });
  const { width, y, height } = await image.boundingBox();
  const session = await page.context().newCDPSession(page);

  for (let distance = 20; distance <= 120; distance += 10) {
    const touchPoints = [-distance, distance].map((offset, id) => ({
      id,
      x: 195 + offset,
      y: y + height / 2,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
});

test('seeks and plays audio', async ({ page }) => {
  await openGallery(page, 'create/gallery');
  await pressControl(page, /^Audio/);
  await findText(page, '0:00 / 0:15').waitFor();

  await findControl(page, 'Playback position', 'slider').click();
  await pressControl(page, 'Play');

  await expect(findText(page, /^0:(08|09|1\d) \/ 0:15/)).toBeVisible();
});
