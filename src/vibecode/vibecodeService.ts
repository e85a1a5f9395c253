import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode, createTitle } from '../common';
import type { Database } from '../database';
import { vibeProjects } from '../database/schema/vibecode';
import { allowLoadOnRetry, requireTaskModel, type LanguageModels } from '../models';
import type { PremiumService } from '../premium';
import { generateFiles, type GenerationProgress } from './generateFiles';
import { assertWithinLimits, type ProjectFiles } from './projectFiles';
import {
  appendVersion,
  findProject,
  findVersion,
  updateProject,
  type VibeProject,
  type VibeVersion,
} from './projectQueries';
import { VibecodeError } from './vibecodeErrors';

export interface VibecodeService {
  /** The generation in progress, by project id. */
  generations: StoreApi<Record<string, GenerationProgress | undefined>>;
  /**
   * Creates the project if it is new, and resolves when the request has become a version or has
   * left its `errorCode` on the project.
   */
  requestChange(projectId: string, prompt: string): Promise<void>;
  stopGeneration(projectId: string): Promise<void>;
  saveFile(projectId: string, path: string, content: string): Promise<void>;
  /** Adds a version with the files of `version`. */
  restoreVersion(version: VibeVersion): Promise<void>;
  duplicateProject(project: VibeProject): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

interface VibecodeDependencies {
  database: Database;
  languageModels: LanguageModels;
  premium: PremiumService;
}

export function createVibecodeService({
  database,
  languageModels,
  premium,
}: VibecodeDependencies): VibecodeService {
  const generations = createStore<Record<string, GenerationProgress | undefined>>(() => ({}));
  const runningByProjectId = new Map<
    string,
    { controller: AbortController; finished: Promise<void> }
  >();

  function assertEditable(projectId: string): void {
    premium.assertPremium();
    if (runningByProjectId.has(projectId)) {
      throw new VibecodeError(
        'generation_in_progress',
        `Project ${projectId} has a running generation`
      );
    }
  }

  async function getCurrentFiles(projectId: string): Promise<ProjectFiles> {
    return (await findVersion(database, projectId))?.files ?? {};
  }

  async function runGeneration(
    projectId: string,
    prompt: string,
    stopSignal: AbortSignal
  ): Promise<void> {
    await allowLoadOnRetry(database, 'code', (await findProject(database, projectId))?.errorCode);
    const pending = { pendingPrompt: prompt, errorCode: null };
    await database
      .insert(vibeProjects)
      .values({ id: projectId, name: createTitle(prompt), ...pending })
      .onConflictDoUpdate({ target: vibeProjects.id, set: pending });
    try {
      const files = await getCurrentFiles(projectId);
      const changedFiles = await languageModels.runWithModel(
        await requireTaskModel(database, 'code'),
        { signal: stopSignal },
        (session, signal) =>
          generateFiles(session, {
            files,
            request: prompt,
            signal,
            onProgress: progress => generations.setState({ [projectId]: progress }),
          })
      );
      await appendVersion(database, projectId, changedFiles, prompt);
    } catch (error) {
      await database.writeFinalStatus(transaction =>
        updateProject(transaction, projectId, { errorCode: getErrorCode(error) })
      );
    }
  }

  async function stopGeneration(projectId: string): Promise<void> {
    const running = runningByProjectId.get(projectId);
    running?.controller.abort();
    await running?.finished.catch(() => undefined);
  }

  return {
    generations,
    stopGeneration,
    async requestChange(projectId, prompt) {
      assertEditable(projectId);
      const controller = new AbortController();
      generations.setState({ [projectId]: { output: '', isRetry: false } });
      const finished = runGeneration(projectId, prompt, controller.signal).finally(() => {
        runningByProjectId.delete(projectId);
        generations.setState({ [projectId]: undefined });
      });
      runningByProjectId.set(projectId, { controller, finished });
      await finished;
    },
    async saveFile(projectId, path, content) {
      assertEditable(projectId);
      const files = { ...(await getCurrentFiles(projectId)), [path]: content };
      assertWithinLimits(files);
      await appendVersion(database, projectId, files, `Edited ${path} by hand`);
    },
    async restoreVersion({ projectId, files, number }) {
      assertEditable(projectId);
      await appendVersion(database, projectId, files, `Restored version ${number}`);
    },
    async duplicateProject({ id, name }) {
      premium.assertPremium();
      const version = await findVersion(database, id);
      await database.transaction(async transaction => {
        const copy = await transaction
          .insert(vibeProjects)
          .values({ name: `${name} copy` })
          .returning()
          .get();
        if (version)
          await appendVersion(transaction, copy.id, version.files, `Copied from ${name}`);
      });
    },
    async deleteProject(projectId) {
      await stopGeneration(projectId);
      await database.delete(vibeProjects).where(eq(vibeProjects.id, projectId));
    },
    async reconcileState() {
      await database
        .update(vibeProjects)
        .set({ errorCode: 'interrupted' })
        .where(and(isNotNull(vibeProjects.pendingPrompt), isNull(vibeProjects.errorCode)));
    },
    async stopWork() {
      await Promise.all([...runningByProjectId.keys()].map(stopGeneration));
    },
  };
}
