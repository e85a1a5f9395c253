import { VibecodeError } from './vibecodeErrors';

/** Content by relative path. */
export type ProjectFiles = Record<string, string>;

export const ENTRY_PATH = 'index.html';

const MAX_FILE_COUNT = 20;
const MAX_FILE_LENGTH = 50_000;
const MAX_PROJECT_LENGTH = 200_000;
/** Segments start with a letter or digit, which excludes "..", absolute paths and hidden files. */
const SAFE_PATH_PATTERN = /^(?:[a-z0-9][\w.-]{0,40}\/){0,3}[a-z0-9][\w.-]{0,40}\.[a-z]{2,4}$/i;

const FILE_TYPES: Record<string, { language: string; mimeType: string } | undefined> = {
  html: { language: 'html', mimeType: 'text/html' },
  css: { language: 'css', mimeType: 'text/css' },
  js: { language: 'javascript', mimeType: 'text/javascript' },
  mjs: { language: 'javascript', mimeType: 'text/javascript' },
  json: { language: 'json', mimeType: 'application/json' },
  svg: { language: 'xml', mimeType: 'image/svg+xml' },
};

export function getFileType(path: string): { language: string; mimeType: string } {
  return (
    FILE_TYPES[path.slice(path.lastIndexOf('.') + 1).toLowerCase()] ?? {
      language: 'text',
      mimeType: 'text/plain',
    }
  );
}

export function assertSafePath(path: string): void {
  if (!SAFE_PATH_PATTERN.test(path)) {
    throw new VibecodeError('unsafe_path', `Path "${path}" is not a plain relative path`);
  }
}

export function assertWithinLimits(files: ProjectFiles): void {
  const lengths = Object.values(files).map(content => content.length);
  if (lengths.length > MAX_FILE_COUNT) {
    throw new VibecodeError(
      'too_many_files',
      `fileCount is ${lengths.length}, expected at most ${MAX_FILE_COUNT}`
    );
  }
  const totalLength = lengths.reduce((total, length) => total + length, 0);
  if (totalLength > MAX_PROJECT_LENGTH || Math.max(...lengths) > MAX_FILE_LENGTH) {
    throw new VibecodeError('project_too_large', `File lengths are ${lengths.join(', ')}`);
  }
}

/** Resolves a reference in the file at `fromPath` to a project path, as a browser would. */
export function resolveReference(fromPath: string, reference: string): string {
  const segments = reference.startsWith('/') ? [] : fromPath.split('/').slice(0, -1);
  for (const segment of reference.replace(/[?#].*/, '').split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}

export function hasFile(files: ProjectFiles, path: string): boolean {
  return Object.hasOwn(files, path);
}
