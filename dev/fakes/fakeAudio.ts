import { join } from 'node:path';
import {
  SAMPLE_RATE,
  type AudioDecoder,
  type CaptureOptions,
  type Microphone,
} from '../../src/native';
import { joinSamples } from '../../src/speech/audio/samples';
import { openWavReader } from '../../src/speech/audio/wavReader';
import { createNodeFileSystem } from '../node/nodeFileSystem';

const CLIP_DIRECTORY = join(__dirname, '../../test/fixtures/speech');
const BLOCK_LENGTH = 1536;

export async function readClip(name: 'question' | 'word' | 'german'): Promise<Float32Array> {
  const reader = await openWavReader(createNodeFileSystem(CLIP_DIRECTORY), `${name}.wav`);
  return reader!.readSamples(0, Infinity);
}

export function createSilence(durationSec: number): Float32Array {
  return new Float32Array(durationSec * SAMPLE_RATE);
}

export interface ManualMicrophone {
  microphone: Microphone;
  isCapturing(): boolean;
  /** Delivers `samples` at once, in the blocks that a phone would. */
  playSamples(...samples: Float32Array[]): void;
  interruptCapture(): void;
}

export function createManualMicrophone(cancelsEcho: boolean = false): ManualMicrophone {
  let listener: CaptureOptions | undefined;
  return {
    isCapturing: () => listener !== undefined,
    interruptCapture: () => listener?.onInterruption(),
    playSamples(...parts) {
      const samples = joinSamples(parts);
      for (let index = 0; index < samples.length; index += BLOCK_LENGTH)
        listener?.onSamples(samples.slice(index, index + BLOCK_LENGTH));
    },
    microphone: {
      async startCapture(options) {
        listener = options;
        return {
          status: 'started',
          capture: { cancelsEcho, release: async () => (listener = undefined) },
        };
      },
    },
  };
}

/** Hears one spoken question in real time, and then silence. A recording hears it repeatedly. */
export function createSampleMicrophone(leadingSilenceSec: number = 0.5): Microphone {
  return {
    async startCapture({ mode, onSamples }) {
      const clip = joinSamples([createSilence(leadingSilenceSec), await readClip('question')]);
      let index = 0;
      const timer = setInterval(
        () => {
          const block = new Float32Array(BLOCK_LENGTH);
          block.set(clip.subarray(index, index + BLOCK_LENGTH));
          index = mode === 'recording' && index > clip.length ? 0 : index + BLOCK_LENGTH;
          onSamples(block);
        },
        (BLOCK_LENGTH * 1000) / SAMPLE_RATE
      ).unref();
      return {
        status: 'started',
        capture: { cancelsEcho: false, release: async () => clearInterval(timer) },
      };
    },
  };
}

/** Decodes every file with the extension of compressed audio to the sample question, in stereo. */
export function createFakeAudioDecoder(onSampleResponse?: () => void): AudioDecoder {
  return {
    async readDurationSec(path) {
      if (!/\.(mp3|m4a|ogg|opus)$/.test(path)) throw new Error(`${path} has no audio extension`);
      return (await readClip('question')).length / SAMPLE_RATE;
    },
    async decodeChannels() {
      onSampleResponse?.();
      const clip = await readClip('question');
      return [clip, clip];
    },
  };
}
