import { useMemo } from 'react';
import { AppText } from '../components/AppText';
import { Button, type Action } from '../components/Button';
import { Dialog } from './Dialog';
import { useOverlays, type Overlays } from './overlays';

type Confirmation = {
  title: string;
  /** Says what the action will cost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True unless the action destroys nothing. */
  isDestructive?: boolean;
};

type Dialogs = {
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showMessage(title: string, message: string): Promise<void>;
  /** Runs the chosen action after the menu has closed. */
  showMenu(title: string, actions: readonly Action[]): Promise<void>;
};

function createDialogs({ showDialog }: Overlays): Dialogs {
  return {
    async requestConfirmation({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = true }) {
      const variant = isDestructive ? 'primaryDanger' : 'primary';
      const isConfirmed = await showDialog<true>((closeDialog) => (
        <Dialog
          title={title}
          onDismiss={closeDialog}
          actions={[
            { label: cancelLabel, onPress: closeDialog },
            { label: confirmLabel, variant, onPress: () => closeDialog(true) },
          ]}
        >
          <AppText variant="input">{message}</AppText>
        </Dialog>
      ));
      return isConfirmed === true;
    },
    showMessage: (title, message) =>
      showDialog((closeDialog) => (
        <Dialog
          title={title}
          onDismiss={closeDialog}
          actions={[{ label: 'OK', variant: 'primary', onPress: closeDialog }]}
        >
          <AppText variant="input">{message}</AppText>
        </Dialog>
      )),
    async showMenu(title, actions) {
      const chosenAction = await showDialog<Action>((closeDialog) => (
        <Dialog title={title} onDismiss={closeDialog} actions={[{ label: 'Cancel', onPress: closeDialog }]}>
          {actions.map((action) => (
            <Button key={action.label} {...action} onPress={() => closeDialog(action)} />
          ))}
        </Dialog>
      ));
      await chosenAction?.onPress();
    },
  };
}

/** The standard dialogs. */
export function useDialogs(): Dialogs {
  const overlays = useOverlays();
  return useMemo(() => createDialogs(overlays), [overlays]);
}
