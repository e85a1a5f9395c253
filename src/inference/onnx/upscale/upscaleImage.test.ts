import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { buildUpscalerModel } from '../../../../test/models/mediaModels';
import {
  computeMaxDifference,
  computePsnr,
  createPipeline,
  PHOTO_PATH,
  readColors,
} from '../../../../test/support/media';
import { upscaleImage } from './upscaleImage';

async function upscalePng(source, factor, modelBytes) {
  const pipeline = createPipeline({
    'source.png': await source.png().toBuffer(),
    ...(modelBytes && { model: modelBytes }),
  });
  await upscaleImage(
    pipeline.dependencies,
    modelBytes ? { weights: 'model' } : null,
    { sourcePath: 'source.png', factor },
    pipeline.task
  );
  return readFileSync(pipeline.absoluteOutputPath);
}

it.each([2, 4])('beats bicubic PSNR at %i× with the bundled model', async factor => {
  const reduced = await sharp(PHOTO_PATH)
    .resize(500 / factor)
    .png()
    .toBuffer();
  const original = await readColors(PHOTO_PATH);
  const bicubic = await sharp(reduced).resize(500, 400, { kernel: 'cubic' }).toBuffer();

  const upscaled = await upscalePng(sharp(reduced), factor);

  expect(computePsnr(await readColors(upscaled), original)).toBeGreaterThan(
    computePsnr(await readColors(bicubic), original) + 0.5
  );
});

it('has no seam between tiles', async () => {
  const tiled = await upscalePng(
    sharp(PHOTO_PATH).extract({ left: 0, top: 200, width: 300, height: 40 }),
    4
  );
  const untiled = await upscalePng(
    sharp(PHOTO_PATH).extract({ left: 100, top: 200, width: 160, height: 40 }),
    4
  );

  const tiledSeam = await sharp(tiled)
    .extract({ left: 4 * 140, top: 0, width: 4 * 80, height: 160 })
    .toBuffer();
  const untiledSeam = await sharp(untiled)
    .extract({ left: 4 * 40, top: 0, width: 4 * 80, height: 160 })
    .toBuffer();
  expect(
    computeMaxDifference(await readColors(tiledSeam), await readColors(untiledSeam))
  ).toBeLessThanOrEqual(1);
});

it('keeps transparency and the color of translucent pixels', async () => {
  const background = { r: 200, g: 100, b: 40, alpha: 0.5 };
  const source = sharp({ create: { width: 40, height: 40, channels: 4, background } }).extend({
    right: 40,
    background: '#0000',
  });

  const pixels = await sharp(await upscalePng(source, 2))
    .raw()
    .toBuffer();

  const middleRow = pixels.subarray(40 * 160 * 4);
  expect(
    computeMaxDifference([...middleRow.subarray(40 * 4, 41 * 4)], [200, 100, 40, 128])
  ).toBeLessThanOrEqual(3);
  expect(middleRow[120 * 4 + 3]).toBe(0);
});

it.each([
  ['a fixed input size', buildUpscalerModel(2, [1, 3, 64, 64])],
  ['another factor', buildUpscalerModel(4)],
])('gives the requested size with a model that has %s', async (_description, modelBytes) => {
  const upscaled = await upscalePng(sharp(PHOTO_PATH).resize(101, 37), 2, modelBytes);

  expect(await sharp(upscaled).metadata()).toMatchObject({ width: 202, height: 74 });
  expect((await sharp(upscaled).stats()).isOpaque).toBe(true);
});
