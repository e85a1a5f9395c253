import { diffWords } from 'diff';

/** Bounds the time that a diff of two unrelated texts can take. */
const MAX_EDIT_LENGTH = 600;

export interface CorrectionSpan {
  text: string;
  type: 'kept' | 'added' | 'removed';
}

/** Returns null when the texts differ too much to show word by word. */
export function listCorrections(original: string, corrected: string): CorrectionSpan[] | null {
  const changes = diffWords(original.trim(), corrected, { maxEditLength: MAX_EDIT_LENGTH });
  return (
    changes?.map(({ value, added, removed }) => ({
      text: value,
      type: (added && 'added') || (removed && 'removed') || 'kept',
    })) ?? null
  );
}
