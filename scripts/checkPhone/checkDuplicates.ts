import assert from 'node:assert';
import { basename } from 'node:path';
import {
  C_SOURCE_PATTERN,
  listAllPackageFiles,
  listNativePackages,
  listPackageFiles,
} from './nativePackages';
import { APP_GRADLE_PATH, findMatches, readProjectFile } from './projectFiles';

const CMAKE_PATTERN = /^android\/.*CMakeLists\.txt$/;

/** Fails when `listNames` returns the same name for two packages. */
function assertUniqueNames(listNames: (packageName: string) => string[]): void {
  const packageByName = new Map<string, string>();
  for (const packageName of listNativePackages()) {
    for (const name of new Set(listNames(packageName))) {
      const otherPackageName = packageByName.get(name);
      assert(!otherPackageName, `${otherPackageName} and ${packageName} both define ${name}`);
      packageByName.set(name, packageName);
    }
  }
}

function listBuiltLibraries(cmakePath: string): string[] {
  const [targetName] = findMatches(cmakePath, /set\s*\(\s*PACKAGE_NAME\s+"?([\w-]+)/g);
  return findMatches(
    cmakePath,
    /add_library\(\s*([\w-]+|\$\{PACKAGE_NAME\})\s+SHARED\b(?! IMPORTED)/g
  )
    .map(name => (name.startsWith('$') ? targetName : name))
    .map(name => `lib${name}.so`);
}

/** Gradle fails when two modules package a shared library of the same name. */
export function checkSharedLibraries(): void {
  assertUniqueNames(packageName => [
    ...listPackageFiles(packageName, /^android\/.*\.so$/).map(path => basename(path)),
    ...listPackageFiles(packageName, CMAKE_PATTERN).flatMap(listBuiltLibraries),
  ]);

  // React Native's Gradle plugin picks one copy of its own libraries and of libc++_shared.so.
  const [pickFirsts = ''] = findMatches(APP_GRADLE_PATH, /jniLibs\.pickFirsts \+= \[(.*)\]/g);
  for (const path of listAllPackageFiles(CMAKE_PATTERN)) {
    for (const target of findMatches(path, /\breact-native-[\w-]+::([\w-]+)/g)) {
      assert(
        pickFirsts.includes(`"**/lib${target}.so"`),
        `${path} links lib${target}.so, which jniLibs.pickFirsts lacks`
      );
    }
  }
}

function listGlobalClasses(path: string): string[] {
  const hasNamespace = /^namespace\b.*\{/m.test(readProjectFile(path));
  return hasNamespace ? [] : findMatches(path, /^class (\w+)[^;]*?\{/gm);
}

/** iOS links the pods into one binary, where two definitions of a symbol fail or replace each other. */
export function checkGlobalSymbols(): void {
  assertUniqueNames(packageName => [
    ...listPackageFiles(packageName, C_SOURCE_PATTERN).flatMap(listGlobalClasses),
    // Each copy of ggml needs its own prefix.
    ...listPackageFiles(packageName, /^cpp\/ggml\.h$/).flatMap(path =>
      findMatches(path, /\b(\w*ggml_init)\s*\(/g)
    ),
  ]);
}
