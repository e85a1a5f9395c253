import { readSafetensorsIndex, type SafetensorsIndex } from '../../inference/onnx/safetensors';
import {
  convertToModelErrors,
  listFileSet,
  ModelError,
  requireFiles,
  type LocalFile,
  type ModelFormat,
} from '../../models';
import type { FileSystem } from '../../native';

const UNET_KEY = 'down_blocks.0.attentions.0.proj_in.weight';
const TEXT_ENCODER_KEY = 'text_model.final_layer_norm.weight';
const VAE_KEY = 'decoder.conv_in.weight';
/** SDXL has this extra conditioning. */
const SDXL_KEY = 'add_embedding.linear_1.weight';
const SMALLEST_LATENT_SIZE = { width: 8, height: 8 };

type Checkpoint = SafetensorsIndex & { file: LocalFile };

async function readCheckpoints(files: LocalFile[], fileSystem: FileSystem): Promise<Checkpoint[]> {
  const checkpoints: Checkpoint[] = [];
  for (const file of files) {
    const index = await readSafetensorsIndex(fileSystem, file.localPath);
    if (index) checkpoints.push({ ...index, file });
  }
  return checkpoints;
}

/** Building a graph throws if a tensor is missing. */
async function assertRunnable(
  unet: Checkpoint,
  textEncoder: Checkpoint,
  vae: Checkpoint
): Promise<void> {
  // SD 1.5 has convolutions here, and another number of attention heads.
  const hasLinearProjection = unet.entries.get(UNET_KEY)?.shape.length === 2;
  const latentChannelCount = unet.entries.get('conv_in.weight')?.shape[1];
  if (!hasLinearProjection || latentChannelCount !== 4 || unet.entries.has(SDXL_KEY)) {
    throw new ModelError(
      'unsupported_architecture',
      'The UNet does not have the layout of SD-Turbo'
    );
  }
  const { CheckpointGraph } = await import('../../inference/onnx/checkpointGraph');
  (await import('../../inference/onnx/diffusion/unetGraph')).addUnet(
    new CheckpointGraph(unet),
    SMALLEST_LATENT_SIZE
  );
  (await import('../../inference/onnx/diffusion/textEncoderGraph')).addTextEncoder(
    new CheckpointGraph(textEncoder)
  );
  (await import('../../inference/onnx/diffusion/decoderGraph')).addDecoder(
    new CheckpointGraph(vae),
    SMALLEST_LATENT_SIZE
  );
}

export const diffusionFormat: ModelFormat = {
  id: 'diffusion_safetensors',
  kinds: ['diffusion'],
  filesHint:
    'An SD-Turbo model: the unet, text_encoder and vae .safetensors files, with vocab.json and merges.txt.',
  listFileSets: files =>
    files.some(file => file.name.startsWith('text_encoder_2/'))
      ? []
      : listFileSet(files, [
          /^unet\/.*\.fp16\.safetensors$/,
          /^text_encoder\/.*\.fp16\.safetensors$/,
          /^vae\/.*\.fp16\.safetensors$/,
          /^tokenizer\/vocab\.json$/,
          /^tokenizer\/merges\.txt$/,
        ]),
  inspectFiles: (files, fileSystem) =>
    convertToModelErrors(async () => {
      // The UNet and the VAE are published under the same file name, so tensors identify them.
      const checkpoints = await readCheckpoints(files, fileSystem);
      const [unet, textEncoder, vae] = [UNET_KEY, TEXT_ENCODER_KEY, VAE_KEY].map(key =>
        checkpoints.find(checkpoint => checkpoint.entries.has(key))
      );
      if (!unet && !vae) return null;

      const filesByRole = requireFiles({
        unet: unet?.file,
        textEncoder: textEncoder?.file,
        vae: vae?.file,
        vocabulary: files.find(file => /vocab[^/]*\.json$/i.test(file.name)),
        merges: files.find(file => /merges[^/]*\.txt$/i.test(file.name)),
      });
      if (unet && textEncoder && vae) await assertRunnable(unet, textEncoder, vae);
      const quant = unet?.entries.get(UNET_KEY)?.dtype ?? null;
      return { kind: 'diffusion', name: null, quant, contextLength: null, filesByRole };
    }),
};
