export interface Device {
  getTotalMemoryBytes(): Promise<number>;
  /** Opens `url` in the system's browser or mail app. */
  openUrl(url: string): Promise<void>;
  /** Empties the system's cache and temporary directories, where pickers leave copies. */
  clearCaches(): Promise<void>;
  playHaptic(effect: 'selection' | 'success' | 'warning'): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}
