import type { ProjectFiles } from './projectFiles';

const EXCERPT_LINE_COUNT = 12;
const WORD_PATTERN = /\p{Lu}?[\p{Ll}\p{Lo}]{2,}|\p{Lu}{2,}(?!\p{Ll})|\d+/gu;
const STEM_LENGTH = 5;

interface Excerpt {
  path: string;
  index: number;
  text: string;
}

export interface CodeSelection {
  /** The selected code, in the format that the model answers in. */
  text: string;
  partialPaths: string[];
}

/** Splits camelCase and UPPER_CASE, and cuts words short so that "buttons" matches "button". */
function listStems(text: string): Set<string> {
  return new Set(text.match(WORD_PATTERN)?.map(word => word.toLowerCase().slice(0, STEM_LENGTH)));
}

function splitIntoExcerpts(path: string, content: string): Excerpt[] {
  const lines = content.trimEnd().split('\n');
  return Array.from(
    { length: Math.ceil(lines.length / EXCERPT_LINE_COUNT) },
    (_excerpt, index) => ({
      path,
      index,
      text: lines.slice(index * EXCERPT_LINE_COUNT, (index + 1) * EXCERPT_LINE_COUNT).join('\n'),
    })
  );
}

/** Most relevant first. A word of `request` counts for more the fewer excerpts have it. */
function rankExcerpts(excerpts: Excerpt[], request: string): Excerpt[] {
  const entries = excerpts.map(excerpt => ({
    excerpt,
    stems: listStems(`${excerpt.path} ${excerpt.text}`),
    score: 0,
  }));
  for (const stem of listStems(request)) {
    const matches = entries.filter(entry => entry.stems.has(stem));
    matches.forEach(entry => (entry.score += 1 / matches.length));
  }
  return entries
    .sort((left, right) => right.score - left.score || left.excerpt.index - right.excerpt.index)
    .map(entry => entry.excerpt);
}

/** Selects the code that `request` is about, up to `maxLength` characters. */
export function selectExcerpts(
  files: ProjectFiles,
  request: string,
  maxLength: number
): CodeSelection {
  const excerpts = Object.entries(files).flatMap(([path, content]) =>
    splitIntoExcerpts(path, content)
  );
  const selected = new Set<Excerpt>();
  let remainingLength = maxLength;
  for (const excerpt of rankExcerpts(excerpts, request)) {
    if (excerpt.text.length > remainingLength) continue;
    selected.add(excerpt);
    remainingLength -= excerpt.text.length;
  }

  const sections = Object.keys(files).map(path => {
    const texts = excerpts
      .filter(excerpt => excerpt.path === path)
      .map(excerpt => (selected.has(excerpt) ? excerpt.text : null));
    const body = texts
      .filter((text, index) => text !== null || texts[index - 1] !== null)
      .map(text => text ?? '(lines not shown)');
    return `FILE: ${path}\n\`\`\`\n${body.join('\n')}\n\`\`\``;
  });
  const partialPaths = [
    ...new Set(excerpts.filter(excerpt => !selected.has(excerpt)).map(excerpt => excerpt.path)),
  ];
  return { text: sections.join('\n\n'), partialPaths };
}
