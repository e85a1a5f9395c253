// The format is the one that small code models know best: a file name, then a fenced block that
// holds either the whole file or SEARCH/REPLACE edits.

import { ENTRY_PATH } from './projectFiles';

export type FileOperation =
  | { type: 'write'; path: string; content: string }
  | { type: 'edit'; path: string; search: string; replacement: string }
  | { type: 'delete'; path: string };

export interface OutputBlock {
  path: string;
  lines: string[];
}

export interface ParsedOutput {
  blocks: OutputBlock[];
  deletedPaths: string[];
  /** False when the text ends inside a block. */
  isComplete: boolean;
}

const FENCE_PATTERN = /^\s*(`{3,})\s*([\w./-]*)(?:.*?[\s=:"]([\w./-]+\.\w+))?/;
const HEADER_PATTERN =
  /^(?:\d+\.\s)?[\s#*`]*(?:(file|edit|delete):?[\s*`]+)?([\w./-]+\.[a-z]{2,4})[\s*`:]*$/i;
const SEARCH_PATTERN = /^\s*<{5,}\s*SEARCH\s*$/;
const DIVIDER_PATTERN = /^\s*={5,}\s*$/;
const REPLACE_PATTERN = /^\s*>{5,}\s*REPLACE\s*$/;

/** Names a block that the model left unnamed. */
const PATH_BY_LANGUAGE = new Map([
  ['html', ENTRY_PATH],
  ['css', 'style.css'],
  ['js', 'app.js'],
  ['javascript', 'app.js'],
]);

/** Some models write the file's name in place of its language. */
function inferPath(language: string): string | undefined {
  return /\.\w+$/.test(language) ? language : PATH_BY_LANGUAGE.get(language.toLowerCase());
}

function normalizePath(path: string): string {
  return path.replace(/^\.\//, '');
}

export function parseModelOutput(text: string): ParsedOutput {
  const output: ParsedOutput = { blocks: [], deletedPaths: [], isComplete: true };
  let headerPath: string | undefined;
  let openBlock: { lines: string[]; fence: string | null } | null = null;

  for (const line of text.split(/\r?\n/)) {
    if (openBlock) {
      const isFence = line.trim() === openBlock.fence;
      if (!isFence) openBlock.lines.push(line);
      if (isFence || (openBlock.fence === null && REPLACE_PATTERN.test(line))) openBlock = null;
      continue;
    }

    const [, fence, language, fencePath] = FENCE_PATTERN.exec(line) ?? [];
    const [, verb, namedPath] = HEADER_PATTERN.exec(line) ?? [];
    if (fence) {
      openBlock = { lines: [], fence };
      const path = fencePath ?? headerPath ?? inferPath(language);
      if (path) output.blocks.push({ path: normalizePath(path), lines: openBlock.lines });
      headerPath = undefined;
    } else if (SEARCH_PATTERN.test(line)) {
      openBlock = { lines: [line], fence: null };
      output.blocks.push({
        path: headerPath ?? output.blocks.at(-1)?.path ?? ENTRY_PATH,
        lines: openBlock.lines,
      });
    } else if (verb?.toLowerCase() === 'delete') {
      output.deletedPaths.push(normalizePath(namedPath));
    } else if (namedPath) {
      headerPath = normalizePath(namedPath);
    }
  }
  return { ...output, isComplete: openBlock === null };
}

/** Returns null when the block's markers are not in SEARCH, divider, REPLACE order. */
export function listBlockOperations({ path, lines }: OutputBlock): FileOperation[] | null {
  if (!lines.some(line => SEARCH_PATTERN.test(line) || REPLACE_PATTERN.test(line))) {
    return [{ type: 'write', path, content: `${lines.join('\n')}\n` }];
  }
  const operations: FileOperation[] = [];
  let sections: string[][] | null = null;
  for (const line of lines) {
    if (SEARCH_PATTERN.test(line)) {
      if (sections) return null;
      sections = [[]];
    } else if (REPLACE_PATTERN.test(line)) {
      if (sections?.length !== 2) return null;
      operations.push({
        type: 'edit',
        path,
        search: sections[0].join('\n'),
        replacement: sections[1].join('\n'),
      });
      sections = null;
    } else if (DIVIDER_PATTERN.test(line)) {
      sections?.push([]);
    } else {
      sections?.at(-1)?.push(line);
    }
  }
  return sections ? null : operations;
}
