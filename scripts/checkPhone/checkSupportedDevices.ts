import assert from 'node:assert';
import { listAllPackageFiles, listAllPodspecs } from './nativePackages';
import {
  assertFileMatches,
  findMatches,
  INFO_PLIST_PATH,
  PBXPROJ_PATH,
  readProjectFile,
} from './projectFiles';

export function checkIosVersions(): void {
  const [deploymentTarget] = findMatches(PBXPROJ_PATH, /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g);
  for (const path of listAllPodspecs()) {
    for (const version of findMatches(path, /\bios\b[^"'\n]{0,24}["'](\d+\.\d+)["']/g)) {
      assert(Number(version) <= Number(deploymentTarget), `${path} needs iOS ${version}`);
    }
  }
  // iOS 27 does not launch an app without a scene delegate.
  const [className] = findMatches(INFO_PLIST_PATH, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)</g);
  assert(className, `${INFO_PLIST_PATH} has no UISceneDelegateClassName`);
  assertFileMatches(`ios/Atoll/${className}.swift`, 'UIWindowSceneDelegate');
}

export function checkAndroidProcessors(): void {
  // llama.rn builds for 64-bit processors only.
  assertFileMatches('android/gradle.properties', /^reactNativeArchitectures=arm64-v8a,x86_64$/m);
  // Google Play requires 16 KB pages, and NDK 27 aligns a library to them only on request.
  for (const path of listAllPackageFiles(/^android\/build\.gradle(\.kts)?$/)) {
    if (readProjectFile(path).includes('CMakeLists.txt'))
      assertFileMatches(path, '-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON');
  }
}
