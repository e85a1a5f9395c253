import { listBlockOperations, parseModelOutput, type FileOperation } from './parseModelOutput';
import { assertSafePath, assertWithinLimits, hasFile, type ProjectFiles } from './projectFiles';
import { VibecodeError } from './vibecodeErrors';

/** A rewrite below this share of the old length is a fragment, not the whole file. */
const MIN_REWRITE_RATIO = 0.5;
const OMISSION_PATTERN = /(?:\/\/|\/\*|<!--)\s*(?:\.{3}|…|(?:the )?rest of|existing code)/i;

/**
 * Returns the files after the model's changes, or throws and changes nothing. `partialPaths` are
 * the files that the model did not see whole, and so cannot rewrite. Error messages are also sent
 * to the model when it retries.
 */
export function applyModelOutput(
  files: ProjectFiles,
  output: string,
  partialPaths: string[] = []
): ProjectFiles {
  const { blocks, deletedPaths, isComplete } = parseModelOutput(output);
  if (!isComplete) throw new VibecodeError('output_cut_off', 'The output ends inside a code block');

  const operations: FileOperation[] = deletedPaths.map(path => ({ type: 'delete', path }));
  for (const block of blocks) {
    const blockOperations = listBlockOperations(block);
    if (!blockOperations)
      throw new VibecodeError(
        'edit_not_applied',
        `The SEARCH and REPLACE markers for ${block.path} are out of order`
      );
    operations.push(...blockOperations);
  }

  const changedFiles = { ...files };
  for (const operation of operations) {
    const { path } = operation;
    assertSafePath(path);
    switch (operation.type) {
      case 'delete':
        delete changedFiles[path];
        break;
      case 'edit':
        changedFiles[path] = applyEdit(changedFiles[path] ?? '', operation);
        break;
      case 'write':
        if (
          hasFile(changedFiles, path) &&
          (partialPaths.includes(path) || isFragment(changedFiles[path], operation.content))
        ) {
          throw new VibecodeError(
            'edit_not_applied',
            `The block for ${path} is only a part of the file`
          );
        }
        changedFiles[path] = operation.content;
    }
  }

  if (JSON.stringify(changedFiles) === JSON.stringify(files))
    throw new VibecodeError('no_code', 'The output changes no file');
  assertWithinLimits(changedFiles);
  return changedFiles;
}

function isFragment(oldContent: string, newContent: string): boolean {
  const hasNewOmission = OMISSION_PATTERN.test(newContent) && !OMISSION_PATTERN.test(oldContent);
  return hasNewOmission || newContent.length < oldContent.length * MIN_REWRITE_RATIO;
}

function applyEdit(
  content: string,
  { path, search, replacement }: Extract<FileOperation, { type: 'edit' }>
): string {
  if (search.trim() === '') {
    const separator = content === '' || content.endsWith('\n') ? '' : '\n';
    return `${content}${separator}${replacement}\n`;
  }

  // Models often get indentation wrong, so lines are compared without it.
  const lines = content.split('\n');
  const trimmedLines = lines.map(line => line.trim());
  const searchLines = search
    .trim()
    .split('\n')
    .map(line => line.trim());
  const startIndexes = [...lines.keys()].filter(index =>
    searchLines.every((line, offset) => trimmedLines[index + offset] === line)
  );
  if (startIndexes.length === 1) {
    lines.splice(startIndexes[0], searchLines.length, ...(replacement === '' ? [] : [replacement]));
    return lines.join('\n');
  }

  const parts = content.split(search.trim());
  if (parts.length === 2 && startIndexes.length === 0) return parts.join(replacement.trim());
  const matchCount = Math.max(startIndexes.length, parts.length - 1);
  throw new VibecodeError(
    'edit_not_applied',
    `The SEARCH text "${searchLines[0].slice(0, 80)}" occurs ${matchCount} times in ${path}, expected once`
  );
}
