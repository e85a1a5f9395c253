const MEMORY_PER_FILE_BYTE = 1.2;
const MEMORY_BUDGET_RATIO = 0.6;

/** The memory that loaded models may use before the system kills the app. */
export function getMemoryBudgetBytes(totalMemoryBytes: number): number {
  return totalMemoryBytes * MEMORY_BUDGET_RATIO;
}

export function estimateMemoryBytes(modelSizeBytes: number): number {
  return modelSizeBytes * MEMORY_PER_FILE_BYTE;
}

export function exceedsDeviceMemory(modelSizeBytes: number, totalMemoryBytes: number): boolean {
  return estimateMemoryBytes(modelSizeBytes) > totalMemoryBytes;
}
