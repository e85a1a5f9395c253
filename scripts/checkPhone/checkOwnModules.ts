import assert from 'node:assert';
import { basename } from 'node:path';
import { codegenConfig } from '../../package.json';
import { assertFileMatches, listFiles, PBXPROJ_PATH } from './projectFiles';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main/java/app/atoll/mobile';

/** An unregistered source or module builds without an error, and fails when the app starts. */
export function checkOwnModules(): void {
  for (const path of listFiles('ios/Atoll', /\.(swift|mm?)$/)) {
    assertFileMatches(PBXPROJ_PATH, `/* ${basename(path)} in Sources */,`);
  }
  assertFileMatches(`${ANDROID_SOURCE_DIRECTORY}/MainApplication.kt`, 'add(AtollPackage())');
  const iosClassNames: Record<string, string | undefined> = codegenConfig.ios.modulesProvider;
  for (const path of listFiles('specs', /^Native.*\.ts$/)) {
    const moduleName = basename(path, '.ts');
    const iosClassName = iosClassNames[moduleName];
    assert(iosClassName, `codegenConfig.ios.modulesProvider lacks ${moduleName}`);
    assertFileMatches(path, `getEnforcing<Spec>('${moduleName}')`);
    assertFileMatches(`ios/Atoll/${iosClassName}.mm`, `${moduleName}SpecJSI`);
    assertFileMatches(`${ANDROID_SOURCE_DIRECTORY}/AtollPackage.kt`, `"${moduleName}" to ::`);
  }
}
