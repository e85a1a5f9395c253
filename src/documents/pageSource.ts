/** An open document whose pages are read one at a time. */
export interface PageSource {
  kind: 'pdf' | 'text';
  pageCount: number;
  /** `pageNumber` starts at 1. A page without a text layer is an empty string. */
  readPage(pageNumber: number): Promise<string>;
  close(): Promise<void>;
}
