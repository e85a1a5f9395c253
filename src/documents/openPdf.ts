import './installPdfPolyfills';
import { getDocument } from 'unpdf/pdfjs';
import { DocumentError, MAX_PDF_PAGE_COUNT } from './documentErrors';
import { joinTextItems } from './joinTextItems';
import type { PageSource } from './pageSource';

function throwDocumentError(cause: Error): never {
  const code = cause.name === 'PasswordException' ? 'document_locked' : 'document_damaged';
  throw new DocumentError(code, `PDF.js failed: ${cause}`, { cause });
}

export async function openPdf(bytes: Uint8Array): Promise<PageSource> {
  const loadingTask = getDocument({
    data: bytes,
    useSystemFonts: true,
    useWasm: false,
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
      page.cleanup();
      return joinTextItems(items.filter(item => 'str' in item));
    }

    return {
      kind: 'pdf',
      pageCount: pdf.numPages,
      readPage: pageNumber => readTextLayer(pageNumber).catch(throwDocumentError),
      close: () => loadingTask.destroy(),
    };
  } catch (error) {
    await loadingTask.destroy();
    throw error;
  }
}
