import { getErrorText } from '../../../src/common';
import { assertDocumentSize, DOCUMENT_ERROR_TEXTS, extractPages } from '../../../src/documents';
import { describePickedFile } from '../../node/nodeFilePicker';
import type { EvaluationTask } from '../evaluationTask';

const COPY_PATH = 'document';

export const evaluateFile: EvaluationTask = async ({ services }, absolutePath) => {
  const file = describePickedFile(absolutePath);
  const pages: object[] = [];
  try {
    assertDocumentSize(file.sizeBytes ?? 0);
    await services.filePicker.copyPickedFile(file, COPY_PATH);
    await extractPages(services.fileSystem, {
      path: COPY_PATH,
      fileName: file.name,
      async onPage({ pageNumber, text }) {
        pages.push({ pageNumber, text });
      },
    });
    return pages;
  } catch (error) {
    return [{ error: getErrorText(error, DOCUMENT_ERROR_TEXTS) }];
  }
};
