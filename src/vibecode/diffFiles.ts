import { structuredPatch } from 'diff';
import type { ProjectFiles } from './projectFiles';

const CONTEXT_LINE_COUNT = 2;
/** Beyond this many changed lines a diff is slow, and reads no better than a replacement. */
const MAX_EDIT_LENGTH = 400;

export interface DiffLine {
  type: 'added' | 'removed' | 'context' | 'hunk';
  text: string;
}

export interface FileDiff {
  path: string;
  lines: DiffLine[];
}

const TYPE_BY_PREFIX: Record<string, DiffLine['type'] | undefined> = {
  '+': 'added',
  '-': 'removed',
  ' ': 'context',
};

function markLines(content: string, type: DiffLine['type']): DiffLine[] {
  return content === ''
    ? []
    : content
        .trimEnd()
        .split('\n')
        .map(text => ({ type, text }));
}

function diffContent(before: string, after: string): DiffLine[] {
  const patch = structuredPatch('', '', before, after, '', '', {
    context: CONTEXT_LINE_COUNT,
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!patch) return [...markLines(before, 'removed'), ...markLines(after, 'added')];
  return patch.hunks.flatMap((hunk): DiffLine[] => [
    { type: 'hunk', text: `Line ${hunk.newStart}` },
    ...hunk.lines.flatMap(line => {
      const type = TYPE_BY_PREFIX[line[0]];
      return type ? [{ type, text: line.slice(1) }] : [];
    }),
  ]);
}

export function diffFiles(before: ProjectFiles, after: ProjectFiles): FileDiff[] {
  return Object.keys({ ...before, ...after })
    .filter(path => before[path] !== after[path])
    .map(path => ({ path, lines: diffContent(before[path] ?? '', after[path] ?? '') }));
}
