import {
  ENTRY_PATH,
  getFileType,
  hasFile,
  resolveReference,
  type ProjectFiles,
} from './projectFiles';
import { VibecodeError } from './vibecodeErrors';

const LOCAL_ASSET_PATTERN =
  /<(?:script|link)\b[^>]{0,200}?\b(?:src|href)=["']([\w./-]+\.(?:m?js|css))["']/gi;
const INLINE_SCRIPT_PATTERN = /<script(?: type="(?:module|text\/javascript)")?>([^]*?)<\/script>/gi;

function listScripts(path: string, content: string): string[] {
  const { language } = getFileType(path);
  if (language === 'html')
    return Array.from(content.matchAll(INLINE_SCRIPT_PATTERN), match => match[1]);
  return language === 'javascript' ? [content] : [];
}

async function findSyntaxError(path: string, content: string): Promise<string | null> {
  const { parse } = await import('acorn');
  try {
    for (const script of listScripts(path, content)) {
      parse(script, {
        ecmaVersion: 'latest',
        allowImportExportEverywhere: true,
        allowAwaitOutsideFunction: true,
      });
    }
    return null;
  } catch (error) {
    return String(error);
  }
}

/** Throws when `files` has no page, links a missing file, or breaks a script that parsed before. */
export async function assertRunnable(
  files: ProjectFiles,
  previousFiles: ProjectFiles
): Promise<void> {
  if (!/<\w/.test(files[ENTRY_PATH] ?? ''))
    throw new VibecodeError('invalid_code', `${ENTRY_PATH} is missing or has no HTML`);

  for (const [, reference] of files[ENTRY_PATH].matchAll(LOCAL_ASSET_PATTERN)) {
    if (!hasFile(files, resolveReference(ENTRY_PATH, reference))) {
      throw new VibecodeError(
        'invalid_code',
        `${ENTRY_PATH} links ${reference}, which does not exist`
      );
    }
  }
  for (const [path, content] of Object.entries(files)) {
    if (content === previousFiles[path]) continue;
    const syntaxError = await findSyntaxError(path, content);
    if (syntaxError && !(await findSyntaxError(path, previousFiles[path] ?? ''))) {
      throw new VibecodeError('invalid_code', `${path} has ${syntaxError}`);
    }
  }
}
