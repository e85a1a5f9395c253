import type { Device, FileSystem, KeyValueStore, SecretStore } from '../native';

const ERASE_PENDING_KEY = 'isErasePending';

interface EraseDependencies {
  device: Device;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
}

/** From here on, a kill cannot prevent the erase. Call it before the runtime starts to close. */
export async function markErasePending(keyValueStore: KeyValueStore): Promise<void> {
  // Erasing is how a user frees a full disk, so it proceeds when the marker cannot be written.
  await keyValueStore.setItem(ERASE_PENDING_KEY, 'true').catch(() => undefined);
}

/** Deletes everything that the app has stored. The runtime must be closed. */
export async function eraseStoredData({
  device,
  fileSystem,
  keyValueStore,
  secretStore,
}: EraseDependencies): Promise<void> {
  await markErasePending(keyValueStore);
  await secretStore.deleteAllSecrets();
  await fileSystem.deletePath('');
  await device.clearCaches();
  await keyValueStore.clear();
}

/** Completes an erase that a kill interrupted. Runs at launch, before anything is read. */
export async function resumeInterruptedErase(dependencies: EraseDependencies): Promise<void> {
  if (await dependencies.keyValueStore.getItem(ERASE_PENDING_KEY))
    await eraseStoredData(dependencies);
}
