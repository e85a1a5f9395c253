import sharp from 'sharp';
import { buildDepthModel } from '../../../../test/models/mediaModels';
import { createPipeline } from '../../../../test/support/media';
import { CAMERA_MOVES } from '../../media';
import { renderVideo } from './renderVideo';

const SIZE = { width: 256, height: 64 };
const FAR_ROW = 8;
const NEAR_ROW = 56;

/** Red rises from 0 to 255 across the photo, so it tells which column a pixel came from. */
function createColumnRamp() {
  const pixels = Buffer.alloc(SIZE.width * SIZE.height * 3).map((_value, index) =>
    index % 3 === 0 ? (index / 3) % 256 : 128
  );
  return sharp(pixels, { raw: { ...SIZE, channels: 3 } })
    .png()
    .toBuffer();
}

async function renderFrames(move, depthModel = buildDepthModel()) {
  const { dependencies, task } = createPipeline(
    { photo: await createColumnRamp(), depthModel },
    'output.mp4'
  );
  const frames = [];
  dependencies.imageCodec.encodeImage = async frame => frames.push(frame);
  await renderVideo(
    dependencies,
    { weights: 'depthModel' },
    { ...SIZE, sourcePath: 'photo', durationSec: 0.4, move },
    task
  );
  return { frames, encodeVideo: dependencies.videoEncoder.encodeVideo };
}

function getSourceColumn({ pixels, width }, row, column) {
  return pixels[(row * width + column) * 4];
}

it.each([518, 256])('moves near pixels more than far ones, with depth of size %i', async length => {
  const { frames } = await renderFrames('pan_right', buildDepthModel(length));

  const [farShift, nearShift] = [FAR_ROW, NEAR_ROW].map(
    row => getSourceColumn(frames.at(-1), row, 128) - getSourceColumn(frames[0], row, 128)
  );

  expect(farShift).toBeGreaterThan(0);
  expect(nearShift).toBeGreaterThan(3 * farShift);
});

it.each(CAMERA_MOVES)('has no empty or smeared border during %s', async move => {
  const { frames } = await renderFrames(move);

  for (const frame of frames) {
    expect(getSourceColumn(frame, NEAR_ROW, 0)).toBeLessThan(getSourceColumn(frame, NEAR_ROW, 2));
    expect(getSourceColumn(frame, NEAR_ROW, 253)).toBeLessThan(
      getSourceColumn(frame, NEAR_ROW, 255)
    );
    expect(frame.pixels.every((value, index) => index % 4 !== 1 || value === 128)).toBe(true);
  }
});

it('passes one frame for each 40 ms to the encoder', async () => {
  const { encodeVideo } = await renderFrames('orbit');

  expect(encodeVideo).toHaveBeenCalledWith(
    expect.objectContaining({ length: 10 }),
    25,
    'output.mp4'
  );
});
