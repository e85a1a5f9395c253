import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorCode } from '../common';
import type { TextProgress, TextTaskOptions } from '../textTasks';

export interface TextTaskState extends TextProgress {
  status: 'idle' | 'running' | 'done' | 'stopped' | 'failed';
  errorCode: string | null;
}

export interface TextTask extends TextTaskState {
  /** Replaces a task that is still running. */
  startTask(produceText: (options: TextTaskOptions) => Promise<string>): void;
  stopTask(): void;
  resetTask(): void;
}

const IDLE_STATE: TextTaskState = { status: 'idle', text: '', fraction: 0, errorCode: null };

/** Runs one streaming text task at a time, and stops it when the screen closes. */
export function useTextTask(): TextTask {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController | null>(null);
  const stopTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => stopTask, [stopTask]);

  function resetTask(): void {
    stopTask();
    controllerRef.current = null;
    setState(IDLE_STATE);
  }

  function startTask(produceText: (options: TextTaskOptions) => Promise<string>): void {
    stopTask();
    const controller = new AbortController();
    controllerRef.current = controller;
    function updateState(changes: Partial<TextTaskState>): void {
      if (controllerRef.current === controller) setState(previous => ({ ...previous, ...changes }));
    }

    updateState({ ...IDLE_STATE, status: 'running' });
    produceText({ signal: controller.signal, onProgress: updateState }).then(
      text => updateState({ status: 'done', text, fraction: 1 }),
      error =>
        updateState(
          getErrorCode(error) === 'aborted'
            ? { status: 'stopped' }
            : { status: 'failed', errorCode: getErrorCode(error) }
        )
    );
  }

  return { ...state, startTask, stopTask, resetTask };
}
