import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useApplication } from '@/state/application/application.context';

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useApplication();
  useEffect(
    () =>
      notifications.subscribeToTaps((route) =>
        router.navigate(route as Href, { dangerouslySingular: true }),
      ),
    [notifications],
  );
}
