import type { OnnxTensor } from '../../inference/onnx/onnxBinding';
import { getTensorData, openOnnxSession } from '../../inference/onnx/onnxSession';
import { SAMPLE_RATE } from '../../native';
import { joinSamples } from '../audio/samples';
import type { SpeechDependencies } from '../speechDependencies';
import {
  createSpeechSegmenter,
  FRAME_LENGTH,
  type SegmenterOptions,
  type SpeechChunk,
  type SpeechSegmenter,
} from './speechSegmenter';

const MODEL_FILE_NAME = 'silero-vad.onnx';
/** Silero takes the end of the previous frame before each new one. */
const CONTEXT_LENGTH = 64;
const STATE_SHAPE = [2, 1, 128];

export interface SpeechDetector extends Omit<SpeechSegmenter, 'addFrame'> {
  /** Returns the chunks of speech that `samples` completes. Calls must not overlap. */
  addSamples(samples: Float32Array): Promise<SpeechChunk[]>;
  release(): Promise<void>;
}

/** Finds speech in a stream of samples with the Silero voice activity model. */
export async function openSpeechDetector(
  { bundledModels, onnx }: Pick<SpeechDependencies, 'bundledModels' | 'onnx'>,
  options: SegmenterOptions
): Promise<SpeechDetector> {
  const session = await openOnnxSession(
    onnx,
    await bundledModels.resolveModelPath(MODEL_FILE_NAME)
  );
  const segmenter = createSpeechSegmenter(options);
  const sampleRate = { data: BigInt64Array.of(BigInt(SAMPLE_RATE)), shape: [] };
  let state: OnnxTensor = { data: new Float32Array(2 * 128), shape: STATE_SHAPE };
  let unread: Float32Array = new Float32Array(CONTEXT_LENGTH);

  async function scoreWindow(data: Float32Array): Promise<number> {
    const input = { data, shape: [1, data.length] };
    const [probability, nextState] = await session.run({ input, state, sr: sampleRate });
    state = nextState;
    return getTensorData(probability, Float32Array)[0];
  }

  return {
    hasSpeech: segmenter.hasSpeech,
    takeChunk: segmenter.takeChunk,
    release: () => session.release(),
    async addSamples(samples) {
      const chunks: SpeechChunk[] = [];
      unread = joinSamples([unread, samples]);
      while (unread.length >= CONTEXT_LENGTH + FRAME_LENGTH) {
        const window = unread.slice(0, CONTEXT_LENGTH + FRAME_LENGTH);
        unread = unread.subarray(FRAME_LENGTH);
        const chunk = segmenter.addFrame(
          window.subarray(CONTEXT_LENGTH),
          await scoreWindow(window)
        );
        if (chunk) chunks.push(chunk);
      }
      return chunks;
    },
  };
}
