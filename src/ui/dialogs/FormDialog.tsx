import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Dialog } from './Dialog';
import { useDialogs } from './useDialogs';

type FormDialogProps<Texts extends FieldValues> = {
  title: string;
  maxWidth?: number;
  form: UseFormReturn<Texts>;
  /** If it rejects, the dialog stays open with its texts. */
  onSave: (texts: Texts) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
};

export function FormDialog<Texts extends FieldValues>(props: FormDialogProps<Texts>): ReactNode {
  const { title, maxWidth, form, onSave, onClose, children } = props;
  const dialogs = useDialogs();
  const { isDirty } = useFormState({ control: form.control });

  async function cancelForm(): Promise<void> {
    const confirmation = {
      title: 'Discard the changes?',
      message: 'What you typed here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (!isDirty || (await dialogs.requestConfirmation(confirmation))) onClose();
  }

  const submitForm = form.handleSubmit(async (texts) => {
    await onSave(texts);
    onClose();
  });

  return (
    <Dialog
      title={title}
      maxWidth={maxWidth}
      onDismiss={cancelForm}
      actions={[
        { label: 'Cancel', onPress: cancelForm },
        { label: 'Save', icon: 'check', variant: 'primary', onPress: submitForm },
      ]}
    >
      {children}
    </Dialog>
  );
}
