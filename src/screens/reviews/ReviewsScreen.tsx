import type { ReviewPage } from '@domain/review';
import { useValue } from '@legendapp/state/react';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AppList } from '@/components/ui/AppList';
import { Button } from '@/components/ui/Button';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

import { RatingSummary } from './components/RatingSummary';
import { REVIEW_AVATAR_SIZE } from './components/ReviewItem';
import { ReviewRow } from './components/ReviewRow';

export function ReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const { reviews } = useSession();
  const request = useRequest(reviews.loadReviews, providerId);
  const page = useValue(() => reviews.getReviews(providerId));

  function renderContent(): ReactNode {
    if (page?.reviews.length) return <ReviewList providerId={providerId} page={page} />;
    if (request.status === 'loading') {
      return (
        <ListSkeleton
          rowCount={6}
          avatarSize={REVIEW_AVATAR_SIZE}
          avatarRadius={RADII.pill}
          cardHeight={132}
        />
      );
    }
    if (request.status === 'error') {
      return (
        <ErrorView
          title={t('reviews.loadFailedTitle')}
          errorCode={request.errorCode}
          onRetry={request.retry}
        />
      );
    }
    return (
      <EmptyView
        icon="star-outline"
        title={t('reviews.none')}
        message={t('reviews.source')}
        primaryAction={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    );
  }

  return (
    <Screen hasEdgeToEdgeList>
      <StackHeader title={t('reviews.title')} />
      {renderContent()}
    </Screen>
  );
}

function ReviewList({ providerId, page }: { providerId: string; page: ReviewPage }): ReactNode {
  const { t } = useTranslation();
  const { reviews } = useSession();
  const refreshAction = useAction(() => reviews.loadReviews(providerId));
  const nextPageAction = useAction(() => reviews.loadNextPage(providerId));
  return (
    <AppList
      data={page.reviews}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.margins}>
          <ReviewRow providerId={providerId} review={item} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.margins}>
          <RatingSummary rating={page.rating} />
        </View>
      }
      ListFooterComponent={
        page.nextCursor && (
          <Button
            label={t('reviews.showMore')}
            variant="text"
            isBusy={nextPageAction.isRunning}
            onPress={nextPageAction.run}
          />
        )
      }
      estimatedItemSize={120}
      recycleItems={false}
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
      onEndReached={() => nextPageAction.run()}
    />
  );
}

const styles = StyleSheet.create({ margins: { paddingHorizontal: SCREEN_MARGIN } });
