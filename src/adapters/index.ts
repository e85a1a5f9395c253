import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { MODEL_SCOPE_URL } from '../hub';
import { createLlamaEmbedder, createLlamaLlm } from '../inference/llama';
import { createClipEmbedder } from '../inference/onnx/clip/clipEmbedder';
import { createOnnxMediaEngines } from '../inference/onnx/mediaEngines';
import { createWhisperStt } from '../inference/whisper';
import { ignoreSystemScreens } from '../native';
import type { Services } from '../services';
import { createPhoneAudioDecoder } from './phoneAudioDecoder';
import { createPhoneBundledModels } from './phoneBundledModels';
import { createPhoneClipboard } from './phoneClipboard';
import { createPhoneDevice } from './phoneDevice';
import { createPhoneDownloader } from './phoneDownloader';
import { createPhoneEntitlements } from './phoneEntitlements';
import { createPhoneFilePicker } from './phoneFilePicker';
import { createPhoneFileSystem } from './phoneFileSystem';
import { createPhoneFrameSampler } from './phoneFrameSampler';
import { createPhoneHttpClient } from './phoneHttpClient';
import { createPhoneImageCodec } from './phoneImageCodec';
import { createPhoneImageResizer } from './phoneImageResizer';
import { createPhoneLlamaBinding } from './phoneLlamaBinding';
import { createPhoneImagePicker, createPhoneVideoPicker } from './phoneMediaPickers';
import { createPhoneMicrophone } from './phoneMicrophone';
import { createPhoneOnnxBinding } from './phoneOnnxBinding';
import { getFileUri } from './phonePaths';
import { createPhonePermissions } from './phonePermissions';
import { createPhonePhotoLibrary } from './phonePhotoLibrary';
import { createPhonePhotoSaver } from './phonePhotoSaver';
import { PhonePlayerView } from './PhonePlayerView';
import { PhoneSandboxView } from './PhoneSandboxView';
import { createPhoneSecretStore } from './phoneSecretStore';
import { createPhoneSharing } from './phoneSharing';
import { createPhoneSqlDriver } from './phoneSqlDriver';
import {
  createPhoneAppLifecycle,
  createPhoneConnectivity,
  createPhoneKeepAwake,
} from './phoneSystemState';
import { createPhoneTts } from './phoneTts';
import { createPhoneVideoEncoder } from './phoneVideoEncoder';
import { createPhoneWhisperBinding } from './phoneWhisperBinding';

export function createPhoneServices(): Services {
  const services = createAdapters();
  return Platform.OS === 'android' ? { ...services, ...ignoreSystemScreens(services) } : services;
}

function createAdapters(): Services {
  const filePicker = createPhoneFilePicker();
  const imageResizer = createPhoneImageResizer();
  const llamaBinding = createPhoneLlamaBinding();
  const permissions = createPhonePermissions();
  const microphone = createPhoneMicrophone(permissions);
  const onnx = createPhoneOnnxBinding();
  const onnxDependencies = {
    bundledModels: createPhoneBundledModels(),
    fileSystem: createPhoneFileSystem(),
    imageCodec: createPhoneImageCodec(onnx),
    onnx,
  };
  return {
    ...onnxDependencies,
    ...createOnnxMediaEngines({ ...onnxDependencies, videoEncoder: createPhoneVideoEncoder() }),
    appLifecycle: createPhoneAppLifecycle(),
    audioDecoder: createPhoneAudioDecoder(),
    clipboard: createPhoneClipboard(),
    connectivity: createPhoneConnectivity(),
    device: createPhoneDevice(),
    downloader: createPhoneDownloader(),
    embedder: createLlamaEmbedder(llamaBinding),
    entitlements: createPhoneEntitlements(),
    filePicker,
    frameSampler: createPhoneFrameSampler(),
    getFileUri,
    httpClient: createPhoneHttpClient(),
    hubUrl: MODEL_SCOPE_URL,
    imageEmbedder: createClipEmbedder(onnxDependencies),
    imagePicker: createPhoneImagePicker(),
    imageResizer,
    keepAwake: createPhoneKeepAwake(),
    // The default instance, unlike a named one, excludes itself from iCloud backup.
    keyValueStore: AsyncStorage,
    llm: createLlamaLlm(llamaBinding),
    microphone,
    permissions,
    photoLibrary: createPhonePhotoLibrary(imageResizer, permissions),
    photoSaver: createPhonePhotoSaver(),
    PlayerView: PhonePlayerView,
    SandboxView: PhoneSandboxView,
    secretStore: createPhoneSecretStore(),
    sharing: createPhoneSharing(),
    sqlDriver: createPhoneSqlDriver(),
    stt: createWhisperStt(createPhoneWhisperBinding()),
    tts: createPhoneTts(microphone.isCapturing),
    videoPicker: createPhoneVideoPicker(filePicker),
  };
}
