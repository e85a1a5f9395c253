// The dev entry point: the same App as on the phone, with the dev services handed in.

import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createDevServices } from '../createDevServices';
import { createFakePhone, type FakePhone, type FakePhoneState } from '../fakes/fakePhone';
import { connectPeer } from '../rpc/connectPeer';
import { FILES_PATH, RPC_PATH, type Session, type SessionRequest } from '../rpc/protocol';
import { BrowserPlayerView } from './BrowserPlayerView';
import { createBrowserVideos } from './browserVideos';
import { emulateFontScale } from './emulateFontScale';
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

/** Keeps the phone's storage, permissions and purchases across reloads. */
function createPersistentPhone(
  profileName: string,
  initialState: Partial<FakePhoneState>
): FakePhone {
  const phone = createFakePhone({
    ...initialState,
    ...JSON.parse(localStorage.getItem(profileName) ?? '{}'),
  });
  function savePhone(): void {
    const { storedValues, secrets, permissionStatuses, ownsPremium } = phone.getState();
    localStorage.setItem(
      profileName,
      JSON.stringify({ storedValues, secrets, permissionStatuses, ownsPremium })
    );
  }
  savePhone();
  phone.subscribe(savePhone);
  return phone;
}

async function startApp(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')));
  const profileName = parameters.get('profile') ?? 'default';
  const { services, phoneState } = await openRemoteSession({
    profileName,
    scenarioName: parameters.get('scenario') ?? 'preview/everyModel',
    onSampleResponse: () => parent.postMessage('sample-response', location.origin),
  });
  const phone = createPersistentPhone(profileName, phoneState);
  window.fakePhone = phone;
  parent.postMessage('phone-ready', location.origin);
  const overrides = {
    pickFiles: pickBrowserFiles,
    PlayerView: BrowserPlayerView,
    rootUri: `${FILES_PATH}/${profileName}`,
    videoServices: createBrowserVideos(services.fileSystem),
  };
  createRoot(document.querySelector('#root')!).render(
    <App services={createDevServices(services, phone, overrides)} />
  );
}

startApp();
