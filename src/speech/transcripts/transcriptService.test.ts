import {
  createFakeAudioDecoder,
  createManualMicrophone,
  createSilence,
  readClip,
} from '../../../dev/fakes/fakeAudio';
import { createFakeStt } from '../../../dev/fakes/fakeStt';
import { createNoise, startSpeechRuntime, writePickedWav } from '../../../test/support/speech';
import { createTestPhone, writePickedFile } from '../../../test/support/testPhone';
import { waitUntil } from '../../../test/support/waitUntil';
import type { PickedFile } from '../../native';
import type { Runtime } from '../../runtime';
import { readDurationSec } from '../audio/wavReader';
import { formatTranscriptSrt } from './exportTranscript';
import {
  findTranscript,
  insertTranscript,
  listSegments,
  searchTranscripts,
} from './transcriptQueries';

async function writeTwoQuestions() {
  const clip = await readClip('question');
  return writePickedWav(clip, createSilence(8), clip);
}

async function transcribeFile(runtime: Runtime, file: PickedFile, language: string | null = null) {
  const id = await runtime.speech.transcripts.importFile(file, language);
  await runtime.speech.transcripts.runTranscription(id);
  return {
    ...(await findTranscript(runtime.database, id))!,
    segments: await listSegments(runtime.database, id),
  };
}

async function startStalledTranscription() {
  const context = await startSpeechRuntime({
    overrides: { stt: createFakeStt({ stallAfterChunkCount: 1 }) },
  });
  const { speech, database } = context.runtime;
  const id = await speech.transcripts.importFile(await writeTwoQuestions(), null);
  const finished = speech.transcripts.runTranscription(id);
  await waitUntil(async () => (await listSegments(database, id)).length === 1);
  return { ...context, id, finished };
}

describe('transcription', () => {
  it('gives the segments of whisper.cpp their position in the file', async () => {
    const { runtime } = await startSpeechRuntime({ usesWhisper: true });
    expect(await transcribeFile(runtime, await writeTwoQuestions())).toMatchObject({
      status: 'done',
      language: 'de',
      segments: [
        { text: 'hello world', startSec: 0, endSec: 2 },
        { text: 'hello world', startSec: expect.closeTo(10, 0), endSec: expect.closeTo(12, 0) },
      ],
    });
  });

  it('uses the chosen language', async () => {
    const { runtime } = await startSpeechRuntime();
    expect(await transcribeFile(runtime, await writeTwoQuestions(), 'fr')).toMatchObject({
      language: 'fr',
    });
  });

  it('invents no text for silence and noise', async () => {
    const { runtime } = await startSpeechRuntime({ usesWhisper: true });
    expect(
      await transcribeFile(runtime, writePickedWav(createSilence(5), createNoise(5)))
    ).toMatchObject({ status: 'done', segments: [] });
  });

  it('is canceled when the app goes to the background', async () => {
    const { phone, runtime, id, finished } = await startStalledTranscription();
    phone.state.setState({ isForeground: false });
    await finished;
    expect(await findTranscript(runtime.database, id)).toMatchObject({ status: 'canceled' });
  });

  it('continues after a kill without repeating a segment', async () => {
    const { phone, id } = await startStalledTranscription();
    const { speech, database } = await phone.startRuntime();
    await speech.transcripts.runTranscription(id);
    expect(await listSegments(database, id)).toMatchObject([
      { startSec: 0 },
      { startSec: expect.closeTo(10, 0) },
    ]);
  });

  it('deletes the audio with a running transcription', async () => {
    const { runtime, id } = await startStalledTranscription();
    await runtime.speech.transcripts.deleteTranscript(id);
    expect(await runtime.services.fileSystem.listDirectory('recordings')).toEqual([]);
  });
});

describe('import', () => {
  it('transcribes a compressed file through the decoder', async () => {
    const { runtime } = await startSpeechRuntime();
    expect(
      await transcribeFile(runtime, writePickedFile('Memo 1.M4A', 'compressed'))
    ).toMatchObject({ title: 'Memo 1', segments: [{ startSec: 0 }] });
  });

  it('refuses a compressed file that memory cannot hold, before decoding it', async () => {
    const decodeChannels = jest.fn();
    const audioDecoder = {
      ...createFakeAudioDecoder(),
      decodeChannels,
      readDurationSec: async () => 5 * 3600,
    };
    const { runtime } = await startSpeechRuntime({ overrides: { audioDecoder } });
    await expect(
      transcribeFile(runtime, writePickedFile('Book.mp3', 'compressed'))
    ).rejects.toMatchObject({ code: 'audio_too_long' });
    expect(decodeChannels).not.toHaveBeenCalled();
  });

  it('refuses a file that is not audio, and keeps nothing', async () => {
    const { runtime } = await startSpeechRuntime();
    await expect(
      transcribeFile(runtime, writePickedFile('Notes.wav', 'text'))
    ).rejects.toMatchObject({ code: 'audio_unreadable' });
    expect(await runtime.services.fileSystem.listDirectory('recordings')).toEqual([]);
  });
});

