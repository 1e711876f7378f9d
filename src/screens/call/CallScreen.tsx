import { useValue } from '@legendapp/state/react';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { navigateBack } from '@/components/layout/navigate-back';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FILL_STYLE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

import { useLeaveWithoutCall } from './call.flows';
import { CALL_COLORS } from './call-colors';
import { CallControls } from './components/CallControls';
import { CallIdentity } from './components/CallIdentity';

export function CallScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const currentCall = useValue(useSession().calls.getCall);
  // A deferred render can be interrupted, so it does not delay the signaling that follows Accept.
  const call = useDeferredValue(currentCall);
  useLeaveWithoutCall(currentCall !== null);

  return (
    <LinearGradient colors={CALL_COLORS.gradient} style={FILL_STYLE}>
      {isFocused && <StatusBar style="light" />}
      {call && (
        <View style={styles.screen(insets.top, insets.bottom)}>
          <View style={styles.header}>
            {call.phase !== 'ended' && (
              <Touchable
                aria-label={t('calls.minimize')}
                onPress={navigateBack}
                style={styles.minimizeButton}
              >
                <Icon name="chevron-down" size={28} color="onImage" />
              </Touchable>
            )}
          </View>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <CallIdentity call={call} />
          </ScrollView>
          <View style={styles.controls}>
            <CallControls call={call} />
          </View>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: (paddingTop: number, paddingBottom: number) => ({ flex: 1, paddingBottom, paddingTop }),
  header: { height: 56, justifyContent: 'center', paddingHorizontal: 10 },
  minimizeButton: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  controls: { flexDirection: 'row', paddingBottom: 32, paddingHorizontal: 12, paddingTop: 12 },
});
