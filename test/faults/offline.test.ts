import { importOcrModel } from '../../dev/node/importOcrModel';
import { createManualMicrophone, createSilence, readClip } from '../../dev/fakes/fakeAudio';
import { addSecondOpinion, checkMessage } from '../../src/scam';
import { findLanguage, translateText } from '../../src/translation';
import { runWritingAction } from '../../src/writing';
import { createRecordingLlm } from '../support/chat';
import { writePickedWav } from '../support/speech';
import { waitUntil } from '../support/waitUntil';
import { blockRequests } from './support/blockRequests';
import { selectRows } from './support/findInconsistencies';
import { applyOverrides, createInstall } from './support/installs';
import { OPERATIONS } from './support/operations';
import { getOutcome } from './support/runOperations';

// With an empty cache, Jest first transforms PDF.js and the other libraries that load on use.
jest.setTimeout(180_000);

const TASK_OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };

/** Uses the features that are not in `OPERATIONS`. */
async function runTools(runtime, input) {
  const { database, ocr, speech } = runtime;
  const clip = await readClip('question');
  await importOcrModel(runtime);

  const text = await ocr.readPhotoText('test/fixtures/ocr/chat-light.png', {});
  const check = await checkMessage(database, text);
  await addSecondOpinion(runtime, check, TASK_OPTIONS.signal);
  expect(check.verdict).not.toBe('safe');

  const languages = { source: findLanguage('es'), target: findLanguage('en') };
  expect(await translateText(runtime, { text: 'Hola', ...languages }, TASK_OPTIONS)).toBe(
    'Local answer.'
  );
  expect(
    await runWritingAction(runtime, { action: 'summarize', tone: 'clear', text }, TASK_OPTIONS)
  ).toBe('Local answer.');
  expect(
    await speech.dictation.recognizePickedFile(
      { language: null, ...TASK_OPTIONS },
      writePickedWav(clip)
    )
  ).toMatchObject({ language: 'en' });

  await speech.openVoiceSession().startListening();
  input.playSamples(clip, createSilence(1));
  await waitUntil(
    async () =>
      (await selectRows(runtime, ["select id from messages where text = 'Local answer.'"])).length
  );
}

it.each([false, true])(
  'runs every local feature without a request when isOnline is %s',
  async isOnline => {
    const { sendRequest, blockServices } = blockRequests();
    const { phone } = await createInstall(OPERATIONS, { isOnline });
    function startRuntime(overrides) {
      return phone.startRuntime(services => ({
        ...applyOverrides(services, overrides),
        ...blockServices(services),
      }));
    }

    for (const operation of OPERATIONS) {
      const outcome = await getOutcome(operation, await startRuntime(operation.overrides));
      expect([operation.name, outcome]).toEqual([operation.name, 'completed']);
    }
    const input = createManualMicrophone();
    const runtime = await startRuntime({
      llm: createRecordingLlm('Local answer.').llm,
      microphone: input.microphone,
    });
    await runTools(runtime, input);
    await runtime.close();

    expect(sendRequest).not.toHaveBeenCalled();
    expect(await selectRows(await startRuntime({}), ['select host from network_requests'])).toEqual(
      []
    );
  }
);
