import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { describePickedFile } from '../../dev/node/nodeFilePicker';
import { freshInstall } from '../../dev/scenarios/common';
import { creations } from '../../src/database/schema/creations';
import { launchScenario, openTab, pressControl } from '../support/launchApp';
import { computePsnr, PHOTO_PATH, readColors } from '../support/media';
import { writePickedFile } from '../support/testPhone';

/** Upscales `file` at 4× with the bundled model, and returns the path of the result. */
async function upscaleInApp(file) {
  const phone = await launchScenario(freshInstall);
  phone.state.setState({ nextPickedFiles: [file] });
  await pressControl(/^Create,/);
  await openTab('Upscale');
  await pressControl('Choose photo');
  await pressControl('4×', 'tab');
  await pressControl('Upscale photo');
  await screen.findByRole('slider', { name: 'Before and after' });
  const [{ outputPath }] = await (await phone.startRuntime()).database.select().from(creations);
  return join(phone.rootDirectory, outputPath);
}

test('check 9, upscale: a 500×400 photo at 4× is 2000×1600', async () => {
  const outputPath = await upscaleInApp(describePickedFile(PHOTO_PATH));

  expect(await sharp(outputPath).metadata()).toMatchObject({ width: 2000, height: 1600 });
});

test('check 9, upscale: the result is closer to the original than bicubic', async () => {
  const reduced = await sharp(PHOTO_PATH).resize(125).png().toBuffer();
  const bicubic = await sharp(reduced).resize(500, 400, { kernel: 'cubic' }).toBuffer();
  const original = await readColors(PHOTO_PATH);

  const outputPath = await upscaleInApp(writePickedFile('reduced.png', reduced));

  expect(computePsnr(await readColors(outputPath), original)).toBeGreaterThan(
    computePsnr(await readColors(bicubic), original)
  );
});
