import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import type { Call } from '@/lib/calls/call';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { useSession } from '@/state/session/session.context';

import { useAcceptCall } from '../call.flows';
import { CALL_COLORS } from '../call-colors';
import { openCallScreen } from '../open-call-screen';
import { useCallStatus } from '../useCallStatus';

export const CALL_BAR_HEIGHT = 56;

const BUTTON_ICONS = {
  accept: { name: 'phone', color: 'onBrand' },
  end: { name: 'phone-hangup', color: 'onImage' },
} as const;

const TEXT_PROPS = {
  color: 'accent',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_COMPACT_TEXT_SCALE,
} as const;

/** The minimized call. It extends under the status bar, whose height is `topInset`. */
export function CallBar({ call, topInset }: { call: Call; topInset: number }): ReactNode {
  const { t } = useTranslation();
  const { calls } = useSession();
  const title = useConversationTitle(call.membership);
  const status = useCallStatus(call);
  const acceptAction = useAcceptCall();
  return (
    <View style={styles.bar(topInset)}>
      <Touchable
        aria-label={t('calls.returnToCall', { name: title })}
        onPress={openCallScreen}
        style={styles.summary}
      >
        <Icon name={call.isMuted ? 'microphone-off' : 'phone-in-talk'} size={20} color="accent" />
        <View style={styles.text}>
          <AppText {...TEXT_PROPS} variant="secondary" weight="semibold">
            {title}
          </AppText>
          <AppText {...TEXT_PROPS} variant="caption" style={styles.status}>
            {status}
          </AppText>
        </View>
      </Touchable>
      {call.phase !== 'ended' && (
        <BarButton
          variant="end"
          label={call.phase === 'incoming' ? t('calls.decline') : t('calls.end')}
          onPress={calls.endCall}
        />
      )}
      {call.phase === 'incoming' && (
        <BarButton variant="accept" label={t('calls.accept')} onPress={acceptAction.run} />
      )}
    </View>
  );
}

interface BarButtonProps {
  variant: keyof typeof BUTTON_ICONS;
  label: string;
  onPress: () => void;
}

function BarButton({ variant, label, onPress }: BarButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <View style={styles.pill(CALL_COLORS[variant])}>
        <Icon {...BUTTON_ICONS[variant]} size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (topInset: number) => ({
    backgroundColor: theme.colors.accentContainer,
    flexDirection: 'row',
    gap: 12,
    height: topInset + CALL_BAR_HEIGHT,
    left: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: topInset,
    position: 'absolute',
    right: 0,
    top: 0,
  }),
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
  status: { fontVariant: ['tabular-nums'] },
  button: { justifyContent: 'center' },
  pill: (backgroundColor: string) => ({
    alignItems: 'center',
    backgroundColor,
    borderRadius: RADII.pill,
    height: 32,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE + 4,
  }),
}));
