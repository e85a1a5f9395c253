import type { PickedFile } from '../src/native';
import type { Services } from '../src/services';
import { createFakeEntitlements } from '../test/fakes/fakeEntitlements';
import { createFakeClipboard, createFakeDevice } from './fakes/fakeDevice';
import { createFakePhotoSaver, createFakePlayerView } from './fakes/fakeMediaDevice';
import { takePickedFiles, type FakePhone } from './fakes/fakePhone';
import { FakeSandboxView } from './fakes/FakeSandboxView';
import { createFakeKeyValueStore, createFakeSecretStore } from './fakes/fakeStores';
import { createFakeKeepAwake, createFakePermissions, createFakeSharing } from './fakes/fakeSystem';
import { createFakeWebSearch } from './fakes/fakeWebSearch';
import type { NodeServices } from './node/nodeServices';

/** What the preview's browser does differently from a test. */
export interface BrowserOverrides {
  pickFiles?(): Promise<PickedFile[]>;
  rootUri?: string;
  PlayerView?: Services['PlayerView'];
  videoServices?: Pick<Services, 'frameSampler' | 'videoPicker'>;
}

/** Joins the Node adapters with fakes of the phone. Runs in Jest and in the preview's browser. */
export function createDevServices(
  { copyPickedFile, ...nodeServices }: NodeServices,
  phone: FakePhone,
  overrides: BrowserOverrides = {}
): Services {
  const {
    pickFiles = async () => takePickedFiles(phone),
    rootUri = `file://${nodeServices.fileSystem.rootDirectory}`,
  } = overrides;
  return {
    ...nodeServices,
    appLifecycle: phone,
    clipboard: createFakeClipboard(phone),
    connectivity: phone,
    device: createFakeDevice(phone),
    entitlements: createFakeEntitlements(phone),
    filePicker: { pickFiles, copyPickedFile },
    getFileUri: path => `${rootUri}/${path}`,
    imagePicker: { pickImage: async () => (await pickFiles())[0] ?? null },
    keepAwake: createFakeKeepAwake(phone),
    keyValueStore: createFakeKeyValueStore(phone),
    permissions: createFakePermissions(phone),
    SandboxView: FakeSandboxView,
    photoSaver: createFakePhotoSaver(phone),
    PlayerView: overrides.PlayerView ?? createFakePlayerView(phone),
    secretStore: createFakeSecretStore(phone),
    sharing: createFakeSharing(phone),
    videoPicker: {
      pickVideo: async () => (await pickFiles())[0] ?? null,
      releaseVideo: async () => undefined,
    },
    webSearch: createFakeWebSearch(phone),
    ...overrides.videoServices,
  };
}
