import { definePDFJSModule, extractImages } from 'unpdf';
import type { PDFDocumentProxy, PDFPageProxy } from 'unpdf/pdfjs';
import type { RgbaImage } from '../native';
import { findImageTransform } from './findImageTransform';
import { orientImage } from './orientImage';

async function readLargestImage(
  pdf: PDFDocumentProxy,
  page: PDFPageProxy
): Promise<RgbaImage | null> {
  const images = await extractImages(pdf, page.pageNumber).catch(() => []);
  const [largest] = images.sort(
    (left, right) => right.width * right.height - left.width * left.height
  );
  if (!largest) return null;
  const { data: pixels, width, height, key } = largest;
  return orientImage({ pixels, width, height }, await findImageTransform(page, key));
}

/** The largest picture on the page as a viewer shows it, or null when none can be decoded. */
export async function readPageImage(
  pdf: PDFDocumentProxy,
  pageNumber: number
): Promise<RgbaImage | null> {
  await definePDFJSModule(() => import('unpdf/pdfjs'));
  const page = await pdf.getPage(pageNumber);
  try {
    return await readLargestImage(pdf, page);
  } finally {
    // PDF.js keeps a page's decoded pictures, about 25 MB for a scan, until the document closes.
    page.cleanup();
  }
}
