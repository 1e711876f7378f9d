import { useValue } from '@legendapp/state/react';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ImageLoaderContext } from '@/components/media/image-loader.context';
import { useApplication } from '@/state/application/application.context';
import { SessionContext } from '@/state/session/session.context';

export function SessionLayout(): ReactNode {
  const session = useValue(useApplication().auth.getSession);
  const hasProfile = useValue(() => session?.account.getAccount().displayName !== null);
  const isSuspended = useValue(() => session?.account.getAccount().status === 'suspended');

  // The session ends one render before the root guard removes this layout.
  if (session === null) return null;
  return (
    <SessionContext value={session}>
      <ImageLoaderContext value={session.downloads}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={!isSuspended && hasProfile}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSuspended && !hasProfile}>
            <Stack.Screen name="profile-setup" />
          </Stack.Protected>
          <Stack.Protected guard={isSuspended}>
            <Stack.Screen name="suspended" />
          </Stack.Protected>
          <Stack.Screen name="delete-account" />
        </Stack>
      </ImageLoaderContext>
    </SessionContext>
  );
}
