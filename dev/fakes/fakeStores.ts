import type { KeyValueStore, SecretStore } from '../../src/native';
import type { FakePhone } from './fakePhone';

export function createFakeKeyValueStore(phone: FakePhone): KeyValueStore {
  return {
    getItem: async key => phone.getState().storedValues[key] ?? null,
    setItem: async (key, value) =>
      phone.setState(({ storedValues }) => ({ storedValues: { ...storedValues, [key]: value } })),
    clear: async () => phone.setState({ storedValues: {} }),
  };
}

export function createFakeSecretStore(phone: FakePhone): SecretStore {
  return {
    getSecret: async name => phone.getState().secrets[name] ?? null,
    setSecret: async (name, value) =>
      phone.setState(({ secrets }) => ({ secrets: { ...secrets, [name]: value } })),
    deleteSecret: async name =>
      phone.setState(({ secrets: { [name]: _deleted, ...secrets } }) => ({ secrets })),
    deleteAllSecrets: async () => phone.setState({ secrets: {} }),
  };
}
