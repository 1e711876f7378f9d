import { getCategoryName } from '@domain/category';
import { toBusinessProfile } from '@domain/conversation';
import type { ProviderListing } from '@domain/directory';
import { filterActivePromotions } from '@domain/promotion';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createCorners, FILL_STYLE, RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useLanguage } from '@/i18n/useLanguage';
import { useOpenConversation } from '@/screens/shared/useOpenConversation';
import { useSession } from '@/state/session/session.context';

import { OfferingList } from './OfferingList';
import { PromotionCard } from './PromotionCard';
import { ProviderCover, ProviderToolbar } from './ProviderCover';
import { ProviderFacts } from './ProviderFacts';

export function ProviderProfile({ provider }: { provider: ProviderListing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { userId, categories } = useSession();
  const category = useValue(() => categories.getCategory(provider.categoryId));
  const parentCategory = useValue(() => categories.getCategory(category?.parentId));
  const openAction = useOpenConversation();

  function openChat(): void {
    openAction.run({
      peer: { userId: provider.id, displayName: provider.name, photoPath: null, isDeleted: false },
      business: toBusinessProfile(provider),
    });
  }

  return (
    <Screen edges={['bottom']}>
      <ScrollView>
        <ProviderCover category={category} />
        <View style={styles.body}>
          <View>
            <AppText role="heading" variant="title" style={styles.name}>
              {provider.name}
            </AppText>
            <AppText variant="secondary" color="foregroundMuted">
              {[parentCategory, category]
                .flatMap((entry) => (entry ? getCategoryName(entry, language) : []))
                .join(' › ')}
            </AppText>
          </View>
          <ProviderFacts provider={provider} />
          {filterActivePromotions(provider.promotions, provider.timeZone, new Date()).map(
            (promotion) => (
              <PromotionCard key={promotion.id} promotion={promotion} />
            ),
          )}
          <OfferingList kind="service" offerings={provider.offerings} />
          <OfferingList kind="product" offerings={provider.offerings} />
        </View>
      </ScrollView>
      <ProviderToolbar />
      {provider.id !== userId && (
        <ActionBar>
          <Button
            icon="message-text-outline"
            label={t('provider.chat')}
            onPress={openChat}
            style={FILL_STYLE}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  body: {
    ...createCorners(RADII.sheet, 44, 0, 0),
    backgroundColor: theme.colors.background,
    gap: 12,
    marginTop: -44,
    padding: SCREEN_MARGIN,
  },
  name: { fontSize: 26, lineHeight: 34 },
}));
