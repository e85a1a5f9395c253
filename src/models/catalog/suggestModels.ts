import type { ModelFormat } from '../formats/modelFormat';
import { MODEL_TASKS, type ModelTask } from '../modelTasks';
import { CATALOG, type CatalogEntry } from './catalogEntries';

/** A phone reports less memory than it advertises, because the system reserves some. */
const REPORTED_MEMORY_RATIO = 0.85;

export interface StarterChoice {
  tier: 'fastest' | 'balanced' | 'smartest';
  /** The chat model, then the memory model. */
  entries: CatalogEntry[];
  fitsDevice: boolean;
}

export function isSuitedToDevice(entry: CatalogEntry, totalMemoryBytes: number): boolean {
  return totalMemoryBytes >= entry.phoneMemoryBytes * REPORTED_MEMORY_RATIO;
}

export function listTaskFormats(formats: ModelFormat[], task: ModelTask): ModelFormat[] {
  return formats.filter(format =>
    format.kinds.some(kind => MODEL_TASKS[task].kinds.includes(kind))
  );
}

/** The largest model that fits comes first, and models that may not run come last. */
export function suggestModels(
  formats: ModelFormat[],
  task: ModelTask,
  totalMemoryBytes: number
): CatalogEntry[] {
  const entries = CATALOG.filter(
    entry => entry.task === task && formats.some(format => format.kinds.includes(entry.kind))
  ).sort((left, right) => left.sizeBytes - right.sizeBytes);
  return [
    ...entries.filter(entry => isSuitedToDevice(entry, totalMemoryBytes)).reverse(),
    ...entries.filter(entry => !isSuitedToDevice(entry, totalMemoryBytes)),
  ];
}

/** Three neighboring chat models around the best fit, with the recommended choice first. */
export function listStarterChoices(totalMemoryBytes: number): StarterChoice[] {
  const chatEntries = CATALOG.filter(entry => entry.task === 'chat');
  const memoryEntries = CATALOG.filter(entry => entry.task === 'memory').slice(0, 1);
  const bestFitIndex =
    chatEntries.filter(entry => isSuitedToDevice(entry, totalMemoryBytes)).length - 1;
  const balancedIndex = Math.min(Math.max(bestFitIndex, 1), chatEntries.length - 2);

  function createChoice(tier: StarterChoice['tier'], index: number): StarterChoice {
    return {
      tier,
      entries: [chatEntries[index], ...memoryEntries],
      fitsDevice: index <= bestFitIndex,
    };
  }
  const fastest = createChoice('fastest', balancedIndex - 1);
  const balanced = createChoice('balanced', balancedIndex);
  const smartest = createChoice('smartest', balancedIndex + 1);
  return balanced.fitsDevice ? [balanced, fastest, smartest] : [fastest, balanced, smartest];
}
