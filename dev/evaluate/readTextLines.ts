import { readFileSync } from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { parseJson } from '../../src/common';

/** Reads JSON Lines of `{ text }`. */
export function readTextLines(absolutePath: string): string[] {
  return legacyHookDecode(readFileSync(absolutePath))
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      const row = parseJson(line, z.object({ text: z.string() }));
      if (!row) throw new Error(`Line ${index + 1} is not a JSON object with a string "text"`);
      return row.text;
    });
}
