import { correctLinks } from './correctLinks';
import type { TextBox } from './textBoxes';

/** The distances below are in line heights. */
const MAX_WORD_GAP = 1.2;
const MAX_LINE_PITCH = 1.9;
/** A line at least this share of its block's width was wrapped, not ended. */
const WRAPPED_WIDTH_RATIO = 0.7;
const FULL_WIDTH_RATIO = 0.94;
const MIN_COLUMN_LINE_COUNT = 3;
const LINK_END_PATTERN = /(?:https?:\/\/|www\.|\w\.\w+\/)\S*$/;
/** A first word that is no ordinary word: it has a link's characters, or no vowel. */
const LINK_REST_PATTERN = /^(\S*([\d/=&?_.-]\w|[a-z][A-Z])|[b-df-hj-np-tv-xz]+(\s|$))/;
const UNSPACED_SCRIPT_PATTERN = /[\u0E00-\u0E7F\u3000-\u30FF\u4E00-\u9FFF\uFF00-\uFFEF]$/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u06FF]/;

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Line extends Bounds {
  text: string;
}

interface Block extends Bounds {
  lines: Line[];
}

function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
    top: Math.min(first.top, second.top),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** Turns the page by the angle of its longest line, so that rows of skewed text become level. */
function levelBoxes(boxes: (TextBox & { text: string })[]): Line[] {
  const { angle } = boxes.reduce((longest, box) => (box.width > longest.width ? box : longest));
  return boxes.map(({ centerX, centerY, width, height, text }) => {
    const x = centerX * Math.cos(angle) + centerY * Math.sin(angle);
    const y = centerY * Math.cos(angle) - centerX * Math.sin(angle);
    return {
      text,
      left: x - width / 2,
      right: x + width / 2,
      top: y - height / 2,
      bottom: y + height / 2,
    };
  });
}

function joinRowNeighbors(parts: Line[]): Line[] {
  const lines: Line[] = [];
  for (const part of [...parts].sort((first, second) => first.left - second.left)) {
    const height = part.bottom - part.top;
    const middle = (part.top + part.bottom) / 2;
    const line = lines.find(
      ({ top, bottom, right }) =>
        Math.abs((top + bottom) / 2 - middle) < height / 3 &&
        part.left - right < MAX_WORD_GAP * height
    );
    if (!line) lines.push({ ...part });
    else
      Object.assign(line, mergeBounds(line, part), {
        text: RIGHT_TO_LEFT_PATTERN.test(part.text)
          ? `${part.text} ${line.text}`
          : `${line.text} ${part.text}`,
      });
  }
  return lines;
}

/** Compares the middles, because a line without tall letters has a box that is too low. */
function isNextLine(upper: Line, lower: Line): boolean {
  const pitch = (lower.top + lower.bottom - upper.top - upper.bottom) / 2;
  const meanHeight = (upper.bottom - upper.top + lower.bottom - lower.top) / 2;
  return pitch < MAX_LINE_PITCH * meanHeight;
}

function groupIntoBlocks(lines: Line[]): Block[] {
  const blocks: Block[] = [];
  for (const line of [...lines].sort((first, second) => first.top - second.top)) {
    const block = blocks.findLast(
      ({ left, right, lines: blockLines }) =>
        isNextLine(blockLines[blockLines.length - 1], line) &&
        line.left < right &&
        left < line.right
    );
    if (block) Object.assign(block, mergeBounds(block, line), { lines: [...block.lines, line] });
    else blocks.push({ ...line, lines: [line] });
  }
  return blocks;
}

/** Chat bubbles also sit left and right, but never beside each other as columns do. */
function splitColumns(blocks: Block[]): [Block[], Block[]] | null {
  for (const { right: gutter } of blocks) {
    const leftBlocks = blocks.filter(block => block.right <= gutter);
    const rightBlocks = blocks.filter(block => block.left > gutter);
    const hasNeighbors = leftBlocks.some(first =>
      rightBlocks.some(
        second =>
          first.top < second.bottom &&
          second.top < first.bottom &&
          Math.min(first.lines.length, second.lines.length) >= MIN_COLUMN_LINE_COUNT
      )
    );
    if (hasNeighbors && leftBlocks.length + rightBlocks.length === blocks.length)
      return [leftBlocks, rightBlocks];
  }
  return null;
}

/** `blocks` are sorted from the top. A heading above columns is taken off first. */
function orderBlocks(blocks: Block[]): Block[] {
  if (blocks.length <= 1) return blocks;
  const columns = splitColumns(blocks);
  if (columns) return columns.flatMap(orderBlocks);

  const { top, bottom } = blocks[0].lines[0];
  const row = blocks
    .filter(block => block.top < (top + bottom) / 2)
    .sort((first, second) => first.left - second.left);
  return [...row, ...orderBlocks(blocks.filter(block => !row.includes(block)))];
}

/** A link wraps at its punctuation, or anywhere when it is longer than a line. */
function isLinkCut(text: string, nextText: string, widthRatio: number): boolean {
  if (/[-/?=&_]$/.test(text) || /^[/=&_]\w/.test(nextText)) return true;
  const isAloneOnFullLine = !text.includes(' ') && widthRatio > FULL_WIDTH_RATIO;
  const isHostUnfinished = /\/\/[\w-]+\.$/.test(text);
  return (isAloneOnFullLine || isHostUnfinished) && LINK_REST_PATTERN.test(nextText);
}

function getSeparator(textSoFar: string, line: Line, nextLine: Line, block: Block): string {
  const widthRatio = (line.right - line.left) / (block.right - block.left);
  const isWordCut =
    /\w-$/.test(line.text) ||
    (LINK_END_PATTERN.test(textSoFar) && isLinkCut(line.text, nextLine.text, widthRatio));
  if (isWordCut && !/^https?:/.test(nextLine.text)) return '';
  if (widthRatio < WRAPPED_WIDTH_RATIO) return '\n';
  return UNSPACED_SCRIPT_PATTERN.test(line.text) ? '' : ' ';
}

function joinLines(block: Block): string {
  return block.lines
    .slice(1)
    .reduce(
      (text, line, index) => text + getSeparator(text, block.lines[index], line, block) + line.text,
      block.lines[0].text
    );
}

export function arrangeText(boxes: (TextBox & { text: string })[]): string {
  if (boxes.length === 0) return '';
  return orderBlocks(groupIntoBlocks(joinRowNeighbors(levelBoxes(boxes))))
    .map(joinLines)
    .map(correctLinks)
    .join('\n\n');
}
