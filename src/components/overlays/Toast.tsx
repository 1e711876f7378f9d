import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { createBrandCorners, FLOATING_SHADOW, SCREEN_MARGIN } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../ui/AppText';
import { FadeInView } from './FadeInView';

/** Keeps the toast above a tab bar, an action bar or the composer. */
const BOTTOM_OFFSET = 96;

export function Toast({ message }: { message: string }): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View style={styles.layer}>
      <FadeInView>
        <View style={styles.container(insets.bottom)}>
          <KeyboardStickyView>
            <View accessible role="alert" style={styles.toast}>
              <AppText variant="secondary" weight="medium" color="background">
                {message}
              </AppText>
            </View>
          </KeyboardStickyView>
        </View>
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  container: (bottomInset: number) => ({
    alignItems: 'center',
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: bottomInset + BOTTOM_OFFSET,
    paddingHorizontal: SCREEN_MARGIN,
  }),
  toast: {
    ...createBrandCorners(44),
    backgroundColor: theme.colors.foreground,
    boxShadow: FLOATING_SHADOW,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
}));
