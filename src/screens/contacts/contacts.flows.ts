import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { type Action, useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

/** Opens the system share sheet with an invitation. */
export function useInviteAction(): Action {
  const { t } = useTranslation();
  const { downloadUrl } = useApplication().device.links;
  return useAction(() => Share.share({ message: t('contacts.inviteMessage', { downloadUrl }) }));
}
