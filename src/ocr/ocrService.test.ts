import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { createSampleRepositories } from '../../dev/fakes/sampleRepositories';
import { importModelBytes } from '../../dev/node/importModelBytes';
import { importOcrModel, OCR_MODEL_PATHS } from '../../dev/node/importOcrModel';
import { listDraftAttachments } from '../chat';
import { CATALOG, createCatalogRequest, findTaskModel } from '../models';
import { buildChatModel } from '../../test/models/chatModel';
import { buildProjector } from '../../test/models/projectorModel';
import { createRecordingLlm } from '../../test/support/chat';
import { startTestHub } from '../../test/support/downloads';
import { createTestPhone, writePickedFile } from '../../test/support/testPhone';
import { waitUntil } from '../../test/support/waitUntil';

const FIXTURE_DIRECTORY = 'test/fixtures/ocr';
const CHAT_TEXT =
  'Your parcel is on hold. Pay the fee at https://usps-redeliver.example/track?id=42 today\n\nWho is this?\n\nReply within 12 hours';

async function startOcrRuntime() {
  const runtime = await createTestPhone().startRuntime();
  await importOcrModel(runtime);
  return runtime;
}

async function readImage(image) {
  const { ocr } = await startOcrRuntime();
  const text = await ocr.readPhotoText(
    writePickedFile('image.png', await image.png().toBuffer()).uri,
    {}
  );
  return text.replace(/(?<!\n)\n(?!\n)/g, ' ');
}

it.each(['chat-light', 'chat-dark'])('reads %s with its link exact', async name => {
  expect(await readImage(sharp(`${FIXTURE_DIRECTORY}/${name}.png`))).toBe(CHAT_TEXT);
});

it('reads an underlined link exactly', async () => {
  expect(await readImage(sharp(`${FIXTURE_DIRECTORY}/underlined-link.png`))).toBe(
    'Sign in at https://update-dental.net/my_account/TGAnF today'
  );
});

it('reads text that is skewed by 12 degrees', async () => {
  expect(
    await readImage(
      sharp(`${FIXTURE_DIRECTORY}/chat-light.png`).rotate(12, { background: 'white' })
    )
  ).toBe(CHAT_TEXT);
});

it('reads each line of a very tall screenshot once', async () => {
  const input = `${FIXTURE_DIRECTORY}/chat-dark.png`;
  const { width, height } = await sharp(input).metadata();
  const tall = sharp({
    create: { width, height: 6 * height, channels: 3, background: 'black' },
  }).composite([{ input, tile: true, gravity: 'northwest' }]);

  expect((await readImage(tall)).match(/Who is this|Reply within|parcel/g)).toHaveLength(18);
});

it('reads two columns one after the other', async () => {
  expect(
    (await readImage(sharp(`${FIXTURE_DIRECTORY}/columns.png`))).match(
      /Menu|Soup|Salad|Pasta|Cake/g
    )
  ).toEqual(['Menu', 'Soup', 'Salad', 'Pasta', 'Cake']);
});

it('reads with the files of the catalog entry, once downloaded', async () => {
  const hub = await startTestHub(createSampleRepositories());
  const { database, modelDownloads, ocr } = await createTestPhone().startRuntime({
    hubUrl: hub.url,
  });
  await modelDownloads.startDownload(
    createCatalogRequest(CATALOG.find(({ kind }) => kind === 'ocr'))
  );
  await waitUntil(() => findTaskModel(database, 'ocr'));

  expect(
    await ocr.readPhotoText(`${process.cwd()}/${FIXTURE_DIRECTORY}/chat-light.png`, {})
  ).toContain('Who is this?');
});

it('reports an image without text', async () => {
  const blank = sharp({ create: { width: 200, height: 100, channels: 3, background: 'white' } });

  await expect(readImage(blank)).rejects.toMatchObject({ code: 'no_text_found' });
});

it('reads a scanned PDF page', async () => {
  const { attachments, database } = await startOcrRuntime();

  await attachments.addAttachment('draft', {
    type: 'file',
    file: writePickedFile('scan.pdf', readFileSync(`${FIXTURE_DIRECTORY}/scan.pdf`)),
  });

  expect((await listDraftAttachments(database, 'draft'))[0].extractedText).toContain(
    'Your parcel is on hold'
  );
});

it('refuses a recognizer without its dictionary', async () => {
  const runtime = await createTestPhone().startRuntime();

  const model = await importModelBytes(runtime, {
    'det.onnx': readFileSync(OCR_MODEL_PATHS[0]),
    'rec.onnx': readFileSync(OCR_MODEL_PATHS[1]),
  });

  expect(model).toMatchObject({ status: 'incompatible', errorCode: 'files_missing' });
});

it('asks a vision model when there is no OCR model', async () => {
  const runtime = await createTestPhone().startRuntime({ llm: createRecordingLlm('Exit').llm });
  await importModelBytes(runtime, {
    'model.gguf': buildChatModel(),
    'mmproj.gguf': buildProjector(),
  });

  expect(await runtime.ocr.readPhotoText(`${FIXTURE_DIRECTORY}/chat-light.png`, {})).toBe('Exit');
});
