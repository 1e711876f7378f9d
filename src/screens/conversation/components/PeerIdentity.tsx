import { getCategoryName } from '@domain/category';
import { isReceivedEnquiry, type Membership } from '@domain/conversation';
import { computeDistanceKm, formatDistanceLabel } from '@domain/geo';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import { useLanguage } from '@/i18n/useLanguage';
import { ConversationAvatar } from '@/screens/shared/ConversationAvatar';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { useSession } from '@/state/session/session.context';

/** The avatar and name in the header. For a business, it opens the provider's profile. */
export function PeerIdentity({ membership }: { membership: Membership }): ReactNode {
  const { peer, business } = membership;
  const title = useConversationTitle(membership);
  const subtitle = useSubtitle(membership);

  const content = (
    <>
      <ConversationAvatar membership={membership} size={40} />
      <View style={styles.text}>
        <AppText
          role="heading"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText
            variant="caption"
            color="foregroundMuted"
            numberOfLines={1}
            // This keeps the distance, which ends the subtitle.
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
  if (business === null || peer.isDeleted) return <View style={styles.identity}>{content}</View>;
  return (
    <Touchable
      onPress={() => router.navigate(`/provider/${peer.userId}`, { dangerouslySingular: true })}
      style={styles.identity}
    >
      {content}
    </Touchable>
  );
}

function useSubtitle(membership: Membership): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { categories, location } = useSession();
  const { business } = membership;
  const category = useValue(() => categories.getCategory(business?.categoryId));
  const position = useValue(location.state$.position);

  if (isReceivedEnquiry(membership)) return t('chat.enquiry');
  if (business === null || membership.peer.isDeleted) return '';
  const categoryName = category && getCategoryName(category, language);
  const distance = position && formatDistanceLabel(computeDistanceKm(position, business), language);
  return [categoryName, distance].filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', flexDirection: 'row', gap: 10, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1, paddingRight: 8 },
});
