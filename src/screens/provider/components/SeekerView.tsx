import { toBusinessProfile } from '@domain/conversation';
import type { ProviderListing } from '@domain/directory';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from '@/components/ui/ButtonPair';
import { Chip } from '@/components/ui/Chip';
import type { ConversationTarget } from '@/lib/chat/provisional-membership';
import { useDirectionsAction } from '@/screens/shared/useDirectionsAction';
import { useOpenConversation } from '@/screens/shared/useOpenConversation';
import { useStartCall } from '@/screens/shared/useStartCall';
import { useSession } from '@/state/session/session.context';

import { useBookmark, useProviderMenu, useShareAction } from '../provider.flows';
import { ProviderProfile } from './ProviderProfile';

export function SeekerView({ provider }: { provider: ProviderListing }): ReactNode {
  const { t } = useTranslation();
  const { location } = useSession();
  const { isSaved, toggleSaved } = useBookmark(provider);
  const callAction = useStartCall();
  const chatAction = useOpenConversation();
  const directionsAction = useDirectionsAction(provider);
  const shareAction = useShareAction(provider);
  const openMenu = useProviderMenu(provider);
  const target: ConversationTarget = {
    peer: { userId: provider.id, displayName: provider.name, photoPath: null, isDeleted: false },
    business: toBusinessProfile(provider),
  };

  // A profile that opens from a link or a chat has no position from the Directory.
  useEffect(() => {
    if (location.state$.status.peek() === 'idle') location.refreshPositionIfPermitted();
  }, [location]);

  return (
    <ProviderProfile
      provider={provider}
      toolbarActions={[
        {
          icon: isSaved ? 'bookmark' : 'bookmark-outline',
          label: t(isSaved ? 'provider.unsave' : 'provider.save'),
          onPress: toggleSaved,
        },
        { icon: 'dots-horizontal', label: t('provider.moreOptions'), onPress: openMenu },
      ]}
      chips={
        <>
          {/* Directions to an approximate location would lead to a stranger's address. */}
          {!provider.isLocationApproximate && (
            <Chip
              icon="directions"
              label={t('provider.directions')}
              onPress={directionsAction.run}
            />
          )}
          <Chip
            icon="share-variant-outline"
            label={t('provider.share')}
            onPress={shareAction.run}
          />
        </>
      }
      buttons={
        <ButtonPair
          secondary={{
            icon: 'phone-outline',
            label: t('calls.call'),
            onPress: () => callAction.run(target),
          }}
          primary={{
            icon: 'message-text-outline',
            label: t('provider.chat'),
            onPress: () => chatAction.run(target),
          }}
        />
      }
    />
  );
}
