import { MAX_REVIEW_TEXT_LENGTH, type Review, reviewTextSchema } from '@domain/review';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { FILL_STYLE } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';
import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';
import { useSession } from '@/state/session/session.context';

import { ReviewItem } from './components/ReviewItem';

export function ReviewReplyScreen(): ReactNode {
  const { reviewId } = useLocalSearchParams<{ reviewId: string }>();
  const { userId, reviews } = useSession();
  const [review] = useState(() =>
    reviews.getReviews(userId)?.reviews.find(({ id }) => id === reviewId),
  );
  // A link can open this screen before any review is loaded.
  return review ? <ReplyForm review={review} /> : <Redirect href={`/reviews/${userId}`} />;
}

function ReplyForm({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { reviews } = useSession();
  const [reply, setReply] = useState(review.reply);
  const parsedReply = reviewTextSchema.safeParse(reply);
  const hasChanges = parsedReply.data !== review.reply;
  const isRemoval = hasChanges && parsedReply.data === '';
  const closeScreen = useDiscardPrompt(hasChanges);

  const saveAction = useAction(async () => {
    if (!parsedReply.success) return;
    await reviews.saveReply(review.id, parsedReply.data);
    closeScreen();
  });

  return (
    <Screen>
      <StackHeader title={t('reviews.reply')} />
      <FormScrollView>
        <ReviewItem review={{ ...review, reply: '' }} />
        <TextField
          label={t('reviews.replyLabel')}
          hint={t('reviews.replyHint')}
          autoFocus
          multiline
          value={reply}
          lengthLimit={MAX_REVIEW_TEXT_LENGTH}
          error={parsedReply.error && t('common.tooLong', { limit: MAX_REVIEW_TEXT_LENGTH })}
          onChangeText={setReply}
        />
      </FormScrollView>
      <ActionBar>
        <Button
          label={t(isRemoval ? 'reviews.removeReply' : 'reviews.postReply')}
          variant={isRemoval ? 'destructive' : 'primary'}
          isBusy={saveAction.isRunning}
          isDisabled={!hasChanges || !parsedReply.success}
          onPress={saveAction.run}
          style={FILL_STYLE}
        />
      </ActionBar>
    </Screen>
  );
}
