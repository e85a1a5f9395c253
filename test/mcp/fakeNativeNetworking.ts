import { EventEmitter } from 'node:events';
import { createNodeHttpClient } from '../../dev/node/nodeHttpClient';

/** Stands in for RCTNetworking, the native half of React Native's XMLHttpRequest, on Node's sockets. */
export function createFakeNativeNetworking() {
  const emitter = new EventEmitter().setMaxListeners(0);
  const controllers: AbortController[] = [];
  return {
    addListener(name: string, listener: (values: unknown[]) => void) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    abortRequest: (requestId: number) => controllers[requestId - 1].abort(),
    sendRequest(
      method: 'GET' | 'POST',
      _trackingName: string,
      url: string,
      headers: Record<string, string>,
      body: string | undefined,
      _responseType: string,
      isIncremental: boolean,
      _timeoutMs: number,
      onCreated: (requestId: number) => void
    ) {
      const controller = new AbortController();
      const requestId = controllers.push(controller);
      function emitEvent(name: string, ...values: unknown[]): void {
        emitter.emit(name, [requestId, ...values]);
      }
      onCreated(requestId);
      createNodeHttpClient()
        .streamRequest({
          url,
          method,
          headers,
          body,
          maxResponseLength: Infinity,
          signal: controller.signal,
          onHead: head =>
            emitEvent('didReceiveNetworkResponse', head.status, head.headers, head.url),
          onText: text =>
            isIncremental && emitEvent('didReceiveNetworkIncrementalData', text, 0, -1),
        })
        .then(
          () => emitEvent('didCompleteNetworkResponse', '', false),
          error => emitEvent('didCompleteNetworkResponse', error.message, false)
        );
    },
  };
}
