import { readFileSync } from 'node:fs';
import { CATALOG, type CatalogEntry } from '../../src/models';
import { createFakeFile, type FakeFile } from '../../test/hub/fakeFile';
import type { FakeRepository } from '../../test/hub/fakeHub';
import { buildProjector } from '../../test/models/projectorModel';
import { buildRandomBertModel } from '../../test/models/randomBertModel';
import { OCR_MODEL_PATHS } from '../node/importOcrModel';
import { buildSampleClipFiles } from './fakeImageEmbedder';
import { buildSampleChatModel } from './sampleModels';

const SAMPLE_SIZE_BYTES = 12e6;
const COMMUNITY_NAMES = ['Storyteller', 'Tutor', 'Summarizer', 'Polyglot', 'Recipes', 'Poet'];
const PARAMETER_COUNTS = ['0.5B', '1B', '3B', '7B'];
const SIZE_BYTES_BY_QUANT = { Q2_K: 6e6, Q4_K_M: 10e6, Q8_0: 18e6 };

/** Serves PP-OCRv4's detector, recognizer and dictionary under the catalog's names. */
function createOcrFiles({ fileNames }: CatalogEntry): FakeFile[] {
  const [detector, recognizer, dictionary] = OCR_MODEL_PATHS.map(path => readFileSync(path));
  return fileNames.map(path => {
    if (path.endsWith('.txt')) return createFakeFile(path, dictionary);
    return createFakeFile(path, path.includes('/det/') ? detector : recognizer);
  });
}

/** Every model here is a sample, whatever its repository is called. */
export function createSampleRepositories(): FakeRepository[] {
  const chatModel = buildSampleChatModel('Sample model');

  function createCatalogFile({ kind }: CatalogEntry, path: string): FakeFile {
    if (path.startsWith('mmproj')) return createFakeFile(path, buildProjector());
    if (kind === 'embedding') return createFakeFile(path, buildRandomBertModel(1));
    return createFakeFile(path, chatModel, SAMPLE_SIZE_BYTES);
  }

  function createQuantFiles(name: string): FakeFile[] {
    return Object.entries(SIZE_BYTES_BY_QUANT).map(([quant, sizeBytes]) =>
      createFakeFile(`${name}-${quant}.gguf`, chatModel, sizeBytes)
    );
  }

  const repositories: FakeRepository[] = [
    {
      id: 'samples/Assistant-3B-GGUF',
      license: 'apache-2.0',
      files: createQuantFiles('assistant-3b'),
    },
    {
      id: 'samples/Research-4B-GGUF',
      license: 'other',
      isGated: true,
      files: createQuantFiles('research-4b'),
    },
    {
      id: 'samples/Training-Checkpoint',
      files: [createFakeFile('pytorch_model.bin', Buffer.from('weights'), SAMPLE_SIZE_BYTES)],
    },
    ...CATALOG.filter(entry => entry.fileNames[0].endsWith('.gguf')).map(entry => ({
      id: entry.repoId,
      license: entry.license,
      files: entry.fileNames.map(path => createCatalogFile(entry, path)),
    })),
    ...CATALOG.filter(entry => entry.kind === 'image_embedding').map(entry => ({
      id: entry.repoId,
      license: entry.license,
      files: Object.entries({ ...buildSampleClipFiles(), 'preprocessor_config.json': '{}' }).map(
        ([path, content]) => createFakeFile(path, Buffer.from(content))
      ),
    })),
    ...CATALOG.filter(entry => entry.kind === 'ocr').map(entry => ({
      id: entry.repoId,
      license: entry.license,
      files: createOcrFiles(entry),
    })),
    ...COMMUNITY_NAMES.flatMap(name =>
      PARAMETER_COUNTS.map(size => ({
        id: `samples/${name}-${size}-GGUF`,
        license: 'mit',
        files: createQuantFiles(`${name}-${size}`),
      }))
    ),
  ];
  return repositories.map((repository, index) => ({
    ...repository,
    downloadCount: Math.round(48_211 / (index + 1)),
  }));
}
