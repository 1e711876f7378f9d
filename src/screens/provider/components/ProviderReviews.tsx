import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { RADII } from '@/constants/layout';
import { ReviewRow } from '@/screens/reviews/components/ReviewRow';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

const PREVIEW_REVIEW_COUNT = 3;

/** The newest reviews of a provider that has some. */
export function ProviderReviews({ providerId }: { providerId: string }): ReactNode {
  const { t } = useTranslation();
  const { reviews } = useSession();
  const request = useRequest(reviews.loadReviews, providerId);
  const page = useValue(() => reviews.getReviews(providerId));

  function renderReviews(): ReactNode {
    if (page) {
      return page.reviews
        .slice(0, PREVIEW_REVIEW_COUNT)
        .map((review) => <ReviewRow key={review.id} providerId={providerId} review={review} />);
    }
    if (request.status === 'error') {
      return (
        <View style={styles.line}>
          <AppText color="foregroundMuted" style={styles.label}>
            {t('reviews.loadFailedTitle')}
          </AppText>
          <TextLink label={t('common.tryAgain')} onPress={request.retry} />
        </View>
      );
    }
    return (
      <Skeleton>
        <SkeletonBlock width="100%" height={96} radius={RADII.field} />
      </Skeleton>
    );
  }

  return (
    <View>
      <View style={styles.line}>
        <AppText role="heading" variant="heading" style={styles.label}>
          {t('reviews.title')}
        </AppText>
        <TextLink
          label={t('reviews.seeAll')}
          onPress={() => router.navigate(`/reviews/${providerId}`)}
        />
      </View>
      {renderReviews()}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
});
