/** The reading half of a zustand store. Listeners may also be called when nothing has changed. */
export interface ObservableState<State> {
  getState(): State;
  getInitialState(): State;
  subscribe(listener: (state: State, previousState: State) => void): () => void;
}

export interface ConnectivityState {
  isOnline: boolean;
  /** Mobile data, or a hotspot. */
  isMetered: boolean;
}

export type Connectivity = ObservableState<ConnectivityState>;

export type AppLifecycle = ObservableState<{ isForeground: boolean }>;

export interface KeepAwake {
  /** The screen stays on until every returned function has been called. */
  keepScreenAwake(): () => void;
}
