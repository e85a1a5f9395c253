import { readClip } from '../../../dev/fakes/fakeAudio';
import { buildSampleDiffusionFiles } from '../../../dev/fakes/sampleMediaModels';
import { importModelBytes } from '../../../dev/node/importModelBytes';
import { importSampleChatModel } from '../../../dev/scenarios/common';
import { createImageSettings, runJobToEnd } from '../../../dev/scenarios/create';
import { seedProject } from '../../../dev/scenarios/vibecode';
import type { Runtime } from '../../../src/runtime';
import { checkMessage, deleteScamCheck } from '../../../src/scam';
import { completeTurn, CONVERSATION_ID } from '../../support/chat';
import { writePickedWav } from '../../support/speech';
import { selectRows } from './findInconsistencies';
import { MARKER_TEXT, writePickedPhoto, type Operation } from './operations';

interface Deletion extends Pick<Operation, 'installModels' | 'seedData'> {
  name: string;
  /** Selects the id of what `seedData` stored. */
  idQuery: string;
  deleteItem(runtime: Runtime, id: string): Promise<void>;
}

function describeDeletion({ name, idQuery, deleteItem, ...setup }: Deletion): Operation {
  return {
    ...setup,
    name: `${name} deletion`,
    async runOperation(runtime) {
      for (const [id] of await selectRows(runtime, [idQuery])) await deleteItem(runtime, id);
    },
    resultQuery: `select 1 where not exists (${idQuery})`,
  };
}

/** The chat has a photo, memory chunks and a saved KV state. */
async function seedChat(runtime: Runtime) {
  await completeTurn(runtime, MARKER_TEXT);
  await runtime.attachments.addAttachment(CONVERSATION_ID, {
    type: 'photo',
    file: await writePickedPhoto(),
  });
  await runtime.chat.waitUntilIdle();
}

export const DELETIONS: Operation[] = [
  describeDeletion({
    name: 'chat',
    seedData: seedChat,
    idQuery: `select id from conversations where id = '${CONVERSATION_ID}'`,
    deleteItem: ({ chat }, id) => chat.deleteConversation(id),
  }),
  describeDeletion({
    name: 'model',
    seedData: runtime => importSampleChatModel(runtime, MARKER_TEXT),
    idQuery: `select id from models where name = '${MARKER_TEXT}'`,
    deleteItem: ({ modelLibrary }, id) => modelLibrary.deleteModel(id),
  }),
  describeDeletion({
    name: 'creation',
    installModels: runtime => importModelBytes(runtime, buildSampleDiffusionFiles()),
    seedData: runtime =>
      runJobToEnd(runtime, { ...createImageSettings(MARKER_TEXT), size: 'draft', stepCount: 1 }),
    idQuery: 'select id from creations',
    deleteItem: ({ creations }, id) => creations.deleteCreation(id),
  }),
  describeDeletion({
    name: 'transcript',
    async seedData({ speech: { transcripts } }) {
      const file = writePickedWav(await readClip('word'));
      await transcripts.runTranscription(await transcripts.importFile(file, null));
    },
    idQuery: 'select id from transcripts',
    deleteItem: ({ speech }, id) => speech.transcripts.deleteTranscript(id),
  }),
  describeDeletion({
    name: 'project',
    seedData: runtime =>
      seedProject(runtime, { name: MARKER_TEXT }, { Create: { 'index.html': MARKER_TEXT } }),
    idQuery: 'select id from vibe_projects',
    deleteItem: ({ vibecode }, id) => vibecode.deleteProject(id),
  }),
  describeDeletion({
    name: 'scam check',
    seedData: ({ database }) => checkMessage(database, MARKER_TEXT),
    idQuery: 'select id from scam_checks',
    deleteItem: ({ database }, id) => deleteScamCheck(database, id),
  }),
];
