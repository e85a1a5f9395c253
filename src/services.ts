import type { Llm } from './inference';
import type { Clipboard, Device, FilePicker, FileSystem, SqlDriver } from './native';

/** Everything that the app needs from its platform. Each entry point supplies its own. */
export interface Services {
  clipboard: Clipboard;
  device: Device;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  llm: Llm;
  sqlDriver: SqlDriver;
}
