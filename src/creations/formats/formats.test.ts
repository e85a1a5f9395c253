import { importModelBytes } from '../../../dev/node/importModelBytes';
import { buildDiffusionFiles } from '../../../test/models/diffusionModel';
import { listUnetShapes, SMALL_DIFFUSION_CONFIG } from '../../../test/models/diffusionShapes';
import {
  buildDepthModel,
  buildMusicFiles,
  buildUpscalerModel,
} from '../../../test/models/mediaModels';
import { buildRandomSafetensors } from '../../../test/models/randomSafetensors';
import { createTestPhone } from '../../../test/support/testPhone';
import { diffusionFormat } from './diffusionFormat';
import { musicFormat } from './musicFormat';

const diffusionFiles = buildDiffusionFiles();
const { 'unet.safetensors': unet, 'vae.safetensors': vae } = diffusionFiles;

async function importFiles(files) {
  return importModelBytes(await createTestPhone().startRuntime(), files);
}

function buildUnetWith(changes) {
  const shapes = Object.entries({ ...listUnetShapes(SMALL_DIFFUSION_CONFIG), ...changes }).filter(
    ([, shape]) => shape
  );
  return {
    ...diffusionFiles,
    'unet.safetensors': buildRandomSafetensors(Object.fromEntries(shapes)),
  };
}

function listSetNames(format, names) {
  return format
    .listFileSets(names.map(name => ({ name, sizeBytes: 1 })))
    .map(files => files.map(file => file.name));
}

it.each([
  ['diffusion', { ...diffusionFiles, 'unet.safetensors': vae, 'vae.safetensors': unet }],
  ['upscaler', { 'model.onnx': buildUpscalerModel(4) }],
  ['video', { 'model.onnx': buildDepthModel() }],
  ['music', buildMusicFiles()],
])('identifies a model of kind %s by its content', async (kind, files) => {
  expect(await importFiles(files)).toMatchObject({ status: 'ready', kind });
});

it.each([
  ['a UNet alone', 'files_missing', () => ({ 'unet.safetensors': unet })],
  [
    'a music transformer alone',
    'files_missing',
    () => ({ 'dit.onnx': buildMusicFiles()['dit.onnx'] }),
  ],
  [
    'a cut checkpoint',
    'file_truncated',
    () => ({ ...diffusionFiles, 'vae.safetensors': vae.subarray(0, -10) }),
  ],
  [
    'a cut ONNX file',
    'file_truncated',
    () => ({ 'depth.onnx': buildDepthModel().subarray(0, 900) }),
  ],
  [
    'SD 1.5',
    'unsupported_architecture',
    () => buildUnetWith({ 'down_blocks.0.attentions.0.proj_in.weight': [64, 64, 1, 1] }),
  ],
  ['a missing tensor', 'unsupported_architecture', () => buildUnetWith({ 'conv_out.bias': null })],
  ['text named as ONNX', 'not_gguf', () => ({ 'model.onnx': 'Shopping list' })],
])('marks %s incompatible with %s', async (_description, errorCode, buildFiles) => {
  expect(await importFiles(buildFiles())).toMatchObject({ status: 'incompatible', errorCode });
});

it('selects the float16 files of a diffusion repository', () => {
  const expectedNames = [
    'unet/diffusion_pytorch_model.fp16.safetensors',
    'text_encoder/model.fp16.safetensors',
    'vae/diffusion_pytorch_model.fp16.safetensors',
    'tokenizer/vocab.json',
    'tokenizer/merges.txt',
  ];

  expect(
    listSetNames(diffusionFormat, ['unet/diffusion_pytorch_model.safetensors', ...expectedNames])
  ).toEqual([expectedNames]);
});

it('offers only the music transformers that a repository has', () => {
  const names = [
    'onnx/sa3-sm-sfx/dit.onnx',
    'onnx/t5gemma/encoder.onnx',
    'onnx/same-s/dec_dynamic.onnx',
    'tokenizer.model',
  ];

  expect(listSetNames(musicFormat, names)).toEqual([names]);
});
