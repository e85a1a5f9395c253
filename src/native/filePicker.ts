export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the file's provider does not report a size. */
  sizeBytes: number | null;
}

export interface FilePickerOptions {
  contentType: 'any' | 'document' | 'audio' | 'video';
  allowsMultiple: boolean;
}

export interface FilePicker {
  /** Returns an empty list when the user cancels. */
  pickFiles(options: FilePickerOptions): Promise<PickedFile[]>;
  /** `destinationPath` is relative to the app's directory, and its parent must exist. */
  copyPickedFile(
    file: PickedFile,
    destinationPath: string,
    onProgress?: (copiedBytes: number) => void
  ): Promise<void>;
}
