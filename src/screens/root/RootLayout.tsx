import { useValue } from '@legendapp/state/react';
import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

import { FILL_STYLE } from '@/constants/layout';
import { useApplication } from '@/state/application/application.context';

import { OverlayHost } from './components/OverlayHost';
import { RestoreFailedView } from './components/RestoreFailedView';
import { createNavigationTheme } from './navigation-theme';

export function RootLayout(): ReactNode {
  const { theme } = useUnistyles();
  const authStatus = useValue(useApplication().auth.status$);
  const isReady = authStatus !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={FILL_STYLE}>
      <KeyboardProvider>
        <ThemeProvider value={createNavigationTheme(theme)}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          {authStatus === 'restore-failed' ? (
            <RestoreFailedView />
          ) : (
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
              <Stack.Protected guard={authStatus === 'signed-in'}>
                <Stack.Screen name="(session)" />
              </Stack.Protected>
              <Stack.Protected guard={authStatus === 'signed-out'}>
                <Stack.Screen name="(auth)" />
              </Stack.Protected>
            </Stack>
          )}
          <OverlayHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
