import type { Review } from '@domain/review';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, useMenu } from '@/screens/shared/useMenu';
import { useReportAction } from '@/screens/shared/useReportAction';
import { useSession } from '@/state/session/session.context';

import { ReviewItem } from './ReviewItem';

interface ReviewRowProps {
  providerId: string;
  review: Review;
}

/** A review with the user's actions: its author edits, the provider replies and others report. */
export function ReviewRow({ providerId, review }: ReviewRowProps): ReactNode {
  const { t } = useTranslation();
  const isProvider = useSession().userId === providerId;
  const reportAction = useReportAction();
  const editItem: MenuItem = {
    value: 'edit',
    icon: 'pencil-outline',
    label: t('reviews.editReview'),
    onSelect: () => router.navigate(`/reviews/${providerId}/write`),
  };
  const reportItem: MenuItem = {
    value: 'report',
    icon: 'flag-outline',
    label: t('safety.report'),
    isDestructive: true,
    onSelect: () => reportAction.run({ kind: 'review', reviewId: review.id }, review.authorName),
  };
  const openMenu = useMenu(review.authorName, [review.isOwn ? editItem : reportItem]);

  return (
    <View style={styles.row}>
      <ReviewItem
        review={review}
        action={
          <IconButton
            icon="dots-vertical"
            label={t('reviews.options', { name: review.authorName })}
            onPress={openMenu}
            style={styles.menuButton}
          />
        }
      />
      {isProvider && (
        <View style={styles.actions}>
          <Chip
            icon="reply-outline"
            label={t(review.reply === '' ? 'reviews.reply' : 'reviews.editReply')}
            onPress={() => router.navigate(`/review-reply/${review.id}`)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    borderBottomColor: theme.colors.border,
    borderBottomWidth: 1,
    gap: 4,
    paddingVertical: 12,
  },
  menuButton: { marginRight: -12 },
  actions: { flexDirection: 'row' },
}));
