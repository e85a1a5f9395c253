import assert from 'node:assert';
import { dirname, join } from 'node:path';
import { C_SOURCE_PATTERN, listAllPackageFiles } from './nativePackages';
import { APP_GRADLE_PATH, assertFileMatches, findMatches } from './projectFiles';

const APP_RULES_PATH = 'android/app/proguard-rules.pro';

const JNI_DESCRIPTOR_PATTERN = /"L((?:ai|com|org)\/[\w/$]+);"/g;
const JNI_FUNCTION_PATTERN = /\bJava_((?:[a-z]+_)+[A-Z][A-Za-z]+)_/g;
const KEPT_PACKAGE_PATTERN = /^-keep class ([\w.]+\.)\*\* \{ \*; \}/gm;
/** React Native ships the rules for its own classes. */
const REACT_NATIVE_PACKAGE = 'com.facebook.';

function listConsumerRulePaths(): string[] {
  return listAllPackageFiles(/^android\/build\.gradle(\.kts)?$/).flatMap(path =>
    findMatches(path, /consumerProguardFiles\W+([\w.-]+)/g).map(name => join(dirname(path), name))
  );
}

function listJniClasses(): string[] {
  const names = listAllPackageFiles(C_SOURCE_PATTERN).flatMap(path => [
    ...findMatches(path, JNI_DESCRIPTOR_PATTERN).map(name => name.replaceAll('/', '.')),
    ...findMatches(path, JNI_FUNCTION_PATTERN).map(name => name.replaceAll('_', '.')),
  ]);
  return [...new Set(names)];
}

/** R8 cannot see that C++ uses a class, and a release build without it crashes at the call. */
export function checkKeepRules(): void {
  assertFileMatches(APP_GRADLE_PATH, 'minifyEnabled true');
  assertFileMatches(APP_RULES_PATH, /^-dontobfuscate$/m);
  const keptPackages = [APP_RULES_PATH, ...listConsumerRulePaths()]
    .flatMap(path => findMatches(path, KEPT_PACKAGE_PATTERN))
    .concat(REACT_NATIVE_PACKAGE);
  const unkeptClasses = listJniClasses().filter(
    name => !keptPackages.some(prefix => name.startsWith(prefix))
  );
  assert(unkeptClasses.length === 0, `${APP_RULES_PATH} does not keep ${unkeptClasses.join(', ')}`);
}
