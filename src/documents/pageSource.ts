import type { RgbaImage } from '../native';

/** An open document whose pages are read one at a time. */
export interface PageSource {
  kind: 'pdf' | 'text';
  pageCount: number;
  /** `pageNumber` starts at 1. A page without a text layer is an empty string. */
  readPage(pageNumber: number): Promise<string>;
  /** The largest picture on the page, upright, or null when it has none that can be decoded. */
  readPageImage?(pageNumber: number): Promise<RgbaImage | null>;
  close(): Promise<void>;
}
