import type { TensorSignature } from '../../inference/onnx/readOnnxSignature';
import { assertSelfContained, readOnnxFiles, type ModelFormat, type ModelKind } from '../../models';

interface ImageModelDefinition {
  id: string;
  kind: ModelKind;
  filesHint: string;
  fileNamePattern: RegExp;
  matchesOutput(output: TensorSignature, fileName: string): boolean;
}

/** A smaller fixed input would leave nothing of a tile after its overlap. */
const MIN_INPUT_LENGTH = 64;
const DEPTH_NAME_PATTERN = /depth|midas|model-small/i;

function isColorImage({ isFloat32, shape }: TensorSignature): boolean {
  return (
    isFloat32 &&
    shape.length === 4 &&
    shape[1] === 3 &&
    shape.slice(2).every(size => size === null || size >= MIN_INPUT_LENGTH)
  );
}

/** A format of one ONNX file whose only input is an RGB image. */
function createImageModelFormat({
  id,
  kind,
  filesHint,
  fileNamePattern,
  matchesOutput,
}: ImageModelDefinition): ModelFormat {
  return {
    id,
    kinds: [kind],
    filesHint,
    listFileSets: files =>
      files
        .filter(({ name }) => /\.onnx$/i.test(name) && fileNamePattern.test(name))
        .map(file => [file]),
    async inspectFiles(files, fileSystem) {
      const [model] = files.length === 1 ? await readOnnxFiles(files, fileSystem) : [];
      if (model?.inputs.length !== 1 || model.outputs.length !== 1) return null;
      if (!isColorImage(model.inputs[0]) || !matchesOutput(model.outputs[0], model.file.name))
        return null;
      assertSelfContained(model);
      return {
        kind,
        name: null,
        quant: null,
        contextLength: null,
        filesByRole: { weights: model.file },
      };
    },
  };
}

export const upscalerFormat = createImageModelFormat({
  id: 'upscaler_onnx',
  kind: 'upscaler',
  filesHint: 'One .onnx file, such as Real-ESRGAN.',
  fileNamePattern: /esr|upscal/i,
  matchesOutput: isColorImage,
});

export const depthFormat = createImageModelFormat({
  id: 'depth_onnx',
  kind: 'video',
  filesHint: 'One .onnx depth model: Depth Anything V2 or MiDaS small.',
  fileNamePattern: DEPTH_NAME_PATTERN,
  matchesOutput({ isFloat32, shape, name }, fileName) {
    // A text detector also outputs [1, 1, height, width], so that shape needs a name as evidence.
    const isNamedPlane =
      shape.length === 4 && shape[1] === 1 && DEPTH_NAME_PATTERN.test(name + fileName);
    return isFloat32 && (shape.length === 3 || isNamedPlane);
  },
});
