import assert from 'node:assert';
import { listAllPackageFiles } from './nativePackages';
import { findMatches, INFO_PLIST_PATH } from './projectFiles';

const ADAPTER_PATH = 'src/adapters/phonePermissions.ts';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const IOS_PERMISSIONS: Record<string, { handler: string; usageKey: string }> = {
  CAMERA: { handler: 'Camera', usageKey: 'NSCameraUsageDescription' },
  MICROPHONE: { handler: 'Microphone', usageKey: 'NSMicrophoneUsageDescription' },
  PHOTO_LIBRARY: { handler: 'PhotoLibrary', usageKey: 'NSPhotoLibraryUsageDescription' },
  PHOTO_LIBRARY_ADD_ONLY: {
    handler: 'PhotoLibraryAddOnly',
    usageKey: 'NSPhotoLibraryAddUsageDescription',
  },
};

/** Android grants these at install time, so the adapter never requests them. */
const INSTALL_TIME_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'];

const PERMISSION_PATTERN = /<uses-permission\s+android:name="android\.permission\.(\w+)"/g;
const REMOVED_PERMISSION_PATTERN = /"android\.permission\.(\w+)" tools:node="remove"/g;

export function checkIosPermissions(): void {
  const permissions = findMatches(ADAPTER_PATH, /\bIOS\.(\w+)/g).map(name => IOS_PERMISSIONS[name]);
  const [handlerList] = findMatches('ios/Podfile', /setup_permissions\(\[(.*)\]\)/g);
  assert.deepEqual(
    new Set(handlerList.match(/\w+/g)),
    new Set(permissions.map(({ handler }) => handler))
  );
  assert.deepEqual(
    new Set(findMatches(INFO_PLIST_PATH, /<key>(NS\w+UsageDescription)</g)),
    // MCP servers may be on the local network.
    new Set([...permissions.map(({ usageKey }) => usageKey), 'NSLocalNetworkUsageDescription'])
  );
}

/** Gradle merges each library's permissions into the app's manifest. */
export function checkAndroidPermissions(): void {
  const libraryManifestPaths = listAllPackageFiles(/^android\/src\/main\/AndroidManifest\w*\.xml$/);
  const removedNames = findMatches(MANIFEST_PATH, REMOVED_PERMISSION_PATTERN);
  const mergedNames = [MANIFEST_PATH, ...libraryManifestPaths]
    .flatMap(path => findMatches(path, PERMISSION_PATTERN))
    .filter(name => !removedNames.includes(name));
  assert.deepEqual(
    new Set(mergedNames),
    new Set([...findMatches(ADAPTER_PATH, /\bANDROID\.(\w+)/g), ...INSTALL_TIME_PERMISSIONS])
  );
}
