import type { MarkedToken, Tokens } from 'marked';
import remend from 'remend';
import { parseMarkdown } from './parseMarkdown';

/** Appended text can change the last two blocks: a paragraph "2" becomes an item of the list above. */
const OPEN_BLOCK_COUNT = 2;
const MAX_OPEN_ITEM_COUNT = 6;

interface FinishedPart {
  text: string;
  blocks: MarkedToken[];
  /** The finished items of a list that continues in the open text. */
  listHead: Tokens.List | null;
}

const EMPTY_PART: FinishedPart = { text: '', blocks: [], listHead: null };

/**
 * Returns a parser for text that grows. Lexing a long answer on every token would block Hermes, so
 * finished blocks and list items are kept, with their identity, and only the rest is lexed again.
 */
export function createStreamingParser(): (text: string) => MarkedToken[] {
  let finished = EMPTY_PART;

  return text => {
    if (!text.startsWith(finished.text)) finished = EMPTY_PART;
    const openBlocks = parseMarkdown(text.slice(finished.text.length));
    const closedBlocks = [
      ...openBlocks.slice(0, -1),
      ...openBlocks.slice(-1).flatMap(closeOpenSyntax),
    ];
    const blocks = [
      ...finished.blocks,
      ...closedBlocks.map((block, index) =>
        index === 0 ? prependListHead(finished, block) : block
      ),
    ];

    const remainingBlocks = openBlocks.slice(-OPEN_BLOCK_COUNT);
    const newCount = openBlocks.length - remainingBlocks.length;
    if (newCount > 0) {
      const finishedText = extendPrefix(text, finished.text, openBlocks.slice(0, newCount));
      if (finishedText)
        finished = {
          text: finishedText,
          blocks: blocks.slice(0, finished.blocks.length + newCount),
          listHead: null,
        };
    } else {
      finished = finishListItems(text, finished, remainingBlocks);
    }
    return blocks;
  };
}

function finishListItems(
  text: string,
  finished: FinishedPart,
  openBlocks: MarkedToken[]
): FinishedPart {
  const list = openBlocks.at(-1);
  if (list?.type !== 'list' || list.items.length <= MAX_OPEN_ITEM_COUNT) return finished;

  const items = list.items.slice(0, -OPEN_BLOCK_COUNT);
  const earlierBlocks = openBlocks.slice(0, -1);
  const finishedText = extendPrefix(text, finished.text, [...earlierBlocks, ...items]);
  if (!finishedText) return finished;

  const head = { ...list, items, raw: items.map(item => item.raw).join('') };
  return {
    text: finishedText,
    blocks: [...finished.blocks, ...earlierBlocks.map(block => prependListHead(finished, block))],
    listHead: earlierBlocks.length === 0 ? joinLists(finished.listHead, head) : head,
  };
}

/** Returns null when marked has normalized white space, so that a `raw` is not in `text`. */
function extendPrefix(text: string, prefix: string, tokens: MarkedToken[]): string | null {
  let endIndex = prefix.length;
  for (const { raw } of tokens) {
    const startIndex = text.indexOf(raw, endIndex);
    if (startIndex === -1) return null;
    endIndex = startIndex + raw.length;
  }
  return text.slice(0, endIndex);
}

function prependListHead({ listHead }: FinishedPart, block: MarkedToken): MarkedToken {
  return block.type === 'list' ? joinLists(listHead, block) : block;
}

function joinLists(head: Tokens.List | null, tail: Tokens.List): Tokens.List {
  return head ? { ...head, raw: head.raw + tail.raw, items: [...head.items, ...tail.items] } : tail;
}

/** Completes emphasis and links that are still open, so that their markers never show. */
function closeOpenSyntax(block: MarkedToken): MarkedToken[] {
  if (block.type === 'code') return [block];
  const closedText = remend(block.raw, { linkMode: 'text-only' });
  return closedText === block.raw ? [block] : parseMarkdown(closedText);
}
