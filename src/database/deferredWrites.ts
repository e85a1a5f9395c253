import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../common';

type Write = () => Promise<unknown>;

/** Writes that a full disk refused, kept in memory until it has room. Calls must not overlap. */
export interface DeferredWrites {
  hasDeferredWrites: StoreApi<boolean>;
  /** Rejects as `write` does, and keeps it if the cause is a full disk. */
  runOrDeferWrite(write: Write): Promise<void>;
  /** Repeats the kept writes in order, and never rejects. */
  retryWrites(): Promise<void>;
}

export function createDeferredWrites(): DeferredWrites {
  const hasDeferredWrites = createStore(() => false);
  const writes: Write[] = [];

  async function runOrDeferWrite(write: Write): Promise<void> {
    try {
      await write();
    } catch (error) {
      if (getErrorCode(error) === 'disk_full') {
        writes.push(write);
        hasDeferredWrites.setState(true);
      }
      throw error;
    }
  }

  return {
    hasDeferredWrites,
    runOrDeferWrite,
    async retryWrites() {
      for (const write of writes.splice(0)) await runOrDeferWrite(write).catch(() => undefined);
      hasDeferredWrites.setState(writes.length > 0);
    },
  };
}
