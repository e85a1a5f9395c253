import { z } from 'zod';
import { AppError, parseJson } from '../../../common';
import type { FileSystem } from '../../../native';
import { mergeSymbolPairs } from '../mergeSymbolPairs';

export const CLIP_TOKEN_COUNT = 77;

const WORD_PATTERN = /'s|'t|'re|'ve|'m|'ll|'d|\p{L}+|\p{N}|[^\s\p{L}\p{N}]+/gu;
const END_OF_WORD = '</w>';

export interface ClipTokens {
  /** `CLIP_TOKEN_COUNT` ids, padded with 0. Longer text is cut. */
  tokenIds: Int32Array;
  /** The position of the end-of-text token, whose hidden state stands for the whole text. */
  endIndex: number;
}

export type ClipTokenizer = (text: string) => ClipTokens;

/** The vocabulary spells each byte as one printable character. Index the result by byte value. */
export function listByteSymbols(): string[] {
  let nextSubstitute = 256;
  return Array.from({ length: 256 }, (_value, byte) => {
    const isPrintable = (byte > 32 && byte < 127) || (byte > 160 && byte !== 173);
    return String.fromCharCode(isPrintable ? byte : nextSubstitute++);
  });
}

/** A schema would visit all 49,408 entries, so `getTokenId` checks only those that are used. */
function parseVocabulary(vocabularyJson: string): Record<string, unknown> {
  const vocabulary = parseJson(vocabularyJson, z.custom<Record<string, unknown>>(Boolean));
  if (!vocabulary) throw new AppError('file_corrupt', 'vocabularyJson is not a JSON object');
  return vocabulary;
}

/** Takes the contents of `vocab.json` and `merges.txt`. */
export function createClipTokenizer(vocabularyJson: string, mergesText: string): ClipTokenizer {
  const vocabulary = parseVocabulary(vocabularyJson);
  const mergeRanks = new Map(mergesText.split(/\r?\n/).map((line, rank) => [line, rank]));
  const byteSymbols = listByteSymbols();

  function getTokenId(token: string): number {
    const tokenId = vocabulary[token];
    if (typeof tokenId === 'number') return tokenId;
    throw new AppError('file_corrupt', 'The vocabulary lacks a token that the merges produce');
  }

  function splitWord(word: string): string[] {
    const symbols = Array.from(new TextEncoder().encode(word), byte => byteSymbols[byte]);
    symbols[symbols.length - 1] += END_OF_WORD;
    return mergeSymbolPairs(symbols, (left, right) => mergeRanks.get(`${left} ${right}`));
  }

  return text => {
    const words = text.normalize('NFC').toLowerCase().match(WORD_PATTERN) ?? [];
    const textTokens = words.flatMap(splitWord).slice(0, CLIP_TOKEN_COUNT - 2);
    const tokenIds = new Int32Array(CLIP_TOKEN_COUNT);
    tokenIds.set(['<|startoftext|>', ...textTokens, '<|endoftext|>'].map(getTokenId));
    return { tokenIds, endIndex: textTokens.length + 1 };
  };
}

export async function loadClipTokenizer(
  fileSystem: FileSystem,
  vocabularyPath: string,
  mergesPath: string
): Promise<ClipTokenizer> {
  return createClipTokenizer(
    await fileSystem.readText(vocabularyPath),
    await fileSystem.readText(mergesPath)
  );
}
