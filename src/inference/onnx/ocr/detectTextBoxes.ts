import { assertNotAborted } from '../../../common';
import type { RgbaImage } from '../../../native';
import { convertImageToTensor } from '../imageLayers';
import { getTensorData, type OnnxSession } from '../onnxSession';
import { createSizesTensor, sliceRows } from './imageRows';
import { findTextBoxes, type TextBox } from './textBoxes';

const SIZE_MULTIPLE = 32;
const MIN_DETECTION_WIDTH = 736;
const MAX_DETECTION_WIDTH = 1280;
const MAX_ENLARGEMENT = 2;
/** In detector pixels. A tall screenshot is read in bands, since shrinking it would lose its text. */
const BAND_HEIGHT = 1536;
const BAND_OVERLAP = 192;

export interface DetectionSessions {
  scaler: OnnxSession;
  detector: OnnxSession;
  thresholder: OnnxSession;
}

async function detectInBand(
  { scaler, detector, thresholder }: DetectionSessions,
  band: RgbaImage,
  scale: number
): Promise<TextBox[]> {
  const [width, height] = [band.width, band.height].map(
    length => Math.max(1, Math.round((length * scale) / SIZE_MULTIPLE)) * SIZE_MULTIPLE
  );
  const [probabilities] = await detector.run(
    await scaler.run([convertImageToTensor(band), createSizesTensor([1, 4, height, width])])
  );
  const [mask] = await thresholder.run([probabilities]);

  const [scaleX, scaleY] = [band.width / width, band.height / height];
  return findTextBoxes(
    getTensorData(mask, Uint8Array),
    getTensorData(probabilities, Float32Array),
    width
  ).map(box => ({
    centerX: box.centerX * scaleX,
    centerY: box.centerY * scaleY,
    width: box.width * scaleX,
    height: box.height * scaleY,
    angle: Math.atan((Math.tan(box.angle) * scaleY) / scaleX),
  }));
}

export async function detectTextBoxes(
  sessions: DetectionSessions,
  image: RgbaImage,
  signal: AbortSignal | undefined
): Promise<TextBox[]> {
  const scale = Math.min(
    MAX_ENLARGEMENT,
    Math.min(MAX_DETECTION_WIDTH, Math.max(MIN_DETECTION_WIDTH, image.width)) / image.width
  );
  const overlap = Math.round(BAND_OVERLAP / scale);
  const bandCount = Math.ceil((image.height * scale) / BAND_HEIGHT);
  const step = Math.ceil(image.height / bandCount);

  const boxes: TextBox[] = [];
  for (let start = 0; start < image.height; start += step) {
    assertNotAborted(signal);
    const top = Math.max(0, start - overlap);
    const bandBoxes = await detectInBand(
      sessions,
      sliceRows(image, top, Math.min(image.height, start + step + overlap)),
      scale
    );
    for (const bandBox of bandBoxes) {
      const box = { ...bandBox, centerY: bandBox.centerY + top };
      // Both bands see a line near their border, at slightly different positions.
      const isInBand =
        box.centerY >= start - overlap / 4 && box.centerY < start + step + overlap / 4;
      if (isInBand && !boxes.some(other => isSameLine(other, box))) boxes.push(box);
    }
  }
  return boxes;
}

function isSameLine(left: TextBox, right: TextBox): boolean {
  return (
    Math.abs(left.centerY - right.centerY) < left.height / 3 &&
    Math.abs(left.centerX - right.centerX) < (left.width + right.width) / 4
  );
}
