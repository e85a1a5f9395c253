import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle, Connectivity, KeepAwake } from '../native';

export function createPhoneConnectivity(): Connectivity {
  const store = createStore(() => ({ isOnline: true, isMetered: false }));
  // By default NetInfo polls a Google server on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, details }) =>
    store.setState({
      isOnline: isConnected !== false,
      isMetered: details?.isConnectionExpensive === true,
    })
  );
  return store;
}

export function createPhoneAppLifecycle(): AppLifecycle {
  // iOS is `inactive` behind a system prompt or Control Center, where work goes on.
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', state =>
    store.setState({ isForeground: state !== 'background' })
  );
  return store;
}

export function createPhoneKeepAwake(): KeepAwake {
  const holders = new Set<object>();
  return {
    keepScreenAwake() {
      const holder = {};
      holders.add(holder);
      activateKeepAwake();
      return () => {
        holders.delete(holder);
        if (holders.size === 0) deactivateKeepAwake();
      };
    },
  };
}
