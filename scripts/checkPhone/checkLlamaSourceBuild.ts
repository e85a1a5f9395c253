import assert from 'node:assert';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { fonts } from '../../src/design/tokens';
import { assertFileMatches, findMatches, readProjectFile } from './projectFiles';

const LLAMA_DIRECTORY = 'node_modules/llama.rn';
const LLAMA_LOG_SINKS = [
  'rn-llama.cpp',
  'common/log.cpp',
  'llama-impl.cpp',
  'tools/mtmd/clip-impl.h',
];

/** The prebuilt libraries ignore the patch, and write every prompt to the system log. */
export function checkLlamaSourceBuild(): void {
  assertFileMatches('android/gradle.properties', /^rnllamaBuildFromSource=true$/m);
  assertFileMatches(
    `${LLAMA_DIRECTORY}/android/build.gradle`,
    'findProperty("rnllamaBuildFromSource")'
  );
  assertFileMatches('ios/Podfile', /^ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'$/m);
  assertFileMatches(
    `${LLAMA_DIRECTORY}/llama-rn.podspec`,
    'ENV["RNLLAMA_BUILD_FROM_SOURCE"] == "1"'
  );
  LLAMA_LOG_SINKS.forEach(path =>
    assertFileMatches(`${LLAMA_DIRECTORY}/cpp/${path}`, /Atoll: .* nothing is logged/)
  );
  assert(
    !readProjectFile(`${LLAMA_DIRECTORY}/cpp/rn-completion.cpp`).includes('prompt_tokens = ";'),
    'rn-completion.cpp still formats the prompt for the log'
  );
}

export function checkBundledFonts(): void {
  const fileNames = readdirSync('bundled/fonts');
  for (const family of Object.values(fonts)) {
    const fileName = fileNames.find(name => name.startsWith(`${family}.`));
    assert(fileName, `bundled/fonts has no file for ${family}`);
    assertFileMatches('ios/Atoll/Info.plist', `<string>bundled/fonts/${fileName}</string>`);
  }
  assertFileMatches('ios/Atoll.xcodeproj/project.pbxproj', '/* bundled in Resources */,');
  assertFileMatches('android/app/build.gradle', '"../../bundled"');
}

export function checkNativeClassesKept(): void {
  for (const packageName of ['com.rnllama', 'com.rnwhisper', 'ai.onnxruntime']) {
    assertFileMatches('android/app/proguard-rules.pro', `-keep class ${packageName}.** { *; }`);
  }
}

export function checkSupportedDevices(): void {
  // llama.rn builds for 64-bit processors only.
  assertFileMatches('android/gradle.properties', /^reactNativeArchitectures=arm64-v8a,x86_64$/m);
  const [deploymentTarget] = findMatches(
    'ios/Atoll.xcodeproj/project.pbxproj',
    /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g
  );
  const podspecPaths = Object.keys(dependencies).flatMap(name =>
    readdirSync(`node_modules/${name}`)
      .filter(fileName => fileName.endsWith('.podspec'))
      .map(fileName => `node_modules/${name}/${fileName}`)
  );
  for (const path of podspecPaths) {
    for (const version of findMatches(path, /\bios\b[^"'\n]{0,24}["'](\d+\.\d+)["']/g)) {
      assert(Number(version) <= Number(deploymentTarget), `${path} needs iOS ${version}`);
    }
  }
}
