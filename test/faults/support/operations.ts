import sharp from 'sharp';
import { createManualMicrophone, createSilence, readClip } from '../../../dev/fakes/fakeAudio';
import { createFakeLlm } from '../../../dev/fakes/fakeLlm';
import { createSamplePhotos } from '../../../dev/fakes/fakePhotoLibrary';
import {
  buildSampleDepthFiles,
  buildSampleDiffusionFiles,
  buildSampleMusicFiles,
} from '../../../dev/fakes/sampleMediaModels';
import { buildSampleChatModel } from '../../../dev/fakes/sampleModels';
import { importModelBytes } from '../../../dev/node/importModelBytes';
import { importOcrModel } from '../../../dev/node/importOcrModel';
import { createImageSettings } from '../../../dev/scenarios/create';
import { importSampleClipModel } from '../../../dev/scenarios/mediaSearch';
import { NEW_CHAT_DRAFT_KEY, saveDraft } from '../../../src/chat';
import { AppError } from '../../../src/common';
import type { CreationSettings } from '../../../src/creations';
import type { Runtime } from '../../../src/runtime';
import { addSecondOpinion, checkMessage } from '../../../src/scam';
import { buildPdf, createLeasePages } from '../../documents/buildPdf';
import { askAgent, createCallReply, decideLastCall, listCalls } from '../../support/agent';
import { PHOTO_PATH } from '../../support/media';
import { createLibraryOverrides, writeVideo } from '../../support/mediaSearch';
import { writePickedWav } from '../../support/speech';
import { writePickedFile, type ServiceOverrides } from '../../support/testPhone';

/** Stands for the user's own words in every operation that takes text. */
export const MARKER_TEXT = 'zebrafinch';

export interface Operation {
  name: string;
  overrides?: ServiceOverrides;
  /** Adds to the chat, memory and speech models that every install has. */
  installModels?(runtime: Runtime): Promise<unknown>;
  /** Stores what the operation works on, and may delete. */
  seedData?(runtime: Runtime): Promise<unknown>;
  runOperation(runtime: Runtime): Promise<unknown>;
  /** Selects one row for each time that the operation completed. */
  resultQuery: string;
}

const SCREENSHOT_REGION = { left: 0, top: 344, width: 432, height: 96 };

const input = createManualMicrophone();

function replyWith(text: string) {
  return { llm: createFakeLlm({ getReply: () => ({ text, reasoning: '' }) }) };
}

export async function writePickedPhoto() {
  return writePickedFile('photo.png', await sharp(PHOTO_PATH).resize(24).png().toBuffer());
}

/** One bubble of a chat, which is quick to recognize. */
export async function writePickedScreenshot() {
  const image = sharp('test/fixtures/ocr/chat-light.png').extract(SCREENSHOT_REGION);
  return writePickedFile('screenshot.png', await image.toBuffer());
}

function assertNoErrorCode(store: { getState(): { errorCode: string | null } }) {
  const { errorCode } = store.getState();
  if (errorCode) throw new AppError(errorCode, `The store has errorCode "${errorCode}"`);
}

function describeCreation(settings: CreationSettings, buildModelFiles?): Operation {
  return {
    name: `${settings.type} creation`,
    installModels: buildModelFiles && (runtime => importModelBytes(runtime, buildModelFiles())),
    async runOperation({ creations }) {
      const photo =
        'prompt' in settings
          ? undefined
          : await creations.preparePhoto((await writePickedPhoto()).uri);
      await creations.enqueueJob(settings, photo);
    },
    resultQuery: `select id from creations where type = '${settings.type}' and status = 'done'`,
  };
}

