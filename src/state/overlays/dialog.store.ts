import { observable, ObservableHint } from '@legendapp/state';

import type { ChoiceSheetProps } from '@/components/overlays/ChoiceSheet';
import type { ConfirmDialogProps } from '@/components/overlays/ConfirmDialog';

export type Dialog = { id: number } & (
  | { kind: 'confirm'; props: ConfirmDialogProps }
  | { kind: 'choice'; props: ChoiceSheetProps<string> }
);

/** One stack of dialogs, rendered at the root. The caller awaits the user's answer. */
export interface DialogStore {
  getTopDialog: () => Dialog | undefined;
  /** Resolves to false if the user cancels or dismisses the dialog. */
  showConfirmation: (request: Omit<ConfirmDialogProps, 'onClose'>) => Promise<boolean>;
  /** Resolves to null if the user dismisses the sheet. */
  showChoiceSheet: <Value extends string>(
    request: Omit<ChoiceSheetProps<Value>, 'onClose'>,
  ) => Promise<Value | null>;
  /** Closes every dialog as if the user had dismissed it. */
  dismissDialogs: () => void;
}

export function createDialogStore(): DialogStore {
  const stack$ = observable(ObservableHint.opaque({ dialogs: [] as Dialog[] }));
  let nextId = 0;

  function setDialogs(dialogs: Dialog[]): void {
    stack$.set(ObservableHint.opaque({ dialogs }));
  }

  function openDialog<Result>(kind: Dialog['kind'], request: object): Promise<Result> {
    const id = nextId;
    nextId += 1;
    return new Promise((resolve) => {
      function onClose(result: Result): void {
        setDialogs(stack$.peek().dialogs.filter((dialog) => dialog.id !== id));
        resolve(result);
      }
      const dialog = { id, kind, props: { ...request, onClose } } as Dialog;
      setDialogs([...stack$.peek().dialogs, dialog]);
    });
  }

  return {
    getTopDialog: () => stack$.get().dialogs.at(-1),
    showConfirmation: (request) => openDialog('confirm', request),
    showChoiceSheet: (request) => openDialog('choice', request),
    dismissDialogs() {
      for (const dialog of stack$.peek().dialogs) {
        if (dialog.kind === 'confirm') dialog.props.onClose(false);
        else dialog.props.onClose(null);
      }
    },
  };
}
