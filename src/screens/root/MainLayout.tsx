import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CallHost } from '@/screens/call/CallHost';

import { useContactsExplainer } from './useContactsExplainer';
import { useNotificationTaps } from './useNotificationTaps';

/** The stack of a user with a complete profile. A route needs an entry only to set options. */
export function MainLayout(): ReactNode {
  useContactsExplainer();
  useNotificationTaps();
  return (
    <CallHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="filters"
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        {/* These open above the filter sheet, and iOS cannot push a card above a modal. */}
        <Stack.Screen name="choose-place" options={{ presentation: 'modal' }} />
        <Stack.Screen name="choose-on-map" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="call" options={{ animation: 'fade', gestureEnabled: false }} />
        <Stack.Screen
          name="media/[messageId]"
          options={{ animation: 'fade', gestureEnabled: false }}
        />
      </Stack>
    </CallHost>
  );
}
