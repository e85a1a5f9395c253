/** In order of preference. */
const BOUNDARY_PATTERNS = [/^[^]*\n/, /^[^]*(?:[.!?؟]\s|[。！？])/, /^[^]*\s/];
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

function findSplitLength(window: string): number {
  for (const pattern of BOUNDARY_PATTERNS) {
    const length = pattern.exec(window)?.[0].length ?? 0;
    if (length > window.length / 2) return length;
  }
  return TRAILING_HIGH_SURROGATE_PATTERN.test(window) ? window.length - 1 : window.length;
}

/** Splits at a line, sentence or word boundary. The parts join to `text`, and there is at least one. */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let offset = 0;
  while (text.length - offset > maxLength) {
    const length = findSplitLength(text.slice(offset, offset + maxLength));
    parts.push(text.slice(offset, offset + length));
    offset += length;
  }
  return [...parts, text.slice(offset)];
}
