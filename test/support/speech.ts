import { createManualMicrophone } from '../../dev/fakes/fakeAudio';
import { createFakeTts, type FakeTtsOptions } from '../../dev/fakes/fakeTts';
import { importModelBytes } from '../../dev/node/importModelBytes';
import type { NodeServices } from '../../dev/node/nodeServices';
import { importSampleSpeechModel } from '../../dev/scenarios/speech';
import type { UtteranceRequest } from '../../src/inference';
import { SAMPLE_RATE } from '../../src/native';
import { convertToInt16, joinSamples } from '../../src/speech/audio/samples';
import { buildScriptedWhisperModel } from '../models/scriptedWhisperModel';
import { encodeWav } from './encodeWav';
import { createTestPhone, writePickedFile } from './testPhone';

interface SpeechRuntimeOptions {
  overrides?: Partial<NodeServices>;
  cancelsEcho?: boolean;
  tts?: FakeTtsOptions;
  /** Runs whisper.cpp on a model that hears "hello world" in German, whatever is said. */
  usesWhisper?: boolean;
}

export async function startSpeechRuntime({
  overrides,
  cancelsEcho,
  tts,
  usesWhisper,
}: SpeechRuntimeOptions = {}) {
  const phone = createTestPhone();
  const input = createManualMicrophone(cancelsEcho);
  const utterances: UtteranceRequest[] = [];
  const runtime = await phone.startRuntime({
    microphone: input.microphone,
    tts: createFakeTts({ ...tts, onUtterance: request => utterances.push(request) }),
    ...overrides,
  });
  if (usesWhisper)
    await importModelBytes(runtime, { 'ggml-test.bin': buildScriptedWhisperModel() });
  else await importSampleSpeechModel(runtime);
  return { phone, runtime, input, utterances };
}

export function writePickedWav(...parts: Float32Array[]) {
  return writePickedFile('Meeting.wav', encodeWav(convertToInt16(joinSamples(parts))));
}

export function createNoise(durationSec: number) {
  let seed = 1;
  return Float32Array.from({ length: durationSec * SAMPLE_RATE }, () => {
    seed = (seed * 16807) % 2147483647;
    return (seed / 2147483647 - 0.5) * 0.4;
  });
}
