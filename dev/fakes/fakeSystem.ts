import type { KeepAwake, PermissionName, Permissions, Sharing } from '../../src/native';
import type { FakePhone, SharedItem } from './fakePhone';

export function createFakePermissions(phone: FakePhone): Permissions {
  async function requestPermission(
    name: PermissionName
  ): ReturnType<Permissions['requestPermission']> {
    const { permissionStatuses, permissionAnswer } = phone.getState();
    const status = permissionStatuses[name] ?? permissionAnswer;
    phone.setState({ permissionStatuses: { ...permissionStatuses, [name]: status } });
    return status;
  }
  return {
    requestPermission,
    checkPermission: async name => phone.getState().permissionStatuses[name] ?? 'undetermined',
    openSystemSettings: async () =>
      phone.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, 'app-settings:'] })),
  };
}

export function createFakeSharing(phone: FakePhone): Sharing {
  async function recordItem(item: SharedItem): Promise<void> {
    phone.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, item] }));
  }
  return {
    shareText: text => recordItem({ text }),
    shareFile: (path, fileName) => recordItem({ path, fileName }),
    shareTextFile: (text, fileName) => recordItem({ text, fileName }),
  };
}

export function createFakeKeepAwake(phone: FakePhone): KeepAwake {
  return {
    keepScreenAwake() {
      phone.setState(({ keepAwakeCount }) => ({ keepAwakeCount: keepAwakeCount + 1 }));
      return () => phone.setState(({ keepAwakeCount }) => ({ keepAwakeCount: keepAwakeCount - 1 }));
    },
  };
}
