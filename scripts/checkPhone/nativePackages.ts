import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { listFiles } from './projectFiles';

export const C_SOURCE_PATTERN = /\.(c|cpp|h|hpp|m|mm)$/;

/** Directories that neither phone build compiles. */
const UNUSED_DIRECTORY_PATTERN = /\/(node_modules|windows|macos|test)\//;

function listPodspecs(packageName: string): string[] {
  const directory = join('node_modules', packageName);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.podspec'))
    .map(fileName => join(directory, fileName));
}

/** The dependencies that have native code, without React Native itself. */
export function listNativePackages(): string[] {
  return Object.keys(dependencies).filter(
    name => name !== 'react-native' && listPodspecs(name).length > 0
  );
}

export function listAllPodspecs(): string[] {
  return listNativePackages().flatMap(listPodspecs);
}

export function listPackageFiles(packageName: string, pattern: RegExp): string[] {
  const directory = join('node_modules', packageName);
  return listFiles(directory, pattern).filter(
    path => !UNUSED_DIRECTORY_PATTERN.test(path.slice(directory.length))
  );
}

export function listAllPackageFiles(pattern: RegExp): string[] {
  return listNativePackages().flatMap(name => listPackageFiles(name, pattern));
}
