import type { Runtime } from '../../src/runtime';
import type { FakePhoneState } from '../fakes/fakePhone';
import type { NodeServices } from '../node/nodeServices';

/** A starting point for the preview, a browser test or a screenshot. */
export interface Scenario {
  seedData?(runtime: Runtime): Promise<unknown>;
  overrideServices?(services: NodeServices): Partial<NodeServices>;
  phoneState?: Partial<FakePhoneState>;
}

/** `name` is `<file>/<export>`, such as `chat/history`. */
export async function loadScenario(name: string): Promise<Scenario> {
  const [, fileName, exportName] = /^(\w+)\/(\w+)$/.exec(name) ?? [];
  const scenario: Scenario | undefined = fileName
    ? (await import(`./${fileName}.ts`))[exportName]
    : undefined;
  if (!scenario) throw new Error(`No scenario has name "${name}"`);
  return scenario;
}
