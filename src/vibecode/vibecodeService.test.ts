import { createFakeLlm } from '../../dev/fakes/fakeLlm';
import { PREMIUM_PHONE_STATE } from '../../dev/fakes/fakePhone';
import { formatEditBlock, SAMPLE_APP_FILES } from '../../dev/fakes/sampleReplies/vibecodeReplies';
import { importModelBytes } from '../../dev/node/importModelBytes';
import { seedProject } from '../../dev/scenarios/vibecode';
import { buildChatModel } from '../../test/models/chatModel';
import { createTestPhone } from '../../test/support/testPhone';
import { waitUntil } from '../../test/support/waitUntil';
import { findProject, findVersion, listProjects, listVersions } from '.';

const VALID_EDIT = formatEditBlock('app.js', 'const GOAL = 8;', 'const GOAL = 9;');
const UNMATCHED_EDIT = formatEditBlock('app.js', 'absent', 'x');

async function startProject(replies, { files = SAMPLE_APP_FILES, ...llmOptions } = {}) {
  const prompts = [];
  const llm = createFakeLlm({
    ...llmOptions,
    getReply: prompt => ({ reasoning: '', text: replies[prompts.push(prompt) - 1] }),
  });
  const phone = createTestPhone(PREMIUM_PHONE_STATE);
  const runtime = await phone.startRuntime({ llm });
  await importModelBytes(runtime, { 'model.gguf': buildChatModel() });
  return {
    ...runtime,
    phone,
    prompts,
    projectId: await seedProject(runtime, { name: 'App' }, { Create: files }),
  };
}

it('creates and then edits a project on llama.cpp', async () => {
  const script = {
    defaultReply: ['FILE: index.html\n```html\n', '<h1>One</h1>\n```'],
    rules: [
      {
        keyword: 'RENAME',
        reply: ['EDIT: index.html\n<<<<<<< SEARCH\n', 'One\n=======\nTwo\n', '>>>>>>> REPLACE\n'],
      },
    ],
  };
  const runtime = await createTestPhone(PREMIUM_PHONE_STATE).startRuntime();
  await importModelBytes(runtime, { 'model.gguf': buildChatModel({ script }) });

  await runtime.vibecode.requestChange('project', 'A heading');
  await runtime.vibecode.requestChange('project', 'RENAME it');

  expect(await findVersion(runtime.database, 'project')).toMatchObject({
    number: 2,
    prompt: 'RENAME it',
    files: { 'index.html': '<h1>Two</h1>\n' },
  });
});

it('retries an edit that does not apply, with the reason', async () => {
  const { vibecode, database, projectId, prompts } = await startProject([
    UNMATCHED_EDIT,
    VALID_EDIT,
  ]);

  await vibecode.requestChange(projectId, 'Raise the goal');

  expect(prompts[1].messages[1].content).toContain('"absent" occurs 0 times');
  expect((await findVersion(database, projectId)).files['app.js']).toContain('GOAL = 9');
});

it.each([
  ['an edit that does not apply', UNMATCHED_EDIT, 'edit_not_applied'],
  [
    'a syntax error',
    formatEditBlock('app.js', 'const GOAL = 8;', 'const GOAL = ;'),
    'invalid_code',
  ],
  ['the deletion of a linked file', 'DELETE: style.css', 'invalid_code'],
  ['output that exceeds the context', `${VALID_EDIT}\n${'word '.repeat(4000)}`, 'output_cut_off'],
])('keeps the working version after %s', async (_description, reply, errorCode) => {
  const { vibecode, database, projectId } = await startProject([reply, reply]);

  await vibecode.requestChange(projectId, 'Change it');

  expect(await findProject(database, projectId)).toMatchObject({
    errorCode,
    pendingPrompt: 'Change it',
  });
  expect(await listVersions(database, projectId)).toHaveLength(1);
});

it('adds no version when stopped after a complete edit', async () => {
  const { vibecode, database, projectId } = await startProject(
    [`${VALID_EDIT}\nMore text follows here.`],
    { stallAfterTokenCount: Math.ceil(VALID_EDIT.length / 4) }
  );
  vibecode.requestChange(projectId, 'Change it');
  await waitUntil(() => vibecode.generations.getState()[projectId].output.startsWith(VALID_EDIT));

  await vibecode.stopGeneration(projectId);

  expect(await listVersions(database, projectId)).toHaveLength(1);
});

it('keeps the request of a killed generation for Retry', async () => {
  const { vibecode, phone, projectId } = await startProject([VALID_EDIT], {
    stallAfterTokenCount: 1,
  });
  vibecode.requestChange(projectId, 'Change it');
  await waitUntil(() => vibecode.generations.getState()[projectId].output);

  const { database } = await phone.startRuntime();

  expect(await findProject(database, projectId)).toMatchObject({
    errorCode: 'interrupted',
    pendingPrompt: 'Change it',
  });
});

it('sends the relevant code of a project that exceeds the context', async () => {
  const filler = Array.from(
    { length: 600 },
    (_line, index) => `const filler${index} = computeValue(${index});\n`
  ).join('');
  const files = { ...SAMPLE_APP_FILES, 'app.js': `${filler}const GOAL = 8; // daily goal\n` };
  const { vibecode, projectId, prompts } = await startProject([VALID_EDIT], { files });

  await vibecode.requestChange(projectId, 'Raise the daily goal');

  expect(prompts[0].messages[1].content).toContain('const GOAL = 8;');
  expect(prompts[0].messages[1].content.length).toBeLessThan(filler.length / 2);
});

it('rolls back by adding a version', async () => {
  const { vibecode, database, projectId } = await startProject([VALID_EDIT]);
  await vibecode.requestChange(projectId, 'Raise the goal');

  await vibecode.restoreVersion(await findVersion(database, projectId, 1));

  expect(await findVersion(database, projectId)).toMatchObject({
    number: 3,
    files: SAMPLE_APP_FILES,
  });
});

it('duplicates the current files', async () => {
  const { vibecode, database, projectId } = await startProject([]);

  await vibecode.duplicateProject(await findProject(database, projectId));

  const copy = (await listProjects(database)).find(project => project.name === 'App copy');
  expect((await findVersion(database, copy.id)).files).toEqual(SAMPLE_APP_FILES);
});

it('refuses a free user', async () => {
  const { vibecode } = await createTestPhone().startRuntime();

  await expect(vibecode.requestChange('project', 'An app')).rejects.toMatchObject({
    code: 'premium_required',
  });
});
