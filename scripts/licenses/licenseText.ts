import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface License {
  name: string;
  license: string;
  text: string;
}

const COMMENT_MARKER_PATTERN = /^[ \t]*(\/\/|\/?\*+\/?)|\*+\/?[ \t]*$/gm;

export function readTextFile(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Reads the comment lines of a source file from the line with `startText` to the one with `endText`. */
export function readSourceNotice(path: string, startText: string, endText: string): string {
  const lines = readTextFile(path).split('\n');
  const startIndex = lines.findIndex(line => line.includes(startText));
  const endIndex = lines.findIndex((line, index) => index >= startIndex && line.includes(endText));
  if (startIndex === -1 || endIndex === -1)
    throw new Error(`${path} has no lines from "${startText}" to "${endText}"`);
  return lines
    .slice(startIndex, endIndex + 1)
    .join('\n')
    .replace(COMMENT_MARKER_PATTERN, '');
}

/** For a library that is installed without its license file. `termsName` names a file in ./terms. */
export function appendTerms(notice: string, termsName: string): string {
  return `${notice}\n\n${readTextFile(join(__dirname, 'terms', `${termsName}.txt`))}`;
}

/** Joins hard-wrapped lines, so that the text wraps to the phone's width. */
export function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}
