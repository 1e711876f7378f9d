import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Toast } from '@/components/overlays/Toast';
import { useApplication } from '@/state/application/application.context';

/** Renders the top dialog of the stack, and the toast. */
export function OverlayHost(): ReactNode {
  const { dialogs, toasts } = useApplication();
  const dialog = useValue(dialogs.getTopDialog);
  const toastMessage = useValue(toasts.message$);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  return (
    <>
      {dialog?.kind === 'confirm' && <ConfirmDialog key={dialog.id} {...dialog.props} />}
      {dialog?.kind === 'choice' && <ChoiceSheet key={dialog.id} {...dialog.props} />}
      {toastMessage !== null && <Toast message={toastMessage} />}
    </>
  );
}
