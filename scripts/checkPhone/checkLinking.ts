import assert from 'node:assert';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runCommand } from './projectFiles';

interface LinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> } | undefined>;
}

export function checkAutolinking(): void {
  const config: LinkingConfig = JSON.parse(runCommand('npx', ['react-native', 'config']));
  const nativePackageNames = Object.keys(dependencies).filter(
    name =>
      readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')) &&
      name !== 'react-native'
  );
  for (const name of nativePackageNames) {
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
