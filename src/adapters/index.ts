import { Platform } from 'react-native';
import { MODEL_SCOPE_URL } from '../hub';
import { createLlamaEmbedder, createLlamaLlm } from '../inference/llama';
import { ignoreSystemScreens } from '../native';
import { createClipEmbedder } from '../inference/onnx/clip/clipEmbedder';
import type { Services } from '../services';
import { createPhoneClipboard, createPhoneDevice } from './phoneDevice';
import { createPhoneDownloader } from './phoneDownloader';
import { createPhoneEntitlements } from './phoneEntitlements';
import { createPhoneFilePicker } from './phoneFilePicker';
import { createPhoneFileSystem } from './phoneFileSystem';
import { createPhoneHttpClient } from './phoneHttpClient';
import { createPhoneImagePicker, createPhoneImageResizer } from './phoneImages';
import { createPhoneKeyValueStore, createPhoneSecretStore } from './phoneKeyValueStore';
import { createPhoneLlamaBinding } from './phoneLlamaBinding';
import { createPhoneMediaServices } from './phoneMediaServices';
import { createPhonePermissions } from './phonePermissions';
import { createPhonePhotoLibrary } from './phonePhotoLibrary';
import { PhoneSandboxView } from './PhoneSandboxView';
import { createPhoneFileUris, createPhoneSharing } from './phoneSharing';
import { createPhoneSpeechServices } from './phoneSpeech';
import { createPhoneSqlDriver } from './phoneSqlDriver';
import {
  createPhoneAppLifecycle,
  createPhoneConnectivity,
  createPhoneKeepAwake,
} from './phoneSystemState';
import { createPhoneFrameSampler, createPhoneVideoPicker } from './phoneVideos';

export function createPhoneServices(): Services {
  const services = createAdapters();
  return Platform.OS === 'android' ? { ...services, ...ignoreSystemScreens(services) } : services;
}

function createAdapters(): Services {
  const mediaServices = createPhoneMediaServices();
  return {
    ...createPhoneFileUris(),
    ...createPhoneSpeechServices(),
    ...mediaServices,
    appLifecycle: createPhoneAppLifecycle(),
    clipboard: createPhoneClipboard(),
    connectivity: createPhoneConnectivity(),
    device: createPhoneDevice(),
    downloader: createPhoneDownloader(),
    embedder: createLlamaEmbedder(createPhoneLlamaBinding()),
    entitlements: createPhoneEntitlements(),
    filePicker: createPhoneFilePicker(),
    fileSystem: createPhoneFileSystem(),
    frameSampler: createPhoneFrameSampler(),
    httpClient: createPhoneHttpClient(),
    hubUrl: MODEL_SCOPE_URL,
    imageEmbedder: createClipEmbedder({ ...mediaServices, fileSystem: createPhoneFileSystem() }),
    imagePicker: createPhoneImagePicker(),
    imageResizer: createPhoneImageResizer(),
    keepAwake: createPhoneKeepAwake(),
    keyValueStore: createPhoneKeyValueStore(),
    llm: createLlamaLlm(createPhoneLlamaBinding()),
    permissions: createPhonePermissions(),
    photoLibrary: createPhonePhotoLibrary(),
    SandboxView: PhoneSandboxView,
    secretStore: createPhoneSecretStore(),
    sharing: createPhoneSharing(),
    sqlDriver: createPhoneSqlDriver(),
    videoPicker: createPhoneVideoPicker(),
  };
}
