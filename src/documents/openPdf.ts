import './installPdfPolyfills';
import { getDocument } from 'unpdf/pdfjs';
import { z } from 'zod';
import { DocumentError, MAX_PDF_PAGE_COUNT } from './documentErrors';
import { joinTextItems } from './joinTextItems';
import type { PageSource } from './pageSource';

function throwDocumentError(cause: Error): never {
  const code = cause.name === 'PasswordException' ? 'document_locked' : 'document_damaged';
  throw new DocumentError(code, `PDF.js failed: ${cause}`, { cause });
}

const filledFieldSchema = z.object({
  fieldType: z.enum(['Tx', 'Ch']),
  fieldValue: z.union([z.string(), z.array(z.string())]),
});

/** What a person typed or chose in a form is not part of the page's text layer. */
function listFieldValues(annotations: unknown[]): string[] {
  return annotations.flatMap(
    annotation => filledFieldSchema.safeParse(annotation).data?.fieldValue ?? []
  );
}

export async function openPdf(bytes: Uint8Array): Promise<PageSource> {
  const loadingTask = getDocument({
    data: bytes,
    useSystemFonts: true,
    useWasm: false,
    isOffscreenCanvasSupported: false,
    isImageDecoderSupported: false,
    verbosity: 0,
  });
  try {
    const pdf = await loadingTask.promise.catch(throwDocumentError);
    if (pdf.numPages > MAX_PDF_PAGE_COUNT)
      throw new DocumentError('document_too_long', `numPages is ${pdf.numPages}`);

    async function readTextLayer(pageNumber: number): Promise<string> {
      const page = await pdf.getPage(pageNumber);
      // Ligatures are expanded only after right-to-left text is in reading order.
      const { items } = await page.getTextContent({ disableNormalization: true });
      const fieldValues = listFieldValues(await page.getAnnotations());
      page.cleanup();
      return [joinTextItems(items.filter(item => 'str' in item)), ...fieldValues].join('\n');
    }

    return {
      kind: 'pdf',
      pageCount: pdf.numPages,
      readPage: pageNumber => readTextLayer(pageNumber).catch(throwDocumentError),
      readPageImage: async pageNumber =>
        (await import('./readPageImage')).readPageImage(pdf, pageNumber),
      close: () => loadingTask.destroy(),
    };
  } catch (error) {
    await loadingTask.destroy();
    throw error;
  }
}
