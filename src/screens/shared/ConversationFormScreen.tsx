import type { Membership } from '@domain/conversation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useSession } from '@/state/session/session.context';

import { RequestFallback } from './RequestFallback';
import { useRequest } from './useRequest';

interface ConversationFormScreenProps {
  renderForm: (membership: Membership) => ReactNode;
}

/** Loads the membership of the route's `conversationId` for a form that sends to it. */
export function ConversationFormScreen({ renderForm }: ConversationFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const request = useRequest(useSession().visits.fetchMembership, conversationId);
  return (
    <Screen>
      {request.status === 'ready' ? (
        renderForm(request.value)
      ) : (
        <RequestFallback request={request} errorTitle={t('chat.notFoundTitle')} />
      )}
    </Screen>
  );
}
