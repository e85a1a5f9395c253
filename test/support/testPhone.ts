import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDevServices } from '../../dev/createDevServices';
import { createFakePhone, type FakePhone, type FakePhoneState } from '../../dev/fakes/fakePhone';
import { createKillableServices } from '../../dev/node/createKillableServices';
import { describePickedFile } from '../../dev/node/nodeFilePicker';
import { createNodeServices, type NodeServices } from '../../dev/node/nodeServices';
import type { PickedFile } from '../../src/native';
import { openRuntime, type Runtime } from '../../src/runtime';
import type { Services } from '../../src/services';
import { registerCleanup } from './cleanup';

export type ServiceOverrides =
  Partial<NodeServices> | ((services: NodeServices) => Partial<NodeServices>);

/** One install of the app, whose data outlives each process. */
export interface TestPhone {
  rootDirectory: string;
  state: FakePhone;
  /** Kills the running process, if any, and returns the services of a new one. */
  startProcess(overrides?: ServiceOverrides): Promise<Services>;
  /** Starts a process that runs the app without its screens. */
  startRuntime(overrides?: ServiceOverrides): Promise<Runtime>;
  killProcess(): Promise<void>;
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'atoll-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}

export function writePickedFile(fileName: string, content: Uint8Array | string): PickedFile {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return describePickedFile(path);
}

export function createTestPhone(initialState?: Partial<FakePhoneState>): TestPhone {
  const rootDirectory = createTemporaryDirectory();
  const state = createFakePhone(initialState);
  let killCurrentProcess: (() => Promise<void>) | undefined;

  async function killProcess(): Promise<void> {
    await killCurrentProcess?.();
  }

  async function startProcess(overrides: ServiceOverrides = {}): Promise<Services> {
    await killProcess();
    const nodeServices = createNodeServices({ rootDirectory });
    const killable = createKillableServices({
      ...nodeServices,
      ...(typeof overrides === 'function' ? overrides(nodeServices) : overrides),
    });
    killCurrentProcess = killable.killProcess;
    return createDevServices(killable.services, state);
  }

  registerCleanup(killProcess);
  return {
    rootDirectory,
    state,
    startProcess,
    killProcess,
    startRuntime: async overrides => openRuntime(await startProcess(overrides)),
  };
}
