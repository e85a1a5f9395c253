import { useStore } from 'zustand';
import type { Settings } from '../settings';
import { useRuntime, useServices } from './RuntimeProvider';

export function useSettings(): Settings {
  return useStore(useRuntime().settings.store);
}

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity, state => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useServices().appLifecycle, state => state.isForeground);
}
