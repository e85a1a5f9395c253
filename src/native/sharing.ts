/** The system's share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Shares a file of the app's directory under `fileName`. */
  shareFile(path: string, fileName: string): Promise<void>;
  /** Shares `text` as a UTF-8 file. */
  shareTextFile(text: string, fileName: string): Promise<void>;
}

const MAX_STEM_LENGTH = 60;

/** Turns the user's text into a file name that every file system and URL accepts. */
export function createFileName(title: string, extension: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  return `${Array.from(words).slice(0, MAX_STEM_LENGTH).join('').trim() || 'Atoll'}.${extension}`;
}
