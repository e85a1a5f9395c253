import { createStore } from 'zustand/vanilla';
import type { Entitlements } from './entitlements';
import type { FilePicker } from './filePicker';
import type { ImagePicker } from './images';
import type { Permissions } from './permissions';
import type { PhotoLibrary } from './photoLibrary';
import type { Sharing } from './sharing';
import type { AppLifecycle } from './systemState';
import type { VideoPicker } from './videos';

interface SystemScreenServices {
  appLifecycle: AppLifecycle;
  entitlements: Entitlements;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  videoPicker: VideoPicker;
}

/**
 * Android backgrounds the app for a picker, a share or purchase sheet, or a permission prompt. The
 * user has not left, so the returned `appLifecycle` stays in the foreground and work continues.
 */
export function ignoreSystemScreens({
  appLifecycle,
  entitlements,
  filePicker,
  imagePicker,
  permissions,
  photoLibrary,
  sharing,
  videoPicker,
}: SystemScreenServices): SystemScreenServices {
  const store = createStore(() => ({ isForeground: appLifecycle.getState().isForeground }));
  let openScreenCount = 0;
  appLifecycle.subscribe(({ isForeground }) => {
    if (isForeground || openScreenCount === 0) store.setState({ isForeground });
  });

  function trackScreen<Parameters extends unknown[], Result>(
    openScreen: (...parameters: Parameters) => Promise<Result>
  ): (...parameters: Parameters) => Promise<Result> {
    return (...parameters) => {
      openScreenCount++;
      return openScreen(...parameters).finally(() => openScreenCount--);
    };
  }

  return {
    appLifecycle: store,
    entitlements: { ...entitlements, purchaseProduct: trackScreen(entitlements.purchaseProduct) },
    filePicker: { ...filePicker, pickFiles: trackScreen(filePicker.pickFiles) },
    imagePicker: { ...imagePicker, pickImage: trackScreen(imagePicker.pickImage) },
    permissions: { ...permissions, requestPermission: trackScreen(permissions.requestPermission) },
    photoLibrary: { ...photoLibrary, chooseMorePhotos: trackScreen(photoLibrary.chooseMorePhotos) },
    sharing: {
      shareText: trackScreen(sharing.shareText),
      shareFile: trackScreen(sharing.shareFile),
      shareTextFile: trackScreen(sharing.shareTextFile),
    },
    videoPicker: { ...videoPicker, pickVideo: trackScreen(videoPicker.pickVideo) },
  };
}
