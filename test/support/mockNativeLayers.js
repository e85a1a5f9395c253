// Replaces what lies below each library's JavaScript: its native module or its JSI object.

const { NativeModules, TurboModuleRegistry } = require('react-native');
const { mkdirSync, mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { createNodeSqlDriver } = require('../../dev/node/nodeSqlDriver');
const { registerCleanup } = require('./cleanup');

/** Returns a native module with `members`, whose other methods resolve to nothing. */
function createNativeModule(members = {}) {
  return new Proxy(
    { getConstants: () => ({}), ...members },
    { get: (target, name) => (name in target ? target[name] : async () => undefined) }
  );
}

function mockNativeLayers() {
  const documentDirectory = mkdtempSync(join(tmpdir(), 'atoll-test-'));
  registerCleanup(() => rmSync(documentDirectory, { recursive: true, force: true }));
  global.__OPSQLiteProxy = {
    open({ name, location }) {
      const opening = createNodeSqlDriver(location).openConnection(name);
      return {
        executeRaw: async (sql, parameters) => ({
          rawRows: await (await opening).executeSql(sql, parameters),
        }),
        close: () => opening.then(connection => connection.close()),
      };
    },
  };
  const membersByModule = {
    CreateThumbnail: {},
    NativeStoreBilling: { isProductOwned: async () => false },
    OPSQLite: {},
    RNAsyncStorage: { legacy_multiGet: async keys => keys.map(key => [key, null]) },
    RNCCameraRollPermission: {},
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }) },
    RNDeviceInfo: { getTotalMemory: async () => 8 * 2 ** 30 },
    RNFSManager: {
      RNFSDocumentDirectoryPath: documentDirectory,
      mkdir: async path => mkdirSync(path, { recursive: true }),
      getFSInfo: async () => ({ freeSpace: 2 ** 36, totalSpace: 2 ** 37 }),
    },
  };
  for (const [name, members] of Object.entries(membersByModule)) {
    NativeModules[name] = createNativeModule(members);
  }
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name => TurboModuleRegistry.get(name) ?? createNativeModule());
}

module.exports = { mockNativeLayers };
