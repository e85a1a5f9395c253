import assert from 'node:assert';
import { listNativePackages } from './nativePackages';
import { runCommand } from './projectFiles';

interface LinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> } | undefined>;
}

export function checkAutolinking(): void {
  const config: LinkingConfig = JSON.parse(runCommand('npx', ['react-native', 'config']));
  for (const name of listNativePackages()) {
    for (const platform of ['ios', 'android']) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} does not autolink on ${platform}`
      );
    }
  }
}

export function checkCodegen(outputDirectory: string): void {
  runCommand('npx', [
    'react-native',
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
}
