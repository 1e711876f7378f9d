import type { Review } from '@domain/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { StarRow } from '@/components/ratings/StarRow';
import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/layout';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';

export const REVIEW_AVATAR_SIZE = 40;

interface ReviewItemProps {
  review: Review;
  /** A control at the end of the author's row. */
  action?: ReactNode;
}

export function ReviewItem({ review, action }: ReviewItemProps): ReactNode {
  const { t } = useTranslation();
  const dateText = useDateFormatter().formatRelativeDay(new Date(review.updatedAtMs));
  return (
    <View style={styles.review}>
      <View style={styles.header}>
        <PersonAvatar id={review.id} name={review.authorName} size={REVIEW_AVATAR_SIZE} />
        <View style={styles.author}>
          <AppText weight="semibold" numberOfLines={1}>
            {review.authorName || t('chat.deletedUser')}
          </AppText>
          <View style={styles.rating}>
            <StarRow stars={review.stars} />
            <AppText variant="caption" color="foregroundMuted">
              {review.isEdited ? t('reviews.editedOn', { date: dateText }) : dateText}
            </AppText>
          </View>
        </View>
        {action}
      </View>
      {review.comment !== '' && <AppText selectable>{review.comment}</AppText>}
      {review.reply !== '' && (
        <View accessible style={styles.reply}>
          <AppText variant="caption" weight="semibold" color="accent">
            {t('reviews.ownerReply')}
          </AppText>
          <AppText variant="secondary">{review.reply}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  review: { gap: 8 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  author: { flex: 1 },
  rating: { alignItems: 'center', columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  reply: { backgroundColor: theme.colors.surface, borderRadius: RADII.field, gap: 2, padding: 12 },
}));
