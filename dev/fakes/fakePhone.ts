import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PickedFile } from '../../src/native';

/** The state of the phone outside the app. Tests and the preview's controls read and set it. */
export interface FakePhoneState {
  totalMemoryBytes: number;
  clipboardText: string;
  openedUrls: string[];
  playedHaptics: string[];
  /** What the user chooses in the next picker. Empty means Cancel. */
  nextPickedFiles: PickedFile[];
}

export type FakePhone = StoreApi<FakePhoneState>;

export function createFakePhone(initialState: Partial<FakePhoneState> = {}): FakePhone {
  return createStore<FakePhoneState>(() => ({
    totalMemoryBytes: 8e9,
    clipboardText: '',
    openedUrls: [],
    playedHaptics: [],
    nextPickedFiles: [],
    ...initialState,
  }));
}

export function takePickedFiles(phone: FakePhone): PickedFile[] {
  const { nextPickedFiles } = phone.getState();
  phone.setState({ nextPickedFiles: [] });
  return nextPickedFiles;
}
