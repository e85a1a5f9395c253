import assert from 'node:assert';
import { spawnSync } from 'node:child_process';
import { listFiles } from './projectFiles';

function canApplyPatch(path: string, options: string[] = []): boolean {
  return spawnSync('git', ['apply', '--check', ...options, path]).status === 0;
}

/** Every build runs patch-package, which inserts a hunk again if its context still matches. */
export function checkPatches(): void {
  for (const path of listFiles('patches', /\.patch$/)) {
    assert(canApplyPatch(path, ['--reverse']), `${path} is not applied`);
    assert(!canApplyPatch(path), `${path} would apply a second time`);
  }
}