describe('recording', () => {
  it('leaves out the time that it was paused', async () => {
    const { runtime, input } = await startSpeechRuntime();
    const { transcripts } = runtime.speech;
    await transcripts.startRecording(null);
    const { recorder } = transcripts.activeRecording.getState()!;
    input.playSamples(createNoise(1.5));
    await recorder.pauseRecording();
    input.playSamples(createNoise(5));
    await recorder.resumeRecording();
    input.playSamples(createNoise(1));
    const id = await transcripts.finishRecording();
    expect(await findTranscript(runtime.database, id!)).toMatchObject({ durationSec: 2.5 });
  });

  it('loses less than a second and a half to a kill', async () => {
    const { phone, runtime, input } = await startSpeechRuntime();
    await runtime.speech.transcripts.startRecording(null);
    const { transcriptId } = runtime.speech.transcripts.activeRecording.getState()!;
    input.playSamples(createNoise(10));
    await waitUntil(
      async () =>
        (await readDurationSec(runtime.services.fileSystem, `recordings/${transcriptId}.wav`)) > 8.5
    );

    const [transcript] = await searchTranscripts((await phone.startRuntime()).database, '');
    expect(transcript.status).toBe('canceled');
    expect(transcript.durationSec).toBeGreaterThan(8.5);
  });

  it('pauses and releases the microphone during a call', async () => {
    const { runtime, input } = await startSpeechRuntime();
    await runtime.speech.transcripts.startRecording(null);
    const { state } = runtime.speech.transcripts.activeRecording.getState()!.recorder;
    input.interruptCapture();
    await waitUntil(() => state.getState().phase === 'interrupted');
    expect(input.isCapturing()).toBe(false);
  });

  it('keeps what was written before the disk filled up', async () => {
    const input = createManualMicrophone();
    let appendCount = 0;
    const { speech, database } = await createTestPhone().startRuntime(({ fileSystem }) => ({
      microphone: input.microphone,
      fileSystem: {
        ...fileSystem,
        appendBytes: (path, bytes) =>
          ++appendCount > 3
            ? Promise.reject(new Error('ENOSPC'))
            : fileSystem.appendBytes(path, bytes),
      },
    }));
    await speech.transcripts.startRecording(null);
    const { state } = speech.transcripts.activeRecording.getState()!.recorder;
    input.playSamples(createNoise(10));
    const id = await speech.transcripts.finishRecording();

    expect(state.getState()).toMatchObject({ phase: 'failed', errorCode: 'disk_full' });
    expect(await findTranscript(database, id!)).toMatchObject({
      durationSec: expect.closeTo(3, 0),
    });
  });

  it.each(['denied', 'unavailable'] as const)(
    'stores nothing when the microphone is %s',
    async status => {
      const { runtime } = await startSpeechRuntime({
        overrides: { microphone: { startCapture: async () => ({ status }) } },
      });
      await expect(runtime.speech.transcripts.startRecording(null)).rejects.toMatchObject({
        code: `microphone_${status}`,
      });
      expect(await runtime.services.fileSystem.listDirectory('recordings')).toEqual([]);
    }
  );
});

it.each([
  ['ÉCOLE', ['À l’école']],
  ['meeting', [null]],
  ['%', []],
])('searches names and text for %j', async (query, expectedExcerpts) => {
  const { runtime } = await startSpeechRuntime({
    overrides: { stt: createFakeStt({ sentences: ['Bonjour', 'À l’école'] }) },
  });
  await transcribeFile(runtime, await writeTwoQuestions());
  const matches = await searchTranscripts(runtime.database, query);
  expect(matches.map(match => match.excerpt)).toEqual(expectedExcerpts);
});

it('lists a page of the newest transcripts', async () => {
  const { database } = await createTestPhone().startRuntime();
  for (const day of [2, 3, 1]) {
    const createdAt = new Date(2025, 0, day);
    await insertTranscript(database, {
      title: `Day ${day}`,
      audioPath: '',
      status: 'done',
      createdAt,
    });
  }

  expect(await searchTranscripts(database, 'day', 2)).toMatchObject([
    { title: 'Day 3' },
    { title: 'Day 2' },
  ]);
});

it('formats segments as SRT cues', () => {
  expect(formatTranscriptSrt([{ startSec: 59.9996, endSec: 3723.04, text: 'One\n\ntwo' }])).toBe(
    '1\n00:01:00,000 --> 01:02:03,040\nOne two\n\n'
  );
});
