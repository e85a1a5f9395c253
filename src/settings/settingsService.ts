import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseJson } from '../common';
import type { KeyValueStore } from '../native';

export const SETTINGS_KEY = 'settings';
export const MAX_INSTRUCTIONS_LENGTH = 600;

/** A missing or invalid value becomes its default, and leaves the others as they are. */
const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  customInstructions: z.string().catch(''),
  hasCompletedFirstRun: z.boolean().catch(false),
  /** Null means auto-detect. */
  sourceLanguage: z.string().nullable().catch(null),
  targetLanguage: z.string().catch('en'),
  recentLanguages: z.array(z.string()).catch([]),
  speechVoiceId: z.string().nullable().catch(null),
  isWebSearchEnabled: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsService {
  store: StoreApi<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export async function loadSettings(keyValueStore: KeyValueStore): Promise<SettingsService> {
  const storedSettings = parseJson(await keyValueStore.getItem(SETTINGS_KEY), settingsSchema);
  const store = createStore(() => storedSettings ?? settingsSchema.parse({}));
  const mutex = new Mutex();
  return {
    store,
    updateSettings: changes =>
      mutex.runExclusive(async () => {
        await keyValueStore.setItem(
          SETTINGS_KEY,
          JSON.stringify({ ...store.getState(), ...changes })
        );
        store.setState(changes);
      }),
  };
}
