import { useCallback, useEffect, useRef, useState } from 'react';
import { useActionRunner, useIsForeground, useRuntime } from '../../state';
import {
  createSandboxDocument,
  getPreviewStorage,
  HEARTBEAT_INTERVAL_MS,
  parsePreviewMessage,
  savePreviewStorage,
  type VibeVersion,
} from '../../vibecode';

const MAX_MISSED_HEARTBEAT_COUNT = 5;
const MAX_ENTRY_COUNT = 100;
/** Gives the system time to end a hung page's process before the next page starts. */
const RELOAD_DELAY_MS = 400;

export interface ConsoleEntry {
  level: 'log' | 'error';
  text: string;
}

export interface PreviewSession {
  /** Null while the page is starting. */
  html: string | null;
  status: 'running' | 'unresponsive' | 'crashed';
  entries: ConsoleEntry[];
  handleMessage(data: string): void;
  handleCrash(): void;
  reloadPage(): void;
}

export function usePreviewSession(
  { projectId, files }: VibeVersion,
  isVisible: boolean
): PreviewSession {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  const expectsHeartbeat = useIsForeground() && isVisible;
  const [html, setHtml] = useState<string | null>(null);
  const [status, setStatus] = useState<PreviewSession['status']>('running');
  const [entries, setEntries] = useState<ConsoleEntry[]>([]);
  const [reloadCount, setReloadCount] = useState(0);
  const missedHeartbeatCount = useRef(0);

  useEffect(() => {
    setHtml(null);
    setEntries([]);
    setStatus('running');
    missedHeartbeatCount.current = 0;
    const timer = setTimeout(
      () =>
        runAction(async () =>
          setHtml(createSandboxDocument(files, await getPreviewStorage(database, projectId)))
        ),
      reloadCount > 0 ? RELOAD_DELAY_MS : 0
    );
    return () => clearTimeout(timer);
  }, [database, projectId, files, reloadCount, runAction]);

  useEffect(() => {
    if (!expectsHeartbeat) return undefined;
    const timer = setInterval(() => {
      if (++missedHeartbeatCount.current === MAX_MISSED_HEARTBEAT_COUNT) setStatus('unresponsive');
    }, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [expectsHeartbeat]);

  const handleMessage = useCallback(
    (data: string) => {
      const message = parsePreviewMessage(data);
      missedHeartbeatCount.current = 0;
      setStatus('running');
      if (message?.type === 'console')
        setEntries(previous => [...previous, message].slice(-MAX_ENTRY_COUNT));
      if (message?.type === 'storage')
        runAction(() => savePreviewStorage(database, projectId, message.items));
    },
    [database, projectId, runAction]
  );

  function handleCrash(): void {
    missedHeartbeatCount.current = MAX_MISSED_HEARTBEAT_COUNT;
    setHtml(null);
    setStatus('crashed');
  }

  return {
    html,
    status,
    entries,
    handleMessage,
    handleCrash,
    reloadPage: () => setReloadCount(reloadCount + 1),
  };
}
