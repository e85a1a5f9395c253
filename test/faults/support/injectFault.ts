import { RELEASE_METHOD_NAMES } from '../../../dev/node/createKillableServices';
import { interceptCalls, type ServiceCall } from '../../../dev/node/interceptCalls';
import { createNodeMediaServices } from '../../../dev/node/nodeMediaServices';
import type { NodeServices } from '../../../dev/node/nodeServices';
import type { FileSystem, SqlConnection } from '../../../src/native';
import type { ServiceOverrides, TestPhone } from '../../support/testPhone';
import { applyOverrides } from './installs';

const WRITE_SQL_PATTERN =
  /^\s*(insert|update|delete|commit|create|alter|drop|pragma user_version =)/i;
const WRITE_METHOD_PATTERN = /^(append|copy|createDirectory|move|save|write)/;
const CONTENT_METHOD_NAMES = ['appendBytes', 'writeBytes', 'writeText'];

/** Whether the call can fail on a full disk. */
export function needsSpace({ methodName, parameters }: ServiceCall) {
  return methodName === 'executeSql'
    ? WRITE_SQL_PATTERN.test(parameters[0] as string)
    : WRITE_METHOD_PATTERN.test(methodName);
}

/** A kill between two such calls leaves the same data wherever it falls. */
export function changesStorage(call: ServiceCall) {
  return needsSpace(call) || call.methodName === 'deletePath';
}

/** Stores the first half of the content, as an interrupted write does. */
async function writePartially({ methodName, parameters, invoke }: ServiceCall) {
  if (!CONTENT_METHOD_NAMES.includes(methodName)) return;
  const [path, content] = parameters as [string, Uint8Array | string];
  await invoke([path, content.slice(0, content.length / 2)]);
}

async function failWithFullDisk(call: ServiceCall): Promise<never> {
  if (call.methodName !== 'executeSql') throw new Error('ENOSPC: no space left on device');
  // SQLite rolls the open transaction back when it runs out of space.
  await (call.owner as SqlConnection).executeSql('rollback', []).catch(() => undefined);
  throw new Error('database or disk is full');
}

/** Deletes a directory entry by entry, as the operating system does, so a kill can interrupt it. */
async function deleteEntryByEntry(fileSystem: FileSystem, path: string, isDirectory: boolean) {
  for (const entry of isDirectory ? await fileSystem.listDirectory(path) : [])
    await deleteEntryByEntry(fileSystem, `${path}/${entry.name}`, entry.isDirectory);
  await fileSystem.deletePath(path);
}

export interface Fault {
  /**
   * `failedWrite` refuses one write for lack of space, and `fullDisk` refuses every later one too,
   * until `freeSpace` is called. `none` only reports that the call was reached.
   */
  type: 'kill' | 'failedWrite' | 'fullDisk' | 'none';
  /** Counts the calls that `changesStorage` or `needsSpace` accepts. Infinity injects nothing. */
  callIndex: number;
}

/** Returns the `overrideServices` of a process on `phone` that meets `fault` after `startCounting`. */
export function createFaultInjector(phone: TestPhone, fault: Fault, overrides?: ServiceOverrides) {
  const callLabels: string[] = [];
  const pendingCalls = new Set<Promise<unknown>>();
  const isCounted = ['failedWrite', 'fullDisk'].includes(fault.type) ? needsSpace : changesStorage;
  let isCounting = false;
  let isKilled = false;
  let isDiskFull = false;
  let reportFault: () => void;
  const faultReached = new Promise<void>(resolve => (reportFault = resolve));

  async function killAtCall(call: ServiceCall): Promise<never> {
    isKilled = true;
    await Promise.all([phone.killProcess(), writePartially(call)]);
    reportFault();
    throw new Error('The process was killed');
  }

  async function runCall(call: ServiceCall) {
    if (isKilled && !RELEASE_METHOD_NAMES.includes(call.methodName))
      throw new Error('The process was killed');
    if (isDiskFull && needsSpace(call)) return failWithFullDisk(call);
    if (isCounting && isCounted(call)) {
      callLabels.push(`${call.methodName} ${String(call.parameters[0]).slice(0, 70)}`);
      if (callLabels.length - 1 === fault.callIndex) {
        if (fault.type === 'kill') return killAtCall(call);
        reportFault();
        isDiskFull = fault.type === 'fullDisk';
        if (fault.type !== 'none') return writePartially(call).then(() => failWithFullDisk(call));
      }
    }
    const pending = call.invoke();
    // An MCP session keeps its stream open, and a stream writes nothing.
    if (call.methodName === 'streamRequest') return pending;
    pendingCalls.add(pending);
    return pending.finally(() => pendingCalls.delete(pending));
  }

  function overrideServices(nodeServices: NodeServices) {
    const services = interceptCalls(applyOverrides(nodeServices, overrides), runCall);
    const { fileSystem } = services;
    return {
      ...services,
      // The media engines write through `fileSystem`, so a fault reaches their inner steps.
      ...interceptCalls(createNodeMediaServices(fileSystem, {}), runCall),
      fileSystem: {
        ...fileSystem,
        deletePath: path => deleteEntryByEntry(fileSystem, path, path === ''),
      },
    };
  }

  return {
    callLabels,
    overrideServices,
    startCounting: () => (isCounting = true),
    freeSpace() {
      isCounting = false;
      isDiskFull = false;
    },
    /** Resolves once the calls in progress have ended, so a dead process can no longer write. */
    faultReached: faultReached.then(() => Promise.allSettled(pendingCalls)),
  };
}

/** Launches the app, and injects `fault` into the calls that follow the launch. */
export async function startFaultyRuntime(
  phone: TestPhone,
  fault: Fault,
  overrides?: ServiceOverrides
) {
  const injector = createFaultInjector(phone, fault, overrides);
  const runtime = await phone.startRuntime(injector.overrideServices);
  injector.startCounting();
  return { ...injector, runtime };
}
