import assert from 'node:assert';
import { availableParallelism } from 'node:os';
import { join, relative } from 'node:path';
import { readProjectFile, runCommand } from './projectFiles';

const HERMES_BINARIES: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** hermesc rejects syntax that Metro accepts, so the bundle goes through both. */
export function checkBundle(platform: 'ios' | 'android', outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    // Metro's default is one worker on a two-core machine.
    `--max-workers=${availableParallelism()}`,
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(`node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`, [
    '-w',
    // The optimizer accepts the same syntax, and takes a minute on the language detector's tables.
    '-O0',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readProjectFile(sourceMapPath));
  const projectPaths = sources.map(source => relative('.', source));
  assert(projectPaths.includes('src/App.tsx'), 'The source map does not list src/App.tsx');
  assert.deepEqual(
    projectPaths.filter(path =>
      /^(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$|^node_modules\/react-(dom|native-web)\//.test(
        path
      )
    ),
    []
  );
}
