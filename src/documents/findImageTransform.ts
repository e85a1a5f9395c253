import { OPS, Util, type PDFPageProxy } from 'unpdf/pdfjs';

/** An affine transform in PDF's order: [a, b, c, d, e, f]. */
export type Transform = number[];

/**
 * Returns the transform from the unit square of the image with `imageKey` to the displayed page.
 * It combines /Rotate with how the page draws the image, because either can undo the other.
 */
export async function findImageTransform(
  page: PDFPageProxy,
  imageKey: string | null
): Promise<Transform> {
  const pageTransform: Transform = page.getViewport({ scale: 1 }).transform;
  const { fnArray, argsArray } = await page.getOperatorList();
  const savedTransforms: Transform[] = [];
  let transform = pageTransform;

  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    switch (operator) {
      case OPS.save:
        savedTransforms.push(transform);
        break;
      case OPS.paintFormXObjectBegin:
        savedTransforms.push(transform);
        if (operands[0]) transform = Util.transform(transform, operands[0]);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        transform = savedTransforms.pop() ?? transform;
        break;
      case OPS.transform:
        transform = Util.transform(transform, operands);
        break;
      case OPS.paintImageXObject:
        if (operands[0] === imageKey) return transform;
        break;
      case OPS.paintImageMaskXObject:
        if (operands[0].data === imageKey) return transform;
    }
  }
  // A small inline image has no key.
  return pageTransform;
}