/** Every long operation that is local. `downloadSchedules.test.ts` covers downloads. */
export const OPERATIONS: Operation[] = [
  {
    name: 'model import',
    runOperation: runtime =>
      importModelBytes(runtime, { 'new.gguf': buildSampleChatModel(MARKER_TEXT) }),
    resultQuery: `select id from models where name = '${MARKER_TEXT}'`,
  },
  {
    name: 'import of a file that is no model',
    runOperation: runtime => importModelBytes(runtime, { 'notes.gguf': MARKER_TEXT }),
    resultQuery: "select id from models where status = 'incompatible'",
  },
  {
    name: 'chat reply with memory indexing',
    overrides: replyWith('A small bird.'),
    async runOperation({ chat }) {
      const turn = await chat.sendMessage({
        conversationId: 'birds',
        text: `What is a ${MARKER_TEXT}?`,
        modelId: null,
      });
      await turn.finished;
    },
    resultQuery: "select id from messages where text = 'A small bird.' and status = 'complete'",
  },
  {
    name: 'agent run',
    overrides: {
      llm: createFakeLlm({
        getReply: ({ messages }) =>
          messages.at(-1).role === 'user'
            ? createCallReply('write_file', {
                name: 'birds.txt',
                text: MARKER_TEXT,
                overwrite: true,
              })
            : { text: 'Saved.', reasoning: '' },
      }),
    },
    async runOperation(runtime) {
      await askAgent(runtime);
      if ((await listCalls(runtime)).length > 0) await decideLastCall(runtime, 'approved');
    },
    resultQuery:
      "select id from tool_calls where status = 'done' and message_id in (select id from messages where status = 'complete')",
  },
  {
    name: 'document attachment',
    runOperation: ({ attachments }) =>
      attachments.addAttachment(NEW_CHAT_DRAFT_KEY, {
        type: 'file',
        file: writePickedFile(`${MARKER_TEXT}.pdf`, buildPdf(createLeasePages().slice(0, 3))),
      }),
    resultQuery: "select id from attachments where kind = 'pdf' and page_count = 3",
  },
  {
    name: 'photo attachment',
    runOperation: async ({ attachments }) =>
      attachments.addAttachment(NEW_CHAT_DRAFT_KEY, {
        type: 'photo',
        file: await writePickedPhoto(),
      }),
    resultQuery: "select id from attachments where kind = 'image'",
  },
  {
    name: 'Vibecode generation',
    overrides: replyWith('FILE: index.html\n```html\n<h1>Birds</h1>\n```'),
    runOperation: ({ vibecode }) =>
      vibecode.requestChange('project', `A page on the ${MARKER_TEXT}`),
    resultQuery: 'select id from vibe_versions',
  },
  describeCreation(
    { ...createImageSettings(MARKER_TEXT), size: 'draft', stepCount: 1 },
    buildSampleDiffusionFiles
  ),
  describeCreation({ type: 'upscale', factor: 2 }),
  describeCreation({ type: 'video', durationSec: 1, move: 'orbit' }, buildSampleDepthFiles),
  describeCreation(
    { type: 'music', prompt: MARKER_TEXT, mode: 'effect', durationSec: 1, seed: 0 },
    buildSampleMusicFiles
  ),
  {
    name: 'recording',
    overrides: { microphone: input.microphone },
    async runOperation({ speech: { transcripts } }) {
      await transcripts.startRecording(null);
      const { recorder } = transcripts.activeRecording.getState()!;
      input.playSamples(await readClip('question'));
      await transcripts.finishRecording();
      assertNoErrorCode(recorder.state);
    },
    resultQuery: 'select id from transcripts where duration_sec > 0',
  },
  {
    name: 'compressed audio import',
    runOperation: ({ speech }) =>
      speech.transcripts.importFile(writePickedFile(`${MARKER_TEXT}.m4a`, 'compressed'), null),
    resultQuery: `select id from transcripts where title = '${MARKER_TEXT}'`,
  },
  {
    name: 'WAV import and transcription',
    async runOperation({ speech: { transcripts } }) {
      const clip = await readClip('word');
      await transcripts.runTranscription(
        await transcripts.importFile(writePickedWav(clip, createSilence(8), clip), null)
      );
    },
    resultQuery:
      "select id from transcripts where status = 'done' and id in (select transcript_id from transcript_segments)",
  },
  {
    name: 'dictation',
    overrides: { microphone: input.microphone },
    async runOperation({ database, speech }) {
      const clip = await readClip('question');
      const { text } = await speech.dictation.recognizeMicrophone(
        { language: null, signal: new AbortController().signal },
        (_recorder, finishRecording) => {
          input.playSamples(clip);
          finishRecording();
        }
      );
      await saveDraft(database, 'dictated', text);
    },
    resultQuery: "select key from drafts where key = 'dictated'",
  },
  {
    name: 'Voice turn',
    overrides: { ...replyWith('Fried rice.'), microphone: input.microphone },
    async runOperation({ speech }) {
      const session = speech.openVoiceSession();
      await session.startListening();
      const clip = await readClip('word');
      await new Promise<void>(resolve => {
        if (session.state.getState().phase === 'paused') resolve();
        session.state.subscribe(({ phase }, previous) => {
          if (phase !== previous.phase && ['listening', 'paused'].includes(phase)) resolve();
        });
        input.playSamples(clip, createSilence(1));
      });
      try {
        assertNoErrorCode(session.state);
      } finally {
        await session.pauseSession();
      }
    },
    resultQuery: "select id from messages where text = 'Fried rice.' and status = 'complete'",
  },
  {
    name: 'text recognition and scam check',
    installModels: importOcrModel,
    async runOperation(runtime) {
      const text = await runtime.ocr.readPhotoText((await writePickedScreenshot()).uri, {});
      const check = await checkMessage(runtime.database, `${text} ${MARKER_TEXT}`);
      await addSecondOpinion(runtime, check, new AbortController().signal);
    },
    resultQuery: 'select id from scam_checks',
  },
  {
    name: 'photo indexing',
    overrides: createLibraryOverrides(createSamplePhotos(3)),
    installModels: importSampleClipModel,
    async runOperation({ mediaSearch: { photoIndexer } }) {
      await photoIndexer.enableIndexing();
      await photoIndexer.refreshIndex();
      assertNoErrorCode(photoIndexer.store);
    },
    resultQuery: 'select count(*) from photo_vectors having count(*) >= 3',
  },
  {
    name: 'frame sampling',
    installModels: importSampleClipModel,
    async runOperation({ mediaSearch: { momentFinder } }) {
      await momentFinder.sampleVideo(writeVideo([['beach', 6]]));
      assertNoErrorCode(momentFinder.store);
    },
    resultQuery: 'select id from videos where sampled_count = 6',
  },
];
