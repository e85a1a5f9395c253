import { createSilence, readClip } from '../../dev/fakes/fakeAudio';
import { startSpeechRuntime, writePickedWav } from '../../test/support/speech';

function createRequest(signal = new AbortController().signal) {
  return { language: null, signal };
}

it('returns the text and language of a file', async () => {
  const { runtime } = await startSpeechRuntime({ usesWhisper: true });
  const file = writePickedWav(await readClip('word'));
  expect(await runtime.speech.dictation.recognizePickedFile(createRequest(), file)).toEqual({
    text: 'hello world',
    language: 'de',
  });
});

it('reports a recording without speech', async () => {
  const { runtime, input } = await startSpeechRuntime();
  const result = runtime.speech.dictation.recognizeMicrophone(
    createRequest(),
    (_recorder, finishRecording) => {
      input.playSamples(createSilence(2));
      finishRecording();
    }
  );
  await expect(result).rejects.toMatchObject({ code: 'no_speech' });
});

it('releases the microphone and deletes the audio when it is canceled', async () => {
  const { runtime, input } = await startSpeechRuntime();
  const controller = new AbortController();
  const result = runtime.speech.dictation.recognizeMicrophone(
    createRequest(controller.signal),
    () => controller.abort()
  );

  await expect(result).rejects.toMatchObject({ code: 'aborted' });
  expect(input.isCapturing()).toBe(false);
  expect(await runtime.services.fileSystem.listDirectory('dictation')).toEqual([]);
});
