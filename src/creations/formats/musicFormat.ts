import {
  assertSelfContained,
  listFileSet,
  readOnnxFiles,
  requireFiles,
  type ModelFormat,
  type OnnxFile,
} from '../../models';

const SHARED_FILE_PATTERNS = [
  /t5gemma\/encoder\.onnx$/,
  /same-s\/dec[^/]*\.onnx$/,
  /tokenizer\.model$/,
];
// The publisher's fp8 variants need a GPU.
const TRACK_PATTERN = /sa3-sm-music\/dit(?!_fp8)[^/]*\.onnx$/;
const EFFECT_PATTERN = /sa3-sm-sfx\/dit(?!_fp8)[^/]*\.onnx$/;

function hasInput({ inputs }: OnnxFile, name: string): boolean {
  return inputs.some(input => input.name === name);
}

export const musicFormat: ModelFormat = {
  id: 'stable_audio_onnx',
  kinds: ['music'],
  filesHint:
    'Stable Audio 3 Small: the encoder, dit and decoder .onnx files, with tokenizer.model. Put “sfx” in the name of the dit file for sound effects.',
  listFileSets: files =>
    [[TRACK_PATTERN, EFFECT_PATTERN], [TRACK_PATTERN], [EFFECT_PATTERN]].flatMap(patterns =>
      listFileSet(files, [...patterns, ...SHARED_FILE_PATTERNS])
    ),
  async inspectFiles(files, fileSystem) {
    const graphs = await readOnnxFiles(files, fileSystem);
    const transformers = graphs.filter(graph => hasInput(graph, 't5_hidden'));
    if (transformers.length === 0) return null;
    graphs.forEach(assertSelfContained);

    const transformerEntries = transformers.map(({ file }) => [
      /sfx/i.test(file.name) ? 'effect' : 'track',
      file,
    ]);
    const filesByRole = requireFiles({
      ...Object.fromEntries(transformerEntries),
      textEncoder: graphs.find(graph => hasInput(graph, 'input_ids'))?.file,
      decoder: graphs.find(graph => hasInput(graph, 'latent'))?.file,
      tokenizer: files.find(file => /\.model$/i.test(file.name)),
    });
    return { kind: 'music', name: null, quant: null, contextLength: null, filesByRole };
  },
};
