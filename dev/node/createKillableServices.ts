import { hasMethods, interceptCalls, type ServiceCall } from './interceptCalls';
import type { NodeServices } from './nodeServices';

export interface KillableServices {
  services: NodeServices;
  /** Acts like the death of the app's process: no later call takes effect or settles. */
  killProcess(): Promise<void>;
}

export const RELEASE_METHOD_NAMES = ['close', 'release'];

/** Wraps `services`, and each connection or session that they return. */
export function createKillableServices(services: NodeServices): KillableServices {
  const releaseByResource = new Map<object, () => unknown>();
  const neverSettled = new Promise<never>(() => undefined);
  let isKilled = false;

  function trackResource(resource: unknown): void {
    if (!hasMethods(resource)) return;
    for (const name of RELEASE_METHOD_NAMES) {
      const release = resource[name];
      if (typeof release === 'function')
        releaseByResource.set(resource, () => release.call(resource));
    }
    Object.values(resource).forEach(trackResource);
  }

  async function releaseResources(): Promise<void> {
    const releases = [...releaseByResource.values()];
    releaseByResource.clear();
    await Promise.allSettled(releases.map(release => release()));
  }

  async function runUnlessKilled({ owner, methodName, invoke }: ServiceCall): Promise<unknown> {
    if (isKilled) return neverSettled;
    if (RELEASE_METHOD_NAMES.includes(methodName)) releaseByResource.delete(owner);
    const [outcome] = await Promise.allSettled([invoke()]);
    if (outcome.status === 'fulfilled') trackResource(outcome.value);
    // A resource that finished opening after the kill is released too.
    if (isKilled) return releaseResources().then(() => neverSettled);
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  return {
    services: interceptCalls(services, runUnlessKilled),
    killProcess() {
      isKilled = true;
      return releaseResources();
    },
  };
}
