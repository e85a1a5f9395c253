import { listNativePackages, listPackageFiles } from './nativePackages';
import { assertFileMatches, PBXPROJ_PATH, readProjectFile } from './projectFiles';

/** The App Store rejects a binary that uses one of these APIs without a declared reason. */
const API_PATTERN_BY_CATEGORY = {
  ActiveKeyboards: /\bactiveInputModes\b/,
  DiskSpace: /\b(NSFileSystemFreeSize|f?statv?fs)\b/,
  FileTimestamp: /\b(NSFile(Creation|Modification)Date|[fl]?stat\()/,
  SystemBootTime: /\b(systemUptime|mach_absolute_time)\b/,
  UserDefaults: /\b(NS)?UserDefaults\b/,
};

export function checkPrivacyManifest(): void {
  assertFileMatches(PBXPROJ_PATH, 'PrivacyInfo.xcprivacy in Resources */,');
  const sources = ['react-native', ...listNativePackages()]
    .flatMap(name => listPackageFiles(name, /\.(c|cpp|m|mm|swift)$/))
    .map(readProjectFile);
  for (const [category, pattern] of Object.entries(API_PATTERN_BY_CATEGORY)) {
    if (sources.some(source => pattern.test(source)))
      assertFileMatches('ios/Atoll/PrivacyInfo.xcprivacy', `APICategory${category}<`);
  }
}

export function checkEntitlements(): void {
  assertFileMatches(PBXPROJ_PATH, 'CODE_SIGN_ENTITLEMENTS = Atoll/Atoll.entitlements');
  assertFileMatches('ios/Atoll/Atoll.entitlements', 'kernel.increased-memory-limit');
}
