import type { Clipboard, Device } from '../../src/native';
import type { FakePhone } from './fakePhone';

export function createFakeDevice(phone: FakePhone): Device {
  return {
    getTotalMemoryBytes: async () => phone.getState().totalMemoryBytes,
    openUrl: async url =>
      phone.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] })),
    clearCaches: async () => undefined,
    playHaptic: effect =>
      phone.setState(({ playedHaptics }) => ({ playedHaptics: [...playedHaptics, effect] })),
  };
}

export function createFakeClipboard(phone: FakePhone): Clipboard {
  return {
    readText: async () => phone.getState().clipboardText,
    writeText: clipboardText => phone.setState({ clipboardText }),
  };
}
