// Checks everything about the phone builds that needs no phone SDK.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle } from './checkBundle';
import { checkAutolinking, checkCodegen } from './checkLinking';
import {
  checkBundledFonts,
  checkLlamaSourceBuild,
  checkNativeClassesKept,
  checkSupportedDevices,
} from './checkNativeProjects';
import { checkNativeSyntax } from './checkNativeSyntax';
import { checkOwnModules } from './checkOwnModules';
import {
  checkAndroidPermissions,
  checkIosDeclarations,
  checkIosPermissions,
} from './checkPermissions';

const outputDirectory = mkdtempSync(join(tmpdir(), 'atoll-check-'));

const CHECKS: Record<string, () => void> = {
  'patched llama.rn builds from source': checkLlamaSourceBuild,
  'fonts are bundled': checkBundledFonts,
  'iOS permission handlers and usage strings match the adapter': checkIosPermissions,
  'iOS privacy manifest and entitlements': checkIosDeclarations,
  'the merged Android manifest has no unused permission': checkAndroidPermissions,
  'R8 keeps the classes that C++ looks up': checkNativeClassesKept,
  'minimum iOS version and ABIs': checkSupportedDevices,
  'own native modules are registered': checkOwnModules,
  'Swift and Kotlin parse': checkNativeSyntax,
  'native libraries autolink': checkAutolinking,
  'codegen runs': () => checkCodegen(outputDirectory),
  'iOS release bundle': () => checkBundle('ios', outputDirectory),
  'Android release bundle': () => checkBundle('android', outputDirectory),
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck();
    console.log(`ok      ${name}`);
  } catch (error) {
    console.error(`FAILED  ${name}\n${error}`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });
