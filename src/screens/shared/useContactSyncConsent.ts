import { useTranslation } from 'react-i18next';

import type { AddressBookPermission } from '@/platform/address-book/address-book';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

/**
 * Returns a function that explains what contact sync uploads, and then shows the system prompt.
 * That function resolves to null if the user declines before the prompt.
 */
export function useContactSyncConsent(): () => Promise<AddressBookPermission | null> {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const { sync } = useSession().contacts;
  return async () => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t('contacts.explainerTitle'),
      message: t('contacts.explainerMessage'),
      confirmLabel: t('contacts.findContacts'),
      cancelLabel: t('contacts.notNow'),
    });
    return isConfirmed ? sync.enableSync() : null;
  };
}
