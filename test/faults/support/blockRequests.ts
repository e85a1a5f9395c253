import { Socket } from 'node:net';
import { registerCleanup } from '../../support/cleanup';

/** Replaces the app's network services and Node's own, so that nothing can be sent. */
export function blockRequests() {
  const sendRequest = jest.fn(() => {
    throw new Error('A local feature made a request');
  });
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(sendRequest);
  jest.spyOn(globalThis, 'fetch').mockImplementation(sendRequest);
  registerCleanup(() => jest.restoreAllMocks());
  function blockService(service) {
    return Object.fromEntries(Object.keys(service).map(name => [name, sendRequest]));
  }
  return {
    sendRequest,
    blockServices: ({ downloader, httpClient }) => ({
      downloader: blockService(downloader),
      httpClient: blockService(httpClient),
    }),
  };
}
