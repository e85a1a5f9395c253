import { convertToReadingOrder } from '../../../common/reorderText';
import type { RgbaImage } from '../../../native';
import { convertImageToTensor } from '../imageLayers';
import type { OnnxTensor } from '../onnxBinding';
import { getTensorData, type OnnxSession } from '../onnxSession';
import { createSizesTensor, sliceRows } from './imageRows';
import { listCorners, type TextBox } from './textBoxes';

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 3200;
/** In line heights. A detected box often cuts off underscores and the ends of descenders. */
const CROP_MARGIN = 0.2;
const BLANK_CLASS = 0;
/** Recognizers trained mostly on Chinese rate a real space below the blank. */
const SPACE_THRESHOLD = 0.2;

export interface Reading {
  text: string;
  /** The mean probability of the characters, or 0 without any. */
  confidence: number;
}

export interface Recognizer {
  session: OnnxSession;
  characters: string[];
}

export async function cropTextBox(
  cropper: OnnxSession,
  image: RgbaImage,
  detectedBox: TextBox,
  widthScale: number
): Promise<OnnxTensor> {
  const margin = CROP_MARGIN * detectedBox.height;
  const box = {
    ...detectedBox,
    width: detectedBox.width + 2 * margin,
    height: detectedBox.height + margin,
  };
  const corners = listCorners(box);
  const rowIndexes = corners.map(([, y]) => Math.min(image.height - 1, Math.max(0, Math.round(y))));
  const top = Math.min(...rowIndexes);
  const rows = sliceRows(image, top, Math.max(...rowIndexes) + 1);
  const positions = corners.flatMap(([x, y]) => [
    (2 * x) / rows.width - 1,
    (2 * (y - top)) / rows.height - 1,
  ]);
  const width = Math.min(
    MAX_LINE_WIDTH,
    Math.max(LINE_HEIGHT / 2, Math.round((widthScale * LINE_HEIGHT * box.width) / box.height))
  );
  const [crop] = await cropper.run([
    convertImageToTensor(rows),
    { data: Float32Array.from(positions), shape: [1, 2, 2, 2] },
    createSizesTensor([1, LINE_HEIGHT, width, 2]),
  ]);
  return crop;
}

/** Decodes CTC output, whose classes are the blank, the characters, then the space. */
export async function readCrop(
  { session, characters }: Recognizer,
  classSelector: OnnxSession,
  crop: OnnxTensor
): Promise<Reading> {
  const [probabilities] = await session.run([crop]);
  const [classTensor, ...floatTensors] = await classSelector.run([probabilities]);
  const classes = getTensorData(classTensor, Int32Array);
  const [confidences, spaceProbabilities] = floatTensors.map(tensor =>
    getTensorData(tensor, Float32Array)
  );

  let text = '';
  let confidenceSum = 0;
  let characterCount = 0;
  classes.forEach((classIndex, step) => {
    const character = characters[classIndex - 1];
    if (classIndex === BLANK_CLASS || character === undefined) {
      if (spaceProbabilities[step] >= SPACE_THRESHOLD && !text.endsWith(' ')) text += ' ';
    } else if (classIndex !== classes[step - 1]) {
      text += character;
      confidenceSum += confidences[step];
      characterCount++;
    }
  });
  return {
    text: convertToReadingOrder(text.trim()),
    confidence: confidenceSum / Math.max(1, characterCount),
  };
}
