import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionName, PickedFile, PurchaseOutcome } from '../../src/native';
import { ENTITLEMENT_KEY } from '../../src/premium';
import { SETTINGS_KEY, type Settings } from '../../src/settings';

type PermissionAnswer = 'granted' | 'limited' | 'denied';

export interface SharedItem {
  text?: string;
  path?: string;
  fileName?: string;
}

/** The state of the phone outside the app. Tests and the preview's controls read and set it. */
export interface FakePhoneState {
  totalMemoryBytes: number;
  isOnline: boolean;
  isMetered: boolean;
  isForeground: boolean;
  keepAwakeCount: number;
  clipboardText: string;
  openedUrls: string[];
  playedHaptics: string[];
  sharedItems: SharedItem[];
  savedPhotoPaths: string[];
  playback: { uri: string; startTimeSec: number } | null;
  /** What the user chooses in the next file or photo picker. Empty means Cancel. */
  nextPickedFiles: PickedFile[];
  /** Holds only the permissions that the user has answered. */
  permissionStatuses: Partial<Record<PermissionName, PermissionAnswer>>;
  /** What the user answers to the next permission prompt. */
  permissionAnswer: PermissionAnswer;
  ownsPremium: boolean;
  nextPurchaseOutcome: PurchaseOutcome | 'failed';
  storedValues: Record<string, string>;
  secrets: Record<string, string>;
}

export type FakePhone = StoreApi<FakePhoneState>;

/** Stored settings, with first run completed unless `settings` says otherwise. */
export function createStoredSettings(settings: Partial<Settings> = {}): Record<string, string> {
  return { [SETTINGS_KEY]: JSON.stringify({ hasCompletedFirstRun: true, ...settings }) };
}

/** A user who bought Premium before this launch. */
export const PREMIUM_PHONE_STATE: Partial<FakePhoneState> = {
  ownsPremium: true,
  storedValues: {
    ...createStoredSettings(),
    [ENTITLEMENT_KEY]: JSON.stringify({ premium: true, productId: null, verifiedAt: 0 }),
  },
};

export function createFakePhone(initialState: Partial<FakePhoneState> = {}): FakePhone {
  return createStore<FakePhoneState>(() => ({
    totalMemoryBytes: 8e9,
    isOnline: true,
    isMetered: false,
    isForeground: true,
    keepAwakeCount: 0,
    clipboardText: '',
    openedUrls: [],
    playedHaptics: [],
    sharedItems: [],
    savedPhotoPaths: [],
    playback: null,
    nextPickedFiles: [],
    permissionStatuses: {},
    permissionAnswer: 'granted',
    ownsPremium: false,
    nextPurchaseOutcome: 'purchased',
    storedValues: createStoredSettings(),
    secrets: {},
    ...initialState,
  }));
}

export function takePickedFiles(phone: FakePhone): PickedFile[] {
  const { nextPickedFiles } = phone.getState();
  phone.setState({ nextPickedFiles: [] });
  return nextPickedFiles;
}
