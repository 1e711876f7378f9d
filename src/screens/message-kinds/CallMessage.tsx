import type { CallContent } from '@domain/call-content';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useCanWriteMessages } from '@/screens/conversation/message-menu.flows';
import { useThread } from '@/screens/conversation/thread.context';
import { useStartCall } from '@/screens/shared/useStartCall';

import type { MessageBodyProps, MessageKind, MessageSummary } from './message-kind';

const ICON_CIRCLE_SIZE = 36;

function summarizeCall(
  { outcome }: CallContent,
  { t, isOwn }: { t: TFunction; isOwn: boolean },
): MessageSummary & { icon: IconName } {
  const directionIcon = isOwn ? 'phone-outgoing' : 'phone-incoming';
  if (outcome === 'ended') return { text: t('calls.voiceCall'), icon: directionIcon };
  if (outcome === 'declined') return { text: t('calls.declined'), icon: 'phone-hangup' };
  return isOwn
    ? { text: t('calls.missedOutgoingCall'), icon: directionIcon }
    : { text: t('calls.missedCall'), icon: 'phone-missed', iconColor: 'error' };
}

/** "42 sec", "2 min" or "1 hr 5 min". A clock format would read as a second time of day. */
function formatTalkTime(t: TFunction, seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return t('calls.seconds', { seconds });
  if (minutes < 60) return t('calls.minutes', { minutes });
  return t('calls.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

function getDetailText(
  t: TFunction,
  content: CallContent,
  { isOwn, canCall }: { isOwn: boolean; canCall: boolean },
): string | null {
  if (content.outcome === 'missed') {
    if (isOwn) return t('calls.no-answer');
    return canCall ? t('calls.tapToCallBack') : null;
  }
  return content.durationSeconds === null ? null : formatTalkTime(t, content.durationSeconds);
}

function CallBody({ content, isOwn, footer }: MessageBodyProps<CallContent>): ReactNode {
  const { t } = useTranslation();
  const thread = useThread();
  const canCall = useCanWriteMessages();
  const startCall = useStartCall();
  const { text, icon, iconColor = 'accent' } = summarizeCall(content, { t, isOwn });
  const detailText = getDetailText(t, content, { isOwn, canCall });

  function callPeer(): void {
    const conversation = thread.getConversation();
    if (conversation) startCall.run(conversation.membership);
  }

  return (
    <Touchable
      accessibilityHint={t('calls.callAgain')}
      disabled={!canCall}
      onPress={callPeer}
      style={styles.entry}
    >
      <View style={styles.iconCircle(iconColor === 'error')}>
        <Icon name={icon} size={20} color={iconColor} />
      </View>
      <View style={styles.text}>
        <AppText weight="semibold">{text}</AppText>
        <View style={styles.detail}>
          {detailText !== null && (
            <AppText variant="caption" color="foregroundMuted">
              {detailText}
            </AppText>
          )}
          <View style={styles.footer}>{footer}</View>
        </View>
      </View>
    </Touchable>
  );
}

export const callMessageKind: MessageKind<CallContent> = {
  Body: CallBody,
  summarizeContent: summarizeCall,
  isStatusHidden: true,
};

const styles = StyleSheet.create((theme) => ({
  entry: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  iconCircle: (isMissed: boolean) => ({
    alignItems: 'center',
    backgroundColor: isMissed ? theme.colors.errorContainer : theme.colors.background,
    borderRadius: ICON_CIRCLE_SIZE / 2,
    height: ICON_CIRCLE_SIZE,
    justifyContent: 'center',
    width: ICON_CIRCLE_SIZE,
  }),
  text: { flexShrink: 1 },
  detail: { columnGap: 10, flexDirection: 'row', flexWrap: 'wrap' },
  footer: { marginLeft: 'auto' },
}));
