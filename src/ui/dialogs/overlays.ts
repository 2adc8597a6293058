import { createContext, use, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Tone } from '../theme';

export type Notice = {
  tone: Tone;
  title: string;
  message?: string;
  actions?: readonly { label: string; onPress: () => unknown }[];
};

type OpenDialog = { id: number; content: ReactNode; closeDialog: () => void };

/** The dialog stack and the one notice, which both outlive the screen that opened them. */
export type Overlays = {
  store: StoreApi<{ dialogs: readonly OpenDialog[]; notice: Notice | null }>;
  /** Resolves to the value given to `closeDialog`, or to undefined if the dialog is dismissed. */
  showDialog<Result = never>(
    renderDialog: (closeDialog: (result?: Result) => void) => ReactNode,
  ): Promise<Result | undefined>;
  closeAllDialogs(): void;
  showNotice(notice: Notice | null): void;
};

export function createOverlays(): Overlays {
  const store: Overlays['store'] = createStore(() => ({
    dialogs: [] as readonly OpenDialog[],
    notice: null as Notice | null,
  }));
  let nextDialogId = 0;
  return {
    store,
    showDialog: (renderDialog) =>
      new Promise((resolve) => {
        const id = nextDialogId++;
        const closeDialog: Parameters<typeof renderDialog>[0] = (result) => {
          store.setState(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) }));
          resolve(result);
        };
        const dialog = { id, closeDialog, content: renderDialog(closeDialog) };
        Keyboard.dismiss();
        store.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
      }),
    closeAllDialogs: () => store.getState().dialogs.forEach((dialog) => dialog.closeDialog()),
    showNotice: (notice) => store.setState({ notice }),
  };
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlaysContext);
  if (!overlays) throw new Error('useOverlays was called outside OverlaysContext');
  return overlays;
}
