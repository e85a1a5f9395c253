// The dev entry point: the same App as on the phone, with the dev services handed in.

import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createDevServices } from '../createDevServices';
import { createFakePhone, type FakePhone } from '../fakes/fakePhone';
import { connectPeer } from '../rpc/connectPeer';
import { RPC_PATH, type Session, type SessionRequest } from '../rpc/protocol';
import { pickBrowserFiles } from './pickBrowserFiles';

declare global {
  interface Window {
    /** For the controls around the preview, and for browser tests. */
    fakePhone?: FakePhone;
  }
}

async function openRemoteSession(request: SessionRequest): Promise<Session> {
  const socket = new WebSocket(`ws://${location.host}${RPC_PATH}`);
  await new Promise(resolve => socket.addEventListener('open', resolve));
  const startSession = connectPeer({
    post: data => socket.send(data),
    on: listener => socket.addEventListener('message', event => listener(event.data)),
  });
  return (await startSession(request)) as Session;
}

async function startApp(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const { services, phoneState } = await openRemoteSession({
    profileName: parameters.get('profile') ?? 'default',
    scenarioName: parameters.get('scenario') ?? 'common/sampleModels',
    onSampleResponse: () => parent.postMessage('sample-response', location.origin),
  });
  const phone = createFakePhone(phoneState);
  window.fakePhone = phone;
  createRoot(document.querySelector('#root')!).render(
    <App services={createDevServices(services, phone, pickBrowserFiles)} />
  );
}

startApp();
