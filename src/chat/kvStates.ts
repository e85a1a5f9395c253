import { desc, eq } from 'drizzle-orm';
import { kvStates } from '../database/schema/chat';
import type { LlmSession } from '../inference';
import type { KvCacheOwner, Model } from '../models';
import { deleteOrphanEntries, getAbsolutePath } from '../native';
import type { ChatDependencies } from './chatDependencies';

const STATES_DIRECTORY = 'kv-states';
const MAX_STATE_COUNT = 3;
const DISK_BUDGET_BYTES = 1e9;
/** A cache must not take the last free space from the user's own data. */
const MIN_FREE_BYTES = 2e9;

type Storage = Pick<ChatDependencies, 'database' | 'fileSystem'>;

/** The engine writes a second file beside the state, so each state has a directory. */
function getStateDirectory(conversationId: string): string {
  return `${STATES_DIRECTORY}/${conversationId}`;
}

export function getKvStatePath(conversationId: string): string {
  return `${getStateDirectory(conversationId)}/state.bin`;
}

function getModelKey(model: Model, session: LlmSession): string {
  return `${model.id}/${model.sizeBytes}/${session.contextLength}`;
}

export async function deleteKvState(
  { database, fileSystem }: Storage,
  conversationId: string
): Promise<void> {
  await database.delete(kvStates).where(eq(kvStates.conversationId, conversationId));
  await fileSystem.deletePath(getStateDirectory(conversationId));
}

/** Keeps the newest states within the limits, and deletes every other file. */
export async function pruneKvStates(storage: Storage): Promise<void> {
  const states = await storage.database.select().from(kvStates).orderBy(desc(kvStates.savedAt));
  let totalBytes = 0;
  for (const [index, { conversationId, sizeBytes }] of states.entries()) {
    totalBytes += sizeBytes;
    if (index >= MAX_STATE_COUNT || totalBytes > DISK_BUDGET_BYTES)
      await deleteKvState(storage, conversationId);
  }
  await deleteOrphanEntries(
    storage.fileSystem,
    STATES_DIRECTORY,
    states.map(state => state.conversationId)
  );
}

/** The row is written last, so a file that a kill cut short is never loaded. */
export async function saveKvState(
  storage: Storage,
  session: LlmSession,
  conversationId: string,
  model: Model
): Promise<void> {
  const { database, fileSystem } = storage;
  await deleteKvState(storage, conversationId);
  if ((await fileSystem.getStorageInfo()).freeBytes < MIN_FREE_BYTES) return;

  const path = getKvStatePath(conversationId);
  await fileSystem.createDirectory(getStateDirectory(conversationId));
  await session.saveKvState(getAbsolutePath(fileSystem, path));
  const sizeBytes = (await fileSystem.getFileSize(path)) ?? 0;
  await database
    .insert(kvStates)
    .values({ conversationId, modelKey: getModelKey(model, session), sizeBytes });
  await pruneKvStates(storage);
}

async function restoreKvState(
  storage: Storage,
  session: LlmSession,
  conversationId: string,
  model: Model
): Promise<void> {
  const { database, fileSystem } = storage;
  // The row is absent during the load, so a file that crashes the engine is not tried again.
  const [state] = await database
    .delete(kvStates)
    .where(eq(kvStates.conversationId, conversationId))
    .returning();
  if (!state) return;

  const path = getKvStatePath(conversationId);
  const isCurrent =
    state.modelKey === getModelKey(model, session) &&
    state.sizeBytes === (await fileSystem.getFileSize(path));
  const isLoaded =
    isCurrent &&
    (await session.loadKvState(getAbsolutePath(fileSystem, path)).then(
      () => true,
      () => false
    ));
  if (isLoaded) await database.insert(kvStates).values(state);
  else await deleteKvState(storage, conversationId);
}

export function createCacheOwner(
  storage: Storage,
  conversationId: string,
  model: Model
): KvCacheOwner {
  return {
    id: conversationId,
    restoreCache: session => restoreKvState(storage, session, conversationId, model),
  };
}
