import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { bannerEvents, bannerPayload$ } from './push-delivery';

const BANNER_DURATION_MS = 8_000;

/** Shows the latest notification of the push fake, as the system would. */
export function PushBanner(): ReactNode {
  const payload = useValue(bannerPayload$);

  useEffect(() => {
    const timer = setTimeout(() => bannerPayload$.set(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [payload]);

  if (payload === null) return null;
  return (
    <Pressable
      role="button"
      aria-label="Push notification"
      style={styles.banner}
      onPress={() => {
        bannerPayload$.set(null);
        bannerEvents.emit('tap', payload.data);
      }}
    >
      <Text numberOfLines={1} style={styles.title}>
        {payload.title}
      </Text>
      <Text numberOfLines={2} style={styles.body}>
        {payload.body}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: '#26323B',
    borderRadius: 16,
    gap: 2,
    left: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    position: 'absolute',
    right: 12,
    top: 56,
  },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  body: { color: '#E3E7E9', fontSize: 15 },
});
