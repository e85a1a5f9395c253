import { createId } from '../../src/common';
import type { SpeechSegment } from '../../src/inference';
import type { Model } from '../../src/models';
import type { Runtime } from '../../src/runtime';
import { appendSegments, insertTranscript, type Transcript } from '../../src/speech';
import { joinSamples } from '../../src/speech/audio/samples';
import { appendWavSamples, createWavFile } from '../../src/speech/audio/wavWriter';
import { createManualMicrophone, createSilence, readClip } from '../fakes/fakeAudio';
import { createFakeLlm } from '../fakes/fakeLlm';
import { buildSampleSpeechModel, createFakeStt } from '../fakes/fakeStt';
import { createFakeTts } from '../fakes/fakeTts';
import { importModelBytes } from '../node/importModelBytes';
import { importSampleChatModel } from './common';
import type { Scenario } from './scenario';

const SEGMENT_SEC = 6;
const MEETING_LINES = [
  'Thanks for coming, everyone. Let’s start with the garden.',
  'The raised beds arrive on Thursday, so we need four people in the morning.',
  'Maya has offered her van, and Tom will bring the tools.',
  'We still have two hundred left in the budget for seeds and compost.',
  'Shall we meet again on the first Saturday in March?',
];

function getReply(): { text: string; reasoning: string } {
  return {
    text: 'Egg fried rice is ready in **ten minutes**. Soften the onion first.',
    reasoning: '',
  };
}

export function importSampleSpeechModel(runtime: Runtime): Promise<Model> {
  return importModelBytes(runtime, { 'Sample speech model.bin': buildSampleSpeechModel() });
}

async function importModels(runtime: Runtime): Promise<void> {
  await importSampleChatModel(runtime);
  await importSampleSpeechModel(runtime);
}

export async function seedTranscript(
  { database, services: { fileSystem } }: Runtime,
  transcript: Pick<Transcript, 'title' | 'status'> & Partial<Transcript>,
  lines: string[]
): Promise<void> {
  const id = createId();
  const audioPath = `recordings/${id}.wav`;
  const clip = await readClip('question');
  const spacedClip = createSilence(SEGMENT_SEC);
  spacedClip.set(clip);
  const samples = joinSamples(MEETING_LINES.map(() => spacedClip));
  await fileSystem.createDirectory('recordings');
  await createWavFile(fileSystem, audioPath, samples.length);
  await appendWavSamples(fileSystem, audioPath, samples);
  await insertTranscript(database, {
    id,
    audioPath,
    durationSec: MEETING_LINES.length * SEGMENT_SEC,
    ...transcript,
  });
  const segments: SpeechSegment[] = lines.map((text, index) => ({
    text,
    startSec: index * SEGMENT_SEC,
    endSec: (index + 1) * SEGMENT_SEC,
  }));
  if (lines.length > 0)
    await appendSegments(database, id, { language: 'en', segments }, lines.length * SEGMENT_SEC);
}

function getPastDate(dayCount: number): Date {
  return new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000);
}

async function seedTranscripts(runtime: Runtime): Promise<void> {
  await seedTranscript(runtime, { title: 'Garden committee', status: 'done' }, MEETING_LINES);
  await seedTranscript(
    runtime,
    { title: 'Interview with Noor', status: 'canceled', createdAt: getPastDate(1) },
    [
      'I opened the bakery when I was twenty-three.',
      'For the first year I slept in the room above the ovens.',
    ]
  );
  await seedTranscript(
    runtime,
    {
      title: 'Lecture 4',
      status: 'failed',
      errorCode: 'model_load_failed',
      createdAt: getPastDate(3),
    },
    []
  );
  await seedTranscript(
    runtime,
    { title: 'Rain on the roof', status: 'done', createdAt: getPastDate(12) },
    []
  );
}

export const ready: Scenario = { seedData: importModels };

export const chatOnly: Scenario = { seedData: runtime => importSampleChatModel(runtime) };

export const history: Scenario = {
  seedData: runtime => importModels(runtime).then(() => seedTranscripts(runtime)),
  overrideServices: () => ({ stt: createFakeStt({ stallAfterChunkCount: 1 }) }),
};

export const historyWithoutModel: Scenario = { seedData: seedTranscripts };

export const denied: Scenario = { ...ready, phoneState: { permissionAnswer: 'denied' } };

export const busyMicrophone: Scenario = {
  ...ready,
  overrideServices: () => ({
    microphone: { startCapture: async () => ({ status: 'unavailable' }) },
  }),
};

export const fullDisk: Scenario = {
  ...ready,
  overrideServices: ({ fileSystem }) => ({
    fileSystem: { ...fileSystem, appendBytes: () => Promise.reject(new Error('ENOSPC')) },
  }),
};

export const stalledImport: Scenario = {
  ...ready,
  overrideServices: () => ({ copyPickedFile: () => new Promise(() => undefined) }),
};

export const listening: Scenario = {
  ...ready,
  overrideServices: () => ({ microphone: createManualMicrophone().microphone }),
};

export const thinking: Scenario = {
  ...ready,
  overrideServices: () => ({ llm: createFakeLlm({ stallAfterTokenCount: 0 }) }),
};

export const speaking: Scenario = {
  ...ready,
  overrideServices: () => ({
    llm: createFakeLlm({ getReply }),
    tts: createFakeTts({ stallAfterWordCount: 5 }),
  }),
};

export const starting: Scenario = {
  ...ready,
  overrideServices: () => ({ microphone: { startCapture: () => new Promise(() => undefined) } }),
};
