export interface FileUris {
  /** The URI at which an image or media view loads a file of the app's directory. */
  getFileUri(path: string): string;
}
