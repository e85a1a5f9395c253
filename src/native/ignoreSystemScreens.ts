import { createStore } from 'zustand/vanilla';
import type { FilePicker } from './filePicker';
import type { ImagePicker } from './images';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { AppLifecycle } from './systemState';

interface SystemScreenServices {
  appLifecycle: AppLifecycle;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  permissions: Permissions;
  sharing: Sharing;
}

/**
 * Android backgrounds the app for a picker, a share sheet or a permission prompt. The user has not
 * left, so the returned `appLifecycle` stays in the foreground and running work goes on.
 */
export function ignoreSystemScreens({
  appLifecycle,
  filePicker,
  imagePicker,
  permissions,
  sharing,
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
    filePicker: { ...filePicker, pickFiles: trackScreen(filePicker.pickFiles) },
    imagePicker: { ...imagePicker, pickImage: trackScreen(imagePicker.pickImage) },
    permissions: { ...permissions, requestPermission: trackScreen(permissions.requestPermission) },
    sharing: {
      shareText: trackScreen(sharing.shareText),
      shareFile: trackScreen(sharing.shareFile),
      shareTextFile: trackScreen(sharing.shareTextFile),
    },
  };
}
