import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  ENTRY_PATH,
  getFileType,
  hasFile,
  resolveReference,
  type ProjectFiles,
} from '../projectFiles';

const HTML_REFERENCE_PATTERN = /(\b(?:src|href)\s*=\s*["']?)([\w./?=-]+)/gi;
const CSS_REFERENCE_PATTERN = /(url\(\s*["']?|@import\s+["'])([\w./?=-]+)/gi;
const IMPORT_PATTERN = /(\b(?:from|import)\s*\(?\s*["'])(\.{0,2}\/[\w./-]+)/g;
const MODULE_PREFIX = 'project/';

const DOCUMENT_HEAD =
  '<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">';

/** Serializes `value` for an inline script, where a literal "</script>" would end the script. */
export function serializeForScript(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

/**
 * Returns the project as one HTML document, with `prelude` before any of its own content. Linked
 * files become data URLs, which keep their content intact and keep `defer` and modules working.
 */
export function bundleProject(files: ProjectFiles, prelude: string = ''): string {
  // The cache also stops a cycle of CSS imports, whose inner reference is left empty.
  const urlByPath = new Map<string, string>();

  function replaceReferences(
    path: string,
    content: string,
    pattern: RegExp,
    getUrl: (targetPath: string) => string
  ): string {
    return content.replace(pattern, (match, prefix: string, reference: string) => {
      const targetPath = resolveReference(path, reference);
      return hasFile(files, targetPath) && getFileType(targetPath).language !== 'html'
        ? prefix + getUrl(targetPath)
        : match;
    });
  }

  function linkFile(path: string): string {
    const content = files[path] ?? '';
    const { language } = getFileType(path);
    const withAssets = ['html', 'css'].includes(language)
      ? replaceReferences(path, content, CSS_REFERENCE_PATTERN, getDataUrl)
      : content;
    // A data URL cannot resolve a relative import, so modules go through an import map.
    const withImports = replaceReferences(
      path,
      withAssets,
      IMPORT_PATTERN,
      targetPath => MODULE_PREFIX + targetPath
    );
    if (language === 'html')
      return replaceReferences(path, withImports, HTML_REFERENCE_PATTERN, getDataUrl);
    return language === 'javascript' ? `${withImports}\n//# sourceURL=${path}` : withAssets;
  }

  function getDataUrl(path: string): string {
    if (!urlByPath.has(path)) {
      urlByPath.set(path, 'data:,');
      urlByPath.set(
        path,
        `data:${getFileType(path).mimeType};charset=utf-8;base64,${toBase64(utf8fromStringLoose(linkFile(path)))}`
      );
    }
    return urlByPath.get(path) ?? '';
  }

  const hasImports = Object.values(files).some(content => content.search(IMPORT_PATTERN) !== -1);
  const modulePaths = hasImports
    ? Object.keys(files).filter(path => getFileType(path).language === 'javascript')
    : [];
  const imports = Object.fromEntries(
    modulePaths.map(path => [MODULE_PREFIX + path, getDataUrl(path)])
  );
  const importMap = hasImports
    ? `<script type="importmap">${serializeForScript({ imports })}</script>`
    : '';
  return `${DOCUMENT_HEAD}${prelude}${importMap}\n${linkFile(ENTRY_PATH)}`;
}
