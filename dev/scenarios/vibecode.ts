import { createId } from '../../src/common';
import { vibeProjects } from '../../src/database/schema/vibecode';
import type { Runtime } from '../../src/runtime';
import { appendVersion, type ProjectFiles, type VibeProject } from '../../src/vibecode';
import { createFakeLlm } from '../fakes/fakeLlm';
import { PREMIUM_PHONE_STATE } from '../fakes/fakePhone';
import { SAMPLE_APP_FILES } from '../fakes/sampleReplies/vibecodeReplies';
import { importSampleChatModel } from './common';
import type { Scenario } from './scenario';

export async function seedProject(
  { database }: Runtime,
  project: Partial<VibeProject> & { name: string },
  filesByPrompt: Record<string, ProjectFiles>
): Promise<string> {
  const id = createId();
  await database.insert(vibeProjects).values({ id, ...project });
  for (const [prompt, files] of Object.entries(filesByPrompt))
    await appendVersion(database, id, files, prompt);
  return id;
}

function replaceScript(script: string): ProjectFiles {
  return { ...SAMPLE_APP_FILES, 'app.js': script };
}

async function seedProjects(runtime: Runtime): Promise<void> {
  const script = SAMPLE_APP_FILES['app.js'];
  await seedProject(
    runtime,
    {
      name: 'Quiz night',
      pendingPrompt: 'A pub quiz with 200 questions',
      errorCode: 'output_cut_off',
    },
    {}
  );
  // Clearing the heartbeat's timer looks like a hang to the app, without hanging the browser.
  await seedProject(
    runtime,
    { name: 'Paused timer' },
    { Create: replaceScript(`${script}for (let id = 0; id < 100; id++) clearInterval(id);`) }
  );
  await seedProject(
    runtime,
    { name: 'Streak counter' },
    { Create: replaceScript(`${script}console.log('Loaded', { count });\nshowStreak();`) }
  );
  await seedProject(
    runtime,
    { name: 'Water tracker' },
    {
      'Count the glasses I drink': replaceScript(script.replace('8', '6')),
      'Raise the goal to eight': SAMPLE_APP_FILES,
    }
  );
}

export const empty: Scenario = {
  seedData: runtime => importSampleChatModel(runtime),
  phoneState: PREMIUM_PHONE_STATE,
};

export const projects: Scenario = {
  ...empty,
  seedData: runtime => importSampleChatModel(runtime).then(() => seedProjects(runtime)),
};

export const lapsedWithoutModel: Scenario = { seedData: seedProjects };

export const stalled: Scenario = {
  ...empty,
  overrideServices: () => ({ llm: createFakeLlm({ stallAfterTokenCount: 190 }) }),
};
