import assert from 'node:assert';
import { readdirSync } from 'node:fs';
import { fonts } from '../../src/design/tokens';
import { APP_GRADLE_PATH, assertFileMatches, INFO_PLIST_PATH, PBXPROJ_PATH } from './projectFiles';

export function checkBundledFiles(): void {
  assertFileMatches(PBXPROJ_PATH, '/* bundled in Resources */,');
  assertFileMatches(APP_GRADLE_PATH, '"../../bundled"');
  const fileNames = readdirSync('bundled/fonts');
  for (const family of Object.values(fonts)) {
    const fileName = fileNames.find(name => name.startsWith(`${family}.`));
    assert(fileName, `bundled/fonts has no file for ${family}`);
    assertFileMatches(INFO_PLIST_PATH, `<string>bundled/fonts/${fileName}</string>`);
  }
}
