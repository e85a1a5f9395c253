import { copyFileSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readClip } from '../../dev/fakes/fakeAudio';
import { DATABASE_FILE_NAME } from '../../src/database';
import { eraseStoredData } from '../../src/settings';
import { appendWavSamples, createWavFile } from '../../src/speech/audio/wavWriter';
import { createTestPhone, type TestPhone } from '../support/testPhone';
import { findInconsistencies, findInvalidRows, selectRows } from './support/findInconsistencies';
import { createFaultInjector } from './support/injectFault';
import { copyInstall, createInstall, listSavedRows, selectCallIndexes } from './support/installs';
import { waitUntilIdle } from './support/runOperations';

const RELEASE_DIRECTORY = 'test/fixtures/releases';

/** One row of each status that only running work has. */
const INTERRUPTED_WORK_STATEMENTS = [
  `insert into messages (id, conversation_id, sequence, role, text, status, created_at)
    select 'reply', id, 9, 'assistant', 'Half an', 'streaming', 0 from conversations`,
  `insert into tool_calls (id, message_id, step_index, function_name, server, tool, args_json, status, created_at)
    values ('call', 'reply', 0, 'date_time', 'built-in', 'date_time', '{}', 'running', 0)`,
  `insert into attachments (id, draft_key, kind, name, status, created_at)
    values ('document', 'new-chat', 'pdf', 'Lease', 'extracting', 0)`,
  "update models set load_state = 'loading' where kind = 'llm'",
  `insert into creations (id, type, params, output_path, status, created_at)
    values ('image', 'image', '{}', 'creations/image/output.png', 'running', 0)`,
  `insert into transcripts (id, title, search_text, audio_path, status, created_at)
    values ('recording', '', '', 'recordings/recording.wav', 'recording', 0),
      ('import', '', '', 'recordings/import.wav', 'transcribing', 0)`,
  `insert into vibe_projects (id, name, pending_prompt, created_at, updated_at)
    values ('project', 'Timer', 'A timer', 0, 0)`,
];

const ORPHAN_PATHS = [
  'attachments/orphan.jpg',
  'creations/image/output.png',
  'creations/orphan/output.png',
  'dictation/orphan.wav',
  'kv-states/orphan/state.bin',
  'models/orphan/file-0',
  'ocr/orphan.png',
  'photoCache/indexing.jpg',
  'recordings/orphan.wav',
  'videoFrames/orphan/0.jpg',
  'workspace-staging/new',
];

/** An install that was killed while every feature was at work. */
async function createInterruptedInstall() {
  const { phone, savedRows } = await createInstall([]);
  const { chat, database, services } = await phone.startRuntime();
  await chat.waitUntilIdle();
  for (const statement of INTERRUPTED_WORK_STATEMENTS) await database.run(sql.raw(statement));
  for (const path of ORPHAN_PATHS) {
    await services.fileSystem.createDirectory(dirname(path));
    await services.fileSystem.writeText(path, 'Partial');
  }
  for (const path of ['recordings/recording.wav', 'recordings/import.wav']) {
    await createWavFile(services.fileSystem, path);
    await appendWavSamples(services.fileSystem, path, await readClip('word'));
  }
  await phone.killProcess();
  return { phone, savedRows };
}

async function launchUntilKilled(phone: TestPhone, callIndex: number) {
  const injector = createFaultInjector(phone, { type: 'kill', callIndex });
  injector.startCounting();
  await Promise.race([injector.faultReached, phone.startRuntime(injector.overrideServices)]);
  return injector.callLabels;
}

/** Kills a copy of `original` at each seeded point of its launch, and yields the next launch. */
async function* relaunchAfterKills(original: TestPhone) {
  const { length: callCount } = await launchUntilKilled(copyInstall(original), Infinity);
  expect(callCount).toBeGreaterThan(5);
  for (const callIndex of selectCallIndexes(callCount, 'kill')) {
    const phone = copyInstall(original);
    await launchUntilKilled(phone, callIndex);
    const runtime = await phone.startRuntime();
    await waitUntilIdle(runtime);
    yield runtime;
    await runtime.close();
  }
}

it('finishes a repair that a kill interrupted', async () => {
  const { phone, savedRows } = await createInterruptedInstall();

  for await (const runtime of relaunchAfterKills(phone)) {
    expect(await findInconsistencies(runtime)).toEqual([]);
    expect(await listSavedRows(runtime)).toEqual(
      expect.arrayContaining([...savedRows, ['reply', 'Half an']])
    );
    expect(await selectRows(runtime, ['select id from transcripts'])).toHaveLength(2);
  }
});

it('creates the whole schema after a kill during the first launch', async () => {
  const schemaQueries = ['select sql from sqlite_master order by name'];
  const expectedSchema = await selectRows(await createTestPhone().startRuntime(), schemaQueries);

  for await (const runtime of relaunchAfterKills(createTestPhone()))
    expect(await selectRows(runtime, schemaQueries)).toEqual(expectedSchema);
});

it.each(readdirSync(RELEASE_DIRECTORY))(
  'upgrades the database %s after a kill during its upgrade',
  async fileName => {
    const phone = createTestPhone();
    copyFileSync(join(RELEASE_DIRECTORY, fileName), join(phone.rootDirectory, DATABASE_FILE_NAME));
    const expectedRows = await listSavedRows(await copyInstall(phone).startRuntime());

    for await (const runtime of relaunchAfterKills(phone)) {
      expect(await listSavedRows(runtime)).toEqual(expectedRows);
      expect(await findInvalidRows(runtime)).toEqual([]);
    }
  }
);

it('finishes Clear all data after a second kill, during the launch that resumed it', async () => {
  const { phone } = await createInstall([]);
  const services = await phone.startProcess();
  const secretStore = { ...services.secretStore, deleteAllSecrets: () => new Promise(() => {}) };
  void eraseStoredData({ ...services, secretStore });

  for await (const runtime of relaunchAfterKills(phone)) {
    expect(await listSavedRows(runtime)).toEqual([]);
    expect(await findInconsistencies(runtime)).toEqual([]);
  }
});
