import type { PickedFile } from '../src/native';
import type { Services } from '../src/services';
import { createFakeClipboard, createFakeDevice } from './fakes/fakeDevice';
import { takePickedFiles, type FakePhone } from './fakes/fakePhone';
import type { NodeServices } from './node/nodeServices';

/** Joins the Node adapters with fakes of the phone. Runs in Jest and in the preview's browser. */
export function createDevServices(
  { copyPickedFile, ...nodeServices }: NodeServices,
  phone: FakePhone,
  pickFiles: () => Promise<PickedFile[]> = async () => takePickedFiles(phone)
): Services {
  return {
    ...nodeServices,
    clipboard: createFakeClipboard(phone),
    device: createFakeDevice(phone),
    filePicker: { pickFiles, copyPickedFile },
  };
}
