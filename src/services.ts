import type * as Inference from './inference';
import type * as Native from './native';
import type { SpeechServices } from './speech';

export interface MediaServices extends Inference.MediaEngines, Native.NativeViews {
  bundledModels: Native.BundledModels;
  imageCodec: Native.ImageCodec;
  onnx: Inference.OnnxBinding;
  photoSaver: Native.PhotoSaver;
}

/** Everything that the app needs from its platform. Each entry point supplies its own. */
export interface Services extends Native.FileUris, SpeechServices, MediaServices {
  appLifecycle: Native.AppLifecycle;
  clipboard: Native.Clipboard;
  connectivity: Native.Connectivity;
  device: Native.Device;
  downloader: Native.Downloader;
  embedder: Inference.Embedder;
  entitlements: Native.Entitlements;
  filePicker: Native.FilePicker;
  fileSystem: Native.FileSystem;
  frameSampler: Native.FrameSampler;
  httpClient: Native.HttpClient;
  hubUrl: string;
  imageEmbedder: Inference.ImageEmbedder;
  imagePicker: Native.ImagePicker;
  imageResizer: Native.ImageResizer;
  keepAwake: Native.KeepAwake;
  keyValueStore: Native.KeyValueStore;
  llm: Inference.Llm;
  permissions: Native.Permissions;
  photoLibrary: Native.PhotoLibrary;
  SandboxView: Native.SandboxView;
  secretStore: Native.SecretStore;
  sharing: Native.Sharing;
  sqlDriver: Native.SqlDriver;
  videoPicker: Native.VideoPicker;
  /** The phone has none, which hides the controls for it. */
  webSearch?: Native.WebSearch;
}
