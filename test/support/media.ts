import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { createNodeBundledModels } from '../../dev/node/nodeBundledModels';
import { createNodeFileSystem } from '../../dev/node/nodeFileSystem';
import { createNodeImageCodec } from '../../dev/node/nodeImageCodec';
import { createNodeOnnxBinding } from '../../dev/node/nodeOnnxBinding';
import { createTemporaryDirectory } from './testPhone';

export const PHOTO_PATH = join(__dirname, '../fixtures/create/coffee.jpg');

/** The real dependencies of a pipeline, in a directory that holds `files`. */
export function createPipeline(files = {}, outputPath = 'output.png') {
  const directory = createTemporaryDirectory();
  mkdirSync(join(directory, 'temporary'));
  for (const [fileName, content] of Object.entries(files))
    writeFileSync(join(directory, fileName), content);
  const controller = new AbortController();
  return {
    controller,
    absoluteOutputPath: join(directory, outputPath),
    dependencies: {
      bundledModels: createNodeBundledModels(),
      fileSystem: createNodeFileSystem(directory),
      imageCodec: createNodeImageCodec(directory),
      onnx: createNodeOnnxBinding(),
      videoEncoder: { encodeVideo: jest.fn() },
    },
    task: {
      outputPath,
      temporaryDirectory: 'temporary',
      signal: controller.signal,
      onProgress: jest.fn(),
    },
  };
}

export function readColors(image) {
  return sharp(image).removeAlpha().raw().toBuffer();
}

export function computeMaxDifference(actual, expected) {
  expect(actual.length).toBe(expected.length);
  const { abs, max } = Math;
  return actual.reduce((largest, value, index) => max(largest, abs(value - expected[index])), 0);
}

export function computePsnr(actual, expected) {
  const squaredError = actual.reduce(
    (sum, value, index) => sum + (value - expected[index]) ** 2,
    0
  );
  return 10 * Math.log10((255 ** 2 * actual.length) / squaredError);
}

export function listCreationFiles({ rootDirectory }) {
  return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && /\/creations\/(?!picked)/.test(entry.parentPath))
    .map(entry => entry.name);
}
