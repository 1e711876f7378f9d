import { getConversationId, type Membership } from '@domain/conversation';
import { MAX_REVIEW_TEXT_LENGTH, type ReviewContent } from '@domain/review';
import { useValue } from '@legendapp/state/react';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { StarInput } from '@/components/ratings/StarInput';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { ConversationAvatar } from '@/screens/shared/ConversationAvatar';
import { RequestFallback } from '@/screens/shared/RequestFallback';
import { SubmitBar } from '@/screens/shared/SubmitBar';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

import { useWriteReviewFlows } from './write-review.flows';

export function WriteReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const request = useRequest(useSession().reviews.fetchOwnReview, providerId);
  return (
    <Screen>
      {request.status === 'ready' ? (
        <ReviewForm providerId={providerId} savedContent={request.value} />
      ) : (
        <RequestFallback request={request} errorTitle={t('reviews.openFailedTitle')} />
      )}
    </Screen>
  );
}

interface ReviewFormProps {
  providerId: string;
  savedContent: ReviewContent | null;
}

function ReviewForm({ providerId, savedContent }: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const { userId, visits } = useSession();
  const conversationId = getConversationId(userId, providerId, providerId);
  const membership = useValue(() => visits.getMembership(conversationId));
  const flows = useWriteReviewFlows(providerId, savedContent);
  return (
    <>
      <StackHeader
        title={t('reviews.yourReview')}
        actions={
          savedContent && (
            <IconButton
              icon="trash-can-outline"
              label={t('reviews.deleteReview')}
              isDisabled={flows.deleteAction.isRunning}
              onPress={flows.deleteAction.run}
            />
          )
        }
      />
      <FormScrollView>
        {membership && <ProviderIdentity membership={membership} />}
        <StarInput stars={flows.stars} onChange={flows.setStars} />
        <TextField
          label={t('reviews.commentLabel')}
          placeholder={t('reviews.commentPlaceholder')}
          hint={t('reviews.publicHint')}
          multiline
          value={flows.comment}
          lengthLimit={MAX_REVIEW_TEXT_LENGTH}
          error={flows.commentError}
          onChangeText={flows.setComment}
        />
      </FormScrollView>
      <SubmitBar
        label={t('reviews.postReview')}
        action={flows.saveAction}
        isDisabled={!flows.isValid}
      />
    </>
  );
}

function ProviderIdentity({ membership }: { membership: Membership }): ReactNode {
  const title = useConversationTitle(membership);
  return (
    <View style={styles.provider}>
      <ConversationAvatar membership={membership} size={72} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ provider: { alignItems: 'center', gap: 12, paddingTop: 8 } });
