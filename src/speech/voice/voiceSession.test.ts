import { createSilence, readClip } from '../../../dev/fakes/fakeAudio';
import { createFakeStt } from '../../../dev/fakes/fakeStt';
import { importModelBytes } from '../../../dev/node/importModelBytes';
import { buildChatModel } from '../../../test/models/chatModel';
import { createRecordingLlm } from '../../../test/support/chat';
import { startSpeechRuntime } from '../../../test/support/speech';
import { waitUntil } from '../../../test/support/waitUntil';
import { listRecentMessages } from '../../chat';
import { SAMPLE_RATE } from '../../native';

const ANSWER = 'Fry the rice with the eggs. Then add the onion and stir it for a long time.';
const SCRIPT = {
  defaultReply: ['No.'],
  rules: [
    {
      keyword: 'hello',
      reply: ['<think>', 'hm', '</think>', '**Guten', ' Tag**.', ' Wie geht es?'],
    },
  ],
};

async function askQuestion(options: Parameters<typeof startSpeechRuntime>[0]) {
  const context = await startSpeechRuntime(options);
  const { runtime, input } = context;
  await importModelBytes(runtime, { 'model.gguf': buildChatModel({ script: SCRIPT }) });
  const session = runtime.speech.openVoiceSession();
  await session.startListening();
  input.playSamples(await readClip('question'), createSilence(1));
  return {
    ...context,
    session,
    listMessages: () => listRecentMessages(runtime.database, session.conversationId, 10),
  };
}

/** Returns while the first sentence is being spoken and the second is being generated. */
async function startStalledAnswer(
  cancelsEcho = false,
  sentences = ['What can I cook?', 'Make it vegan']
) {
  const { llm } = createRecordingLlm(ANSWER, { stallAfterTokenCount: 10 });
  const sampleCounts: number[] = [];
  const stt = createFakeStt({
    sentences,
    onRequest: ({ samples }) => sampleCounts.push(samples.length),
  });
  const context = await askQuestion({
    cancelsEcho,
    tts: { stallAfterWordCount: 2 },
    overrides: { llm, stt },
  });
  await waitUntil(() => context.utterances.length > 0);
  return { ...context, sampleCounts };
}

it('speaks and saves the answer of llama.cpp to what whisper.cpp heard', async () => {
  const { session, utterances, listMessages } = await askQuestion({ usesWhisper: true });
  await waitUntil(() => utterances.length > 0 && session.state.getState().phase === 'listening');

  expect(utterances).toMatchObject([
    { text: 'Guten Tag.', voiceId: 'anna' },
    { text: 'Wie geht es?', voiceId: 'anna' },
  ]);
  expect(await listMessages()).toMatchObject([{ text: 'hello world' }, { status: 'complete' }]);
});

it('speaks the first sentence while generation continues', async () => {
  const { utterances, listMessages } = await startStalledAnswer();
  expect(utterances).toMatchObject([{ text: 'Fry the rice with the eggs.' }]);
  expect((await listMessages())[1].status).toBe('streaming');
});

it('stops speech and generation on a tap', async () => {
  const { session, utterances, listMessages } = await startStalledAnswer();
  session.interruptReply();
  expect(utterances[0].signal?.aborted).toBe(true);
  await waitUntil(async () => (await listMessages())[1].status === 'stopped');
});

it('is interrupted by voice where the platform cancels echo', async () => {
  const { input, utterances, listMessages } = await startStalledAnswer(true);
  input.playSamples(await readClip('german'), createSilence(1));
  await waitUntil(() => utterances.length === 2);
  expect(await listMessages()).toMatchObject([
    {},
    { status: 'stopped' },
    { text: 'Make it vegan' },
    {},
  ]);
});

it('hears neither its own voice nor its tail where the platform leaves echo', async () => {
  const { session, input, utterances, sampleCounts } = await startStalledAnswer(false);
  const echo = await readClip('question');
  input.playSamples(echo, createSilence(1), echo);
  session.interruptReply();
  input.playSamples(
    echo.subarray(0, 6000),
    createSilence(0.5),
    await readClip('word'),
    createSilence(1)
  );
  await waitUntil(() => utterances.length === 2);

  // Only the question and the word, which is shorter than the echo, reach the model.
  expect(sampleCounts).toHaveLength(2);
  expect(sampleCounts[1]).toBeLessThan(1.3 * SAMPLE_RATE);
});

it('does not answer its own voice when echo cancellation fails', async () => {
  const { session, input, listMessages } = await startStalledAnswer(true, [
    'What can I cook?',
    'the rice with the egg',
  ]);
  input.playSamples(await readClip('german'), createSilence(1));
  await waitUntil(() => !session.state.getState().canInterruptByVoice);
  expect(await listMessages()).toHaveLength(2);
});

it('releases the microphone and stops the answer in the background', async () => {
  const { phone, input, session, listMessages } = await startStalledAnswer();
  phone.state.setState({ isForeground: false });
  await waitUntil(async () => (await listMessages())[1].status === 'stopped');
  expect(input.isCapturing()).toBe(false);
  expect(session.state.getState().phase).toBe('paused');
});

it('releases the microphone when it is paused while starting', async () => {
  const { runtime, input } = await startSpeechRuntime();
  const session = runtime.speech.openVoiceSession();
  await Promise.all([session.startListening(), session.pauseSession()]);
  expect(input.isCapturing()).toBe(false);
});

it('reports a language without an offline voice, and listens again', async () => {
  const { session } = await askQuestion({
    tts: { voices: [] },
    overrides: { llm: createRecordingLlm(ANSWER).llm },
  });
  await waitUntil(() => session.state.getState().errorCode !== null);
  expect(session.state.getState()).toMatchObject({
    phase: 'listening',
    errorCode: 'voice_missing',
  });
});
