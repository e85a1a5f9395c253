import { AppError, assertNotAborted, createId } from '../common';
import type { Queryable } from '../database';
import type { OcrOptions, OcrSession, OnnxBinding, RecognizerFile } from '../inference';
import {
  getModelFilePaths,
  requireTaskModel,
  type LanguageModels,
  type LoadPlan,
  type Model,
  type ModelScheduler,
} from '../models';
import {
  getAbsolutePath,
  type FileSystem,
  type ImageCodec,
  type ImageResizer,
  type ResizeOptions,
  type RgbaImage,
} from '../native';
import { readCharacters } from './readCharacters';

const WORK_DIRECTORY = 'ocr';
/** Tall enough for a scrolling screenshot to stay readable. */
const OCR_IMAGE: ResizeOptions = { maxWidth: 1600, maxHeight: 12_000, format: 'png' };
const VISION_IMAGE: ResizeOptions = { maxWidth: 1024, maxHeight: 1536, format: 'jpeg' };
const WORKING_MEMORY_BYTES = 400e6;
const VISION_INSTRUCTION =
  'Transcribe all the text in this image exactly, in reading order. Output only that text.';

export interface OcrService {
  /** `sourceUri` is a picked file's `uri` or an absolute path. Rejects when the image has no text. */
  readPhotoText(sourceUri: string, options: OcrOptions): Promise<string>;
  /** For a scanned page. Returns an empty string when it has no text. */
  readPixelText(image: RgbaImage, options: OcrOptions): Promise<string>;
  reconcileState(): Promise<void>;
}

interface OcrDependencies {
  database: Queryable;
  fileSystem: FileSystem;
  imageCodec: ImageCodec;
  imageResizer: ImageResizer;
  languageModels: LanguageModels;
  onnx: OnnxBinding;
  scheduler: ModelScheduler;
}

export function createOcrService({
  database,
  fileSystem,
  imageCodec,
  imageResizer,
  languageModels,
  onnx,
  scheduler,
}: OcrDependencies): OcrService {
  const engine = scheduler.registerEngine<OcrSession>();

  async function planLoad(model: Model): Promise<LoadPlan<OcrSession>> {
    const paths = await getModelFilePaths(database, fileSystem, model.id);
    const recognizers: RecognizerFile[] = [];
    for (let index = 0; paths[`recognizer-${index}`]; index++) {
      const path = paths[`recognizer-${index}`];
      recognizers.push({
        absolutePath: getAbsolutePath(fileSystem, path),
        characters: await readCharacters(fileSystem, path, paths[`dictionary-${index}`]),
      });
    }
    const files = { detectorPath: getAbsolutePath(fileSystem, paths.detector), recognizers };
    return {
      memoryBytes: model.sizeBytes + WORKING_MEMORY_BYTES,
      loadSession: async () =>
        (await import('../inference/onnx/ocr/openOcrSession')).openOcrSession(onnx, files),
    };
  }

  async function runWithWorkFile(
    extension: string,
    operation: (path: string) => Promise<string>
  ): Promise<string> {
    const path = `${WORK_DIRECTORY}/${createId()}.${extension}`;
    await fileSystem.createDirectory(WORK_DIRECTORY);
    return operation(path).finally(() => fileSystem.deletePath(path));
  }

  async function readWithOcrModel(
    model: Model,
    path: string,
    options: OcrOptions
  ): Promise<string> {
    const image = await imageCodec.decodeImage(path);
    return engine.runWithModel(
      { modelId: model.id, signal: options.signal, planLoad: () => planLoad(model) },
      (session, signal) => session.recognizeText(image, { ...options, signal })
    );
  }

  function readWithVisionModel(model: Model, path: string, options: OcrOptions): Promise<string> {
    return languageModels.runWithModel(model, options, async (session, signal) => {
      const messages = [
        {
          role: 'user' as const,
          content: VISION_INSTRUCTION,
          imagePaths: [getAbsolutePath(fileSystem, path)],
        },
      ];
      const maxTokenCount =
        session.contextLength - (await session.countPromptTokens({ messages })) - 1;
      const completion =
        maxTokenCount > 0
          ? await session.generateCompletion({
              messages,
              maxTokenCount,
              signal,
              sampling: { temperature: 0 },
            })
          : null;
      assertNotAborted(signal);
      if (completion?.stopReason !== 'end')
        throw new AppError('text_cut_off', `The text exceeds maxTokenCount ${maxTokenCount}`);
      return completion.text.trim();
    });
  }

  async function readText(sourceUri: string, options: OcrOptions): Promise<string> {
    const model = await requireTaskModel(database, 'ocr');
    const [resizeOptions, readImage] =
      model.kind === 'ocr' ? [OCR_IMAGE, readWithOcrModel] : [VISION_IMAGE, readWithVisionModel];
    return runWithWorkFile(resizeOptions.format, async path => {
      await imageResizer.writeUprightCopy(sourceUri, path, resizeOptions);
      return readImage(model, path, options);
    });
  }

  return {
    async readPhotoText(sourceUri, options) {
      const text = await readText(sourceUri, options);
      if (text === '') throw new AppError('no_text_found', `No text in ${sourceUri}`);
      return text;
    },
    readPixelText: (image, options) =>
      runWithWorkFile('png', async path => {
        await imageCodec.encodeImage(image, path, 'png');
        return readText(getAbsolutePath(fileSystem, path), options);
      }),
    reconcileState: () => fileSystem.deletePath(WORK_DIRECTORY),
  };
}
