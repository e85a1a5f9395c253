import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { IconName } from '../Icon';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

export interface MenuOptions {
  title: string;
  actions: MenuAction[];
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface TextPromptOptions {
  title: string;
  label: string;
  initialText: string;
}

export type DialogRequest =
  | ({ type: 'menu' } & MenuOptions)
  | ({ type: 'confirm'; resolve(isConfirmed: boolean): void } & ConfirmOptions)
  | ({ type: 'text'; resolve(text: string | null): void } & TextPromptOptions);

export interface Toast {
  text: string;
  tone: 'success' | 'danger';
}

interface DialogState {
  /** The first is on screen. */
  queue: { id: number; request: DialogRequest }[];
  toast: Toast | null;
}

export interface Dialogs {
  store: StoreApi<DialogState>;
  showMenu(options: MenuOptions): void;
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  /** Resolves with trimmed text that is not empty, or null when dismissed. */
  promptForText(options: TextPromptOptions): Promise<string | null>;
  showToast(text: string, tone?: Toast['tone']): void;
}

export function createDialogs(): Dialogs {
  const store = createStore<DialogState>(() => ({ queue: [], toast: null }));
  let nextId = 0;
  function enqueueRequest(request: DialogRequest): void {
    store.setState(({ queue }) => ({ queue: [...queue, { id: nextId++, request }] }));
  }
  return {
    store,
    showMenu: options => enqueueRequest({ type: 'menu', ...options }),
    confirmAction: options =>
      new Promise(resolve => enqueueRequest({ type: 'confirm', resolve, ...options })),
    promptForText: options =>
      new Promise(resolve => enqueueRequest({ type: 'text', resolve, ...options })),
    showToast: (text, tone = 'success') => store.setState({ toast: { text, tone } }),
  };
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs was called outside DialogProvider');
  return dialogs;
}
