import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const APP_GRADLE_PATH = 'android/app/build.gradle';
export const INFO_PLIST_PATH = 'ios/Atoll/Info.plist';
export const PBXPROJ_PATH = 'ios/Atoll.xcodeproj/project.pbxproj';

export function runCommand(command: string, parameters: string[]): string {
  return execFileSync(command, parameters, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 256 * 1024 * 1024,
  });
}

export function readProjectFile(path: string): string {
  return readFileSync(path, 'utf8');
}

export function assertFileMatches(path: string, expected: string | RegExp): void {
  const text = readProjectFile(path);
  assert(
    typeof expected === 'string' ? text.includes(expected) : expected.test(text),
    `${path} lacks ${expected}`
  );
}

export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}

/** Returns the first group of each match of the global `pattern`. */
export function findMatches(path: string, pattern: RegExp): string[] {
  return [...readProjectFile(path).matchAll(pattern)].map(match => match[1]);
}
