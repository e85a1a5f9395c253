import type { FakePhoneState } from '../fakes/fakePhone';
import type { NodeServices } from '../node/nodeServices';

export const RPC_PATH = '/rpc';
/** Serves each profile's files, for image and media views. */
export const FILES_PATH = '/files';
export const UPLOAD_PATH = '/upload';

export interface SessionRequest {
  /** Names the directory that holds this install's data. */
  profileName: string;
  /** `<file>/<export>` under dev/scenarios. It fills a profile that is new. */
  scenarioName: string;
  onSampleResponse(): void;
}

export interface Session {
  services: NodeServices;
  phoneState: Partial<FakePhoneState>;
}
