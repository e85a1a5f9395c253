import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DIFFUSION_CASES } from '../../../../test/models/diffusionCases';
import { buildDiffusionFiles, DIFFUSION_FILE_PATHS } from '../../../../test/models/diffusionModel';
import { computeMaxDifference, createPipeline, readColors } from '../../../../test/support/media';
import { listEulerSteps } from './eulerSampler';
import { generateImage } from './generateImage';

const REFERENCE_PATH = join(__dirname, '../../../../test/fixtures/create/diffusers-reference.png');
const QUICK_REQUEST = {
  prompt: 'red kite',
  negativePrompt: '',
  stepCount: 2,
  seed: 1,
  width: 64,
  height: 64,
};
const files = buildDiffusionFiles();

async function generatePng(request, pipeline = createPipeline(files)) {
  await generateImage(pipeline.dependencies, DIFFUSION_FILE_PATHS, request, pipeline.task);
  return readFileSync(pipeline.absoluteOutputPath);
}

it('matches diffusers within one color level, with guidance', async () => {
  const png = await generatePng(DIFFUSION_CASES.small.request);

  expect(
    computeMaxDifference(await readColors(png), await readColors(REFERENCE_PATH))
  ).toBeLessThanOrEqual(1);
});

it('gives the same image only for the same seed', async () => {
  const png = await generatePng(QUICK_REQUEST);

  expect(png.equals(await generatePng(QUICK_REQUEST))).toBe(true);
  expect(png.equals(await generatePng({ ...QUICK_REQUEST, seed: 2 }))).toBe(false);
});

it('writes a preview after each step', async () => {
  const pipeline = createPipeline(files);

  await generatePng(QUICK_REQUEST, pipeline);

  const previewPaths = pipeline.task.onProgress.mock.calls.flatMap(
    ([progress]) => progress.previewPath ?? []
  );
  const previews = await Promise.all(
    previewPaths.map(pipeline.dependencies.imageCodec.decodeImage)
  );
  expect(previews.map(preview => preview.width)).toEqual([8, 8]);
});

it('stops before the next step when aborted', async () => {
  const pipeline = createPipeline(files);
  pipeline.task.onProgress.mockImplementation(() => pipeline.controller.abort());

  await expect(generatePng(QUICK_REQUEST, pipeline)).rejects.toMatchObject({ code: 'aborted' });
  expect(pipeline.task.onProgress).toHaveBeenCalledTimes(1);
});

it('has the timesteps and sigmas of SD-Turbo for four steps', () => {
  expect(listEulerSteps(4).map(({ timestep, sigma }) => [timestep, sigma.toFixed(4)])).toEqual([
    [999, '14.6146'],
    [749, '4.0817'],
    [499, '1.6129'],
    [249, '0.6932'],
  ]);
});
