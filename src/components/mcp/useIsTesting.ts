import { useStore } from 'zustand';
import { useRuntime } from '../../state';

export function useIsTesting(serverId: string): boolean {
  return useStore(useRuntime().mcp.runningTests, tests => tests[serverId] === true);
}
