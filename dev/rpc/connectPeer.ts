import { createBirpc } from 'birpc';
import { parse, stringify } from 'devalue';
import { AppError, subscribeToAbort } from '../../src/common';

export interface Channel {
  post(data: string): void;
  on(listener: (data: string) => void): void;
}

type SharedFunction = (...parameters: unknown[]) => unknown;

interface PeerFunctions {
  callFunction(functionId: number, parameters: unknown[]): Promise<unknown>;
  abortSignal(signalId: number): void;
}

/**
 * Connects the preview to the dev server. Functions and abort signals cross by reference, so that
 * the Node adapters keep their interfaces. Returns a call of the other peer's `entryFunction`.
 */
export function connectPeer(
  channel: Channel,
  entryFunction?: (...parameters: never[]) => unknown
): SharedFunction {
  const localFunctions: unknown[] = [entryFunction];
  const remoteControllers = new Map<number, AbortController>();
  let signalCount = 0;

  const reducers = {
    Function: (value: unknown) => typeof value === 'function' && [localFunctions.push(value) - 1],
    Error: (value: unknown) =>
      value instanceof Error && [value instanceof AppError ? value.code : null, value.message],
    AbortSignal(value: unknown) {
      if (!(value instanceof AbortSignal)) return false;
      const signalId = signalCount++;
      if (!value.aborted) subscribeToAbort(value, () => peer.abortSignal(signalId));
      return [signalId, value.aborted];
    },
  };
  const revivers = {
    Function: ([functionId]: [number]) => createRemoteFunction(functionId),
    Error: ([code, message]: [string | null, string]) =>
      code ? new AppError(code, message) : new Error(message),
    AbortSignal([signalId, isAborted]: [number, boolean]) {
      const controller = new AbortController();
      remoteControllers.set(signalId, controller);
      if (isAborted) controller.abort();
      return controller.signal;
    },
  };

  const peer = createBirpc<PeerFunctions, PeerFunctions>(
    {
      callFunction: async (functionId, parameters) =>
        (localFunctions[functionId] as SharedFunction)(...parameters),
      abortSignal: signalId => remoteControllers.get(signalId)?.abort(),
    },
    {
      ...channel,
      timeout: -1,
      serialize: value => stringify(value, reducers),
      deserialize: data => parse(data, revivers),
    }
  );

  function createRemoteFunction(functionId: number): SharedFunction {
    return (...parameters) => peer.callFunction(functionId, parameters);
  }
  return createRemoteFunction(0);
}
