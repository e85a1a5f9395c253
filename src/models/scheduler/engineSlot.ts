import { Mutex } from 'async-mutex';

export interface Releasable {
  release(): Promise<void>;
}

export interface LoadedModel<Session> {
  modelId: string;
  configurationKey: string | undefined;
  session: Session;
  memoryBytes: number;
}

/** The one model that an engine has loaded. Hold `mutex` to use or release it. */
export interface EngineSlot<Session extends Releasable = Releasable> {
  mutex: Mutex;
  loaded: LoadedModel<Session> | null;
  /** Set while an operation holds `mutex`. */
  running: { modelId: string; isBackground: boolean; controller: AbortController } | null;
  lastUsedAt: number;
}

export function createEngineSlot<Session extends Releasable>(): EngineSlot<Session> {
  return { mutex: new Mutex(), loaded: null, running: null, lastUsedAt: 0 };
}

export async function releaseLoadedModel(slot: EngineSlot): Promise<void> {
  const { loaded } = slot;
  slot.loaded = null;
  await loaded?.session.release();
}

export function releaseWhenIdle(slot: EngineSlot): Promise<void> {
  return slot.mutex.runExclusive(() => releaseLoadedModel(slot));
}

export function sumMemoryBytes(slots: EngineSlot[]): number {
  return slots.reduce((total, slot) => total + (slot.loaded?.memoryBytes ?? 0), 0);
}

/** Releases models, least recently used first, but none that foreground work is using. */
export async function evictModels(slots: EngineSlot[], maxMemoryBytes: number): Promise<void> {
  for (const slot of [...slots].sort((left, right) => left.lastUsedAt - right.lastUsedAt)) {
    if (sumMemoryBytes(slots) <= maxMemoryBytes) return;
    // A slot that is loading, such as the caller's, has nothing to release and would never unlock.
    if (!slot.loaded) continue;
    if (slot.running?.isBackground) {
      slot.running.controller.abort();
      await slot.mutex.waitForUnlock();
    }
    if (!slot.mutex.isLocked()) await releaseWhenIdle(slot);
  }
}
