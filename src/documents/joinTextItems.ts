import { convertToReadingOrder, countRtlLetters, reverseRtlText } from '../common/reorderText';

/** The narrowest gap between words, as a share of the font size. */
const WORD_GAP_RATIO = 0.15;
/** Further back than an accent is drawn, as a share of the font size. */
const BACKWARD_JUMP_RATIO = 1.5;
/** PDF.js reports these for glyphs that have no Unicode value. */
const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/gu;
/** Kangxi radicals, ligatures and Arabic letter forms, which fonts report for ordinary letters. */
const PRESENTATION_FORM_PATTERN = /[\u2F00-\u2FDF\uF900-\uFDFF\uFE70-\uFEFC]+/g;
/** These radicals share a glyph with a character too, but Unicode does not normalize them. */
const RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻑⻒⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻨⻩⻫⻬⻭⻮⻯⻰⻲⻳';
const RADICAL_CHARACTERS = '民虎西见角贝车長镸长门青韦页风飞食马骨鬼鱼鸟麦黄斉齐歯齿竜龙亀龟';
const RADICAL_PATTERN = new RegExp(`[${RADICALS}]`, 'g');

/** A run of glyphs, as PDF.js reports it. */
export interface TextItem {
  str: string;
  dir: string;
  transform: number[];
  width: number;
  hasEOL: boolean;
}

interface GlyphRun {
  visualText: string;
  /** The position along the baseline. */
  start: number;
  width: number;
  fontSize: number;
}

function splitLines(items: TextItem[]): TextItem[][] {
  const lines: TextItem[][] = [[]];
  for (const item of items) {
    lines[lines.length - 1].push(item);
    if (item.hasEOL) lines.push([]);
  }
  return lines;
}

function createGlyphRun({ str, dir, transform, width }: TextItem): GlyphRun {
  const [scaleX, skewY, , , x, y] = transform;
  const fontSize = Math.hypot(scaleX, skewY);
  // PDF.js has reordered each item by itself, which is undone here.
  const visualText = dir === 'rtl' ? reverseRtlText(str) : str;
  return { visualText, start: (x * scaleX + y * skewY) / fontSize, width, fontSize };
}

/** A PDF draws the parts of a right-to-left line in any order, so their positions decide. */
function joinRtlLine(items: TextItem[]): string {
  const runs = items.filter(item => item.str.trim() !== '').map(createGlyphRun);
  // A vowel mark has no width, and stays with the letter that is drawn after it.
  for (let index = runs.length - 2; index >= 0; index--) {
    if (runs[index].width === 0) runs[index].start = runs[index + 1].start;
  }
  runs.sort((left, right) => left.start - right.start);

  let visualLine = '';
  let end = runs[0].start;
  for (const { visualText, start, width, fontSize } of runs) {
    visualLine += start - end > fontSize * WORD_GAP_RATIO ? ` ${visualText}` : visualText;
    end = Math.max(end, start + width);
  }
  return convertToReadingOrder(visualLine);
}

/** PDF.js adds a space for a gap, but not where the text jumps back, as between the labels of a chart. */
function joinLtrLine(items: TextItem[]): string {
  const runs = items.map(createGlyphRun);
  const texts = runs.map(({ visualText, start, fontSize }, index) => {
    const previous = runs[index - 1];
    const hasJumpedBack =
      previous && previous.start + previous.width - start > fontSize * BACKWARD_JUMP_RATIO;
    return hasJumpedBack ? ` ${visualText}` : visualText;
  });
  return texts.join('');
}

function joinLine(items: TextItem[]): string {
  return items.some(item => countRtlLetters(item.str) > 0)
    ? joinRtlLine(items)
    : joinLtrLine(items);
}

/** Joins the items of one page into text in reading order. */
export function joinTextItems(items: TextItem[]): string {
  return splitLines(items)
    .map(joinLine)
    .join('\n')
    .replaceAll('\0', '')
    .replace(CONTROL_CHARACTER_PATTERN, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(PRESENTATION_FORM_PATTERN, forms => forms.normalize('NFKC'))
    .replace(RADICAL_PATTERN, radical => RADICAL_CHARACTERS[RADICALS.indexOf(radical)]);
}
