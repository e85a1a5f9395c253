import type { NodeServices } from './nodeServices';

export interface KillableServices {
  services: NodeServices;
  /** Acts like the death of the app's process: no later call takes effect or settles. */
  killProcess(): Promise<void>;
}

const RELEASE_METHOD_NAMES = ['close', 'release'];

function hasMethods(value: unknown): value is Record<string, unknown> {
  const isPlainObject = Object.prototype.toString.call(value) === '[object Object]';
  return (
    isPlainObject && Object.values(value as object).some(member => typeof member === 'function')
  );
}

/** Wraps `services`, and each connection or session that they return. */
export function createKillableServices(services: NodeServices): KillableServices {
  const releaseByResource = new Map<object, () => unknown>();
  const neverSettled = new Promise<never>(() => undefined);
  let isKilled = false;

  function wrapMember(owner: Record<string, unknown>, name: string): unknown {
    const member = owner[name];
    if (typeof member !== 'function') return wrapValue(member);
    const isRelease = RELEASE_METHOD_NAMES.includes(name);
    if (isRelease) releaseByResource.set(owner, () => member.call(owner));

    return async (...parameters: unknown[]) => {
      if (isKilled) return neverSettled;
      if (isRelease) releaseByResource.delete(owner);
      const [outcome] = await Promise.allSettled([member.apply(owner, parameters)]);
      if (isKilled) return neverSettled;
      if (outcome.status === 'rejected') throw outcome.reason;
      return wrapValue(outcome.value);
    };
  }

  function wrapValue<Value>(value: Value): Value {
    if (!hasMethods(value)) return value;
    return Object.fromEntries(
      Object.keys(value).map(name => [name, wrapMember(value, name)])
    ) as Value;
  }

  return {
    services: wrapValue(services),
    async killProcess() {
      isKilled = true;
      const releases = [...releaseByResource.values()];
      releaseByResource.clear();
      await Promise.allSettled(releases.map(release => release()));
    },
  };
}
