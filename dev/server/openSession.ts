import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createFakePhone } from '../fakes/fakePhone';
import { createKillableServices } from '../node/createKillableServices';
import { createNodeServices } from '../node/nodeServices';
import { openNodeRuntime } from '../node/openNodeRuntime';
import type { Session, SessionRequest } from '../rpc/protocol';
import { loadScenario } from '../scenarios/scenario';
import { openPreviewHub } from './openPreviewHub';

const SAMPLE_DELAY_MS = 25;

export async function openSession(
  dataDirectory: string,
  { profileName, scenarioName, onSampleResponse }: SessionRequest
): Promise<Session & { killProcess(): Promise<void> }> {
  if (!/^[\w-]+$/.test(profileName)) throw new Error(`Invalid profileName "${profileName}"`);
  const rootDirectory = join(dataDirectory, 'profiles', profileName);
  const scenario = await loadScenario(scenarioName);

  const phone = createFakePhone(scenario.phoneState);
  if (!existsSync(rootDirectory)) {
    const runtime = await openNodeRuntime(rootDirectory, phone);
    await scenario.seedData?.(runtime);
    await runtime.close();
  }

  const hub = await openPreviewHub();
  const services = createNodeServices({
    rootDirectory,
    hubUrl: hub.url,
    sampleDelayMs: SAMPLE_DELAY_MS,
    onSampleResponse,
  });
  const killable = createKillableServices({
    ...services,
    ...scenario.overrideServices?.(services),
  });
  return {
    services: killable.services,
    killProcess: () => killable.killProcess().then(hub.close),
    phoneState: phone.getState(),
  };
}
