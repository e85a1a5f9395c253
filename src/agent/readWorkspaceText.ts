import { extractPages } from '../documents';
import type { FileSystem } from '../native';
import { ToolError } from './agentErrors';
import { MAX_RESULT_LENGTH } from './agentTool';
import { getWorkspacePath } from './workspace';

/** Reads a text file or a PDF as far as a result can hold it. */
export async function readWorkspaceText(
  fileSystem: FileSystem,
  fileName: string,
  signal: AbortSignal
): Promise<string> {
  const path = getWorkspacePath(fileName);
  if ((await fileSystem.getFileSize(path)) === null)
    throw new ToolError('file_missing', `No file has name "${fileName}"`);
  const controller = new AbortController();
  let text = '';
  try {
    await extractPages(fileSystem, {
      path,
      fileName,
      signal: controller.signal,
      async onPage(page) {
        text += `${page.text}\n`;
        if (text.length > MAX_RESULT_LENGTH || signal.aborted) controller.abort();
      },
    });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  }
  return text.trimEnd();
}
