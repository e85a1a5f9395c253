const MEMORY_PER_FILE_BYTE = 1.2;

export function estimateMemoryBytes(modelSizeBytes: number): number {
  return modelSizeBytes * MEMORY_PER_FILE_BYTE;
}

export function exceedsDeviceMemory(modelSizeBytes: number, totalMemoryBytes: number): boolean {
  return estimateMemoryBytes(modelSizeBytes) > totalMemoryBytes;
}
