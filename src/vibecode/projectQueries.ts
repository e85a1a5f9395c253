import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../database';
import { vibeProjects, vibeStorage, vibeVersions } from '../database/schema/vibecode';
import type { ProjectFiles } from './projectFiles';

export type VibeProject = typeof vibeProjects.$inferSelect;
export type VibeVersion = typeof vibeVersions.$inferSelect;
export type VersionSummary = Omit<VibeVersion, 'files' | 'projectId'>;

export function listProjects(database: Queryable): Promise<VibeProject[]> {
  return database.select().from(vibeProjects).orderBy(desc(vibeProjects.updatedAt));
}

export async function findProject(
  database: Queryable,
  projectId: string
): Promise<VibeProject | null> {
  return (
    (await database.select().from(vibeProjects).where(eq(vibeProjects.id, projectId)).get()) ?? null
  );
}

export async function updateProject(
  database: Queryable,
  projectId: string,
  changes: Partial<VibeProject>
): Promise<void> {
  await database.update(vibeProjects).set(changes).where(eq(vibeProjects.id, projectId));
}

/** Newest first, without their files. */
export function listVersions(database: Queryable, projectId: string): Promise<VersionSummary[]> {
  const { id, number, prompt, createdAt } = vibeVersions;
  return database
    .select({ id, number, prompt, createdAt })
    .from(vibeVersions)
    .where(eq(vibeVersions.projectId, projectId))
    .orderBy(desc(number));
}

/** Without `number`, finds the current version. */
export async function findVersion(
  database: Queryable,
  projectId: string,
  number?: number
): Promise<VibeVersion | null> {
  const isMatch = and(
    eq(vibeVersions.projectId, projectId),
    number === undefined ? undefined : eq(vibeVersions.number, number)
  );
  return (
    (await database
      .select()
      .from(vibeVersions)
      .where(isMatch)
      .orderBy(desc(vibeVersions.number))
      .limit(1)
      .get()) ?? null
  );
}

export function appendVersion(
  database: Queryable,
  projectId: string,
  files: ProjectFiles,
  prompt: string
): Promise<void> {
  return database.transaction(async transaction => {
    const number = ((await findVersion(transaction, projectId))?.number ?? 0) + 1;
    await transaction.insert(vibeVersions).values({ projectId, number, files, prompt });
    await updateProject(transaction, projectId, {
      pendingPrompt: null,
      errorCode: null,
      updatedAt: new Date(),
    });
  });
}

export async function getPreviewStorage(
  database: Queryable,
  projectId: string
): Promise<Record<string, string>> {
  return (
    (await database.select().from(vibeStorage).where(eq(vibeStorage.projectId, projectId)).get())
      ?.items ?? {}
  );
}

export async function savePreviewStorage(
  database: Queryable,
  projectId: string,
  items: Record<string, string>
): Promise<void> {
  await database
    .insert(vibeStorage)
    .values({ projectId, items })
    .onConflictDoUpdate({ target: vibeStorage.projectId, set: { items } });
}
