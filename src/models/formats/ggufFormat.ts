import { describeGgufModel, readGgufHeader } from '../gguf';
import type { GgufMetadata } from '../gguf/ggufMetadata';
import { ModelError } from '../modelErrors';
import type { LocalFile, ModelFormat, ModelInspection, SourceFile } from './modelFormat';

/** Parts of a split model, and importance matrices. */
const UNUSABLE_FILE_PATTERN = /-\d{5}-of-\d{5}|(^|[/.])imatrix[^/]*$/i;

interface GgufFile {
  file: LocalFile;
  header: GgufMetadata;
}

export function hasProjectorName({ name }: SourceFile): boolean {
  return /mmproj[^/]*\.gguf$/i.test(name);
}

function isProjector({ header }: GgufFile): boolean {
  return header.strings.get('general.architecture') === 'clip';
}

function assertProjectorMatches(projector: GgufMetadata, weights: GgufMetadata): void {
  // Files from older converters have no `general.type`, and store an unrelated dimension.
  if (projector.strings.get('general.type') !== 'mmproj') return;
  const dimension = projector.numbers.get('clip.vision.projection_dim');
  const expected = weights.numbers.get(
    `${weights.strings.get('general.architecture')}.embedding_length`
  );
  if (dimension !== undefined && dimension !== expected) {
    throw new ModelError(
      'projector_mismatch',
      `projection_dim is ${dimension}, expected ${expected}`
    );
  }
}

function inspectGgufFiles(files: GgufFile[]): ModelInspection {
  const projectors = files.filter(isProjector);
  const weightFiles = files.filter(file => !isProjector(file));
  if (weightFiles.length === 0)
    throw new ModelError('projector_only', 'Every given file is a projector');

  const [weights] = weightFiles;
  const { kind, name, quant, contextLength } = describeGgufModel(weights.header);
  if (weightFiles.length > 1 || projectors.length > 1) {
    throw new ModelError(
      'multiple_models',
      `Got ${weightFiles.length} models and ${projectors.length} projectors, expected at most 1 of each`
    );
  }
  const inspection = {
    kind,
    name,
    quant,
    contextLength,
    license: weights.header.strings.get('general.license'),
    filesByRole: { weights: weights.file },
  };
  if (projectors.length === 0) return inspection;

  const [projector] = projectors;
  assertProjectorMatches(projector.header, weights.header);
  return {
    ...inspection,
    kind: 'vision',
    filesByRole: { weights: weights.file, projector: projector.file },
  };
}

export const ggufFormat: ModelFormat = {
  id: 'gguf',
  kinds: ['llm', 'vision', 'embedding', 'translation'],
  filesHint: 'One .gguf file. For a model that reads photos, also choose its mmproj file.',
  listFileSets(repositoryFiles) {
    const files = repositoryFiles.filter(
      ({ name }) => /\.gguf$/i.test(name) && !UNUSABLE_FILE_PATTERN.test(name)
    );
    // A repository's projectors differ in precision only, so the smallest suits a phone.
    const projectors = files
      .filter(hasProjectorName)
      .sort((left, right) => left.sizeBytes - right.sizeBytes);
    return files
      .filter(file => !hasProjectorName(file))
      .map(file => [file, ...projectors.slice(0, 1)]);
  },
  async inspectFiles(files, fileSystem) {
    const ggufFiles: GgufFile[] = [];
    for (const file of files) {
      const header = await readGgufHeader(fileSystem, file.localPath);
      if (!header) return null;
      ggufFiles.push({ file, header });
    }
    return inspectGgufFiles(ggufFiles);
  },
};
