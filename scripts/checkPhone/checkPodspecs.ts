import assert from 'node:assert';
import { listAllPodspecs } from './nativePackages';
import { assertFileMatches, readProjectFile } from './projectFiles';

/** A podspec with this test declares its own dependencies only for an old React Native. */
const VERSION_TEST_PATTERN = /(defined\?\(|respond_to\?\(:)install_modules_dependencies/;

export function checkPodspecs(): void {
  for (const path of listAllPodspecs()) {
    const podspec = readProjectFile(path);
    assert(
      VERSION_TEST_PATTERN.test(podspec) || !/dependency ["']RCT-Folly/.test(podspec),
      `${path} depends on RCT-Folly, which the prebuilt React Native does not provide`
    );
    assert(!podspec.includes('AssetsLibrary'), `${path} links AssetsLibrary, which iOS 26 removed`);
  }
  // With a header map, llama.cpp could include the ggml.h of whisper.rn.
  assertFileMatches('node_modules/llama.rn/llama-rn.podspec', '"USE_HEADERMAP" => "NO"');
}
