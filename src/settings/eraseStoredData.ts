import type { Device, FileSystem, KeyValueStore, SecretStore } from '../native';

interface EraseDependencies {
  device: Device;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
}

/** Deletes everything that the app has stored. The runtime must be closed. */
export async function eraseStoredData({
  device,
  fileSystem,
  keyValueStore,
  secretStore,
}: EraseDependencies): Promise<void> {
  await secretStore.deleteAllSecrets();
  await fileSystem.deletePath('');
  await device.clearCaches();
  await keyValueStore.clear();
}
