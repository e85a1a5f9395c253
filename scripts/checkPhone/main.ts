// Checks everything about the phone builds that needs no phone SDK.
// Usage: npm run check:phone -- [text that the name of a check contains]

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle } from './checkBundle';
import { checkBundledFiles } from './checkBundledFiles';
import { checkGlobalSymbols, checkSharedLibraries } from './checkDuplicates';
import { checkEntitlements, checkPrivacyManifest } from './checkIosDeclarations';
import { checkKeepRules } from './checkKeepRules';
import { checkAutolinking, checkCodegen } from './checkLinking';
import { checkLlamaSourceBuild } from './checkLlamaSourceBuild';
import { checkNativeSyntax } from './checkNativeSyntax';
import { checkOwnModules } from './checkOwnModules';
import { checkPatches } from './checkPatches';
import { checkAndroidPermissions, checkIosPermissions } from './checkPermissions';
import { checkPodspecs } from './checkPodspecs';
import { checkAndroidProcessors, checkIosVersions } from './checkSupportedDevices';

const [nameFilter = ''] = process.argv.slice(2);
const outputDirectory = mkdtempSync(join(tmpdir(), 'atoll-check-'));

const CHECKS: Record<string, () => void> = {
  'each patch applies exactly once': checkPatches,
  'patched llama.rn builds from source': checkLlamaSourceBuild,
  'fonts and models are in both projects': checkBundledFiles,
  'iOS permission handlers and usage strings match the adapter': checkIosPermissions,
  'iOS privacy manifest covers the APIs of every pod': checkPrivacyManifest,
  'iOS entitlements': checkEntitlements,
  'iOS minimum version and scene delegate': checkIosVersions,
  'iOS podspecs use only available pods and frameworks': checkPodspecs,
  'iOS pods define no global symbol twice': checkGlobalSymbols,
  'Android manifest has no unused permission after merging': checkAndroidPermissions,
  'Android R8 keeps the classes that C++ looks up': checkKeepRules,
  'Android packages each shared library once': checkSharedLibraries,
  'Android ABIs and 16 KB pages': checkAndroidProcessors,
  'own native modules are registered': checkOwnModules,
  'Swift and Kotlin parse': checkNativeSyntax,
  'native libraries autolink': checkAutolinking,
  'codegen runs': () => checkCodegen(outputDirectory),
  'release bundle for iOS': () => checkBundle('ios', outputDirectory),
  'release bundle for Android': () => checkBundle('android', outputDirectory),
};

const selectedChecks = Object.entries(CHECKS).filter(([name]) => name.includes(nameFilter));
if (selectedChecks.length === 0) {
  console.error(`No check's name contains "${nameFilter}"`);
  process.exitCode = 1;
}
for (const [name, runCheck] of selectedChecks) {
  try {
    runCheck();
    console.log(`ok      ${name}`);
  } catch (error) {
    console.error(`FAILED  ${name}\n${error}`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });
