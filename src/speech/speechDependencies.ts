import type { ChatService } from '../chat';
import type { Database } from '../database';
import type { OnnxBinding, Stt, Tts } from '../inference';
import type { ModelScheduler } from '../models';
import type * as Native from '../native';
import type { SettingsService } from '../settings';

export interface SpeechServices {
  audioDecoder: Native.AudioDecoder;
  microphone: Native.Microphone;
  stt: Stt;
  tts: Tts;
}

export interface SpeechDependencies extends SpeechServices {
  appLifecycle: Native.AppLifecycle;
  bundledModels: Native.BundledModels;
  chat: ChatService;
  database: Database;
  device: Native.Device;
  filePicker: Native.FilePicker;
  fileSystem: Native.FileSystem;
  keepAwake: Native.KeepAwake;
  onnx: OnnxBinding;
  scheduler: ModelScheduler;
  settings: SettingsService;
}
