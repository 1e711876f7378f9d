import { isReceivedEnquiry } from '@domain/conversation';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { SHORT_WINDOW_HEIGHT } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Call, CallPhase } from '@/lib/calls/call';
import { ConversationAvatar } from '@/screens/shared/ConversationAvatar';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';

import { CALL_COLORS } from '../call-colors';
import { describeCallPhase, formatCallTimer, useCallStatus } from '../useCallStatus';
import { AvatarRings } from './AvatarRings';

const UNANSWERED_PHASES: CallPhase[] = ['calling', 'ringing', 'incoming'];

function getDetailText(t: TFunction, { ending, durationSeconds, membership }: Call): string | null {
  if (ending?.reason === 'failed') return t(`errors.${ending.errorCode}`);
  if (durationSeconds !== null) return formatCallTimer(durationSeconds);
  return isReceivedEnquiry(membership) ? t('calls.enquiry') : null;
}

export function CallIdentity({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { membership, phase } = call;
  const title = useConversationTitle(membership);
  const status = useCallStatus(call);
  const detailText = getDetailText(t, call);
  const avatarSize = useWindowDimensions().height <= SHORT_WINDOW_HEIGHT ? 96 : 128;
  useAnnouncement(`${title}, ${describeCallPhase(t, call)}`);

  return (
    <>
      <AvatarRings avatarSize={avatarSize} isPulsing={UNANSWERED_PHASES.includes(phase)}>
        <ConversationAvatar membership={membership} size={avatarSize} />
      </AvatarRings>
      <AppText
        role="heading"
        variant="title"
        color="onImage"
        isCentered
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText
        role={phase === 'active' ? 'timer' : undefined}
        variant="heading"
        weight="regular"
        isCentered
        style={styles.status(phase === 'reconnecting')}
      >
        {status}
      </AppText>
      <View style={styles.detail}>
        {detailText !== null && (
          <AppText variant="secondary" isCentered style={styles.status(false)}>
            {detailText}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch', marginBottom: 6, marginTop: 28 },
  status: (isWarning: boolean) => ({
    color: isWarning ? CALL_COLORS.warning : CALL_COLORS.status,
    fontVariant: ['tabular-nums'],
  }),
  // The reserved height keeps the avatar in place when the detail appears.
  detail: { marginTop: 6, minHeight: 40 },
});
