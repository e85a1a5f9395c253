import assert from 'node:assert';
import { assertFileMatches, readProjectFile } from './projectFiles';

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
