import { importModelBytes } from '../../dev/node/importModelBytes';
import { createSamplePhotos } from '../../dev/fakes/fakePhotoLibrary';
import { buildClipFiles, listClipShapes } from '../../test/models/clipModel';
import { createLibraryOverrides } from '../../test/support/mediaSearch';
import { createTestPhone } from '../../test/support/testPhone';
import { createPipeline } from '../../test/support/media';
import { clipFormat } from './clipFormat';
import { countPhotos } from './photos/photoQueries';

const FILE_NAMES = Object.keys(buildClipFiles());

function inspectFiles(files) {
  const localFiles = Object.keys(files).map(name => ({ name, localPath: name, sizeBytes: 1 }));
  return clipFormat.inspectFiles(localFiles, createPipeline(files).dependencies.fileSystem);
}

it('imports a CLIP model and indexes photos with ONNX Runtime', async () => {
  const runtime = await createTestPhone().startRuntime(
    createLibraryOverrides(createSamplePhotos(2))
  );

  await importModelBytes(runtime, buildClipFiles());
  await runtime.mediaSearch.photoIndexer.enableIndexing();
  await runtime.mediaSearch.photoIndexer.refreshIndex();

  expect(await countPhotos(runtime.database)).toMatchObject({ indexed: 2 });
});

it('rejects weights without their tokenizer', async () => {
  const { 'merges.txt': _merges, ...files } = buildClipFiles();

  await expect(inspectFiles(files)).rejects.toMatchObject({ code: 'files_missing' });
});

it('rejects weights that lack a tensor', async () => {
  const { 'text_projection.weight': _projection, ...shapes } = listClipShapes();

  await expect(inspectFiles(buildClipFiles(shapes))).rejects.toMatchObject({
    code: 'unsupported_architecture',
  });
});

it('rejects the configuration of another image size', async () => {
  const config = JSON.stringify({ text_config: {}, vision_config: { image_size: 336 } });

  await expect(inspectFiles({ ...buildClipFiles(), 'config.json': config })).rejects.toMatchObject({
    code: 'unsupported_architecture',
  });
});

it.each([
  ['preprocessor_config.json', 1],
  ['generation_config.json', 0],
])('lists a repository that has %s as %i models', (name, expectedCount) => {
  const files = [...FILE_NAMES, name].map(fileName => ({ name: fileName, sizeBytes: 1 }));

  expect(clipFormat.listFileSets(files)).toHaveLength(expectedCount);
});
