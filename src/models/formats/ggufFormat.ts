import { describeGgufModel, readGgufHeader } from '../gguf';
import type { ModelFormat } from './modelFormat';

const DEPENDENT_FILE_PATTERN = /mmproj|-\d{5}-of-\d{5}/i;

export const ggufFormat: ModelFormat = {
  id: 'gguf',
  kinds: ['llm', 'embedding'],
  filesHint: 'One .gguf file.',
  listFileSets: repositoryFiles =>
    repositoryFiles
      .filter(({ name }) => /\.gguf$/i.test(name) && !DEPENDENT_FILE_PATTERN.test(name))
      .map(file => [file]),
  async inspectFiles(files, fileSystem) {
    const header = files.length === 1 ? await readGgufHeader(fileSystem, files[0].localPath) : null;
    if (!header) return null;
    const { kind, name, quant, contextLength } = describeGgufModel(header);
    return { kind, name, quant, contextLength, filesByRole: { weights: files[0] } };
  },
};
