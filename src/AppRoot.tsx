import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Application } from '@/state/application/application';
import { ApplicationProvider } from '@/state/application/application.context';

// Fast Refresh re-evaluates the file that holds require.context, so it has no side effects.
const routes = require.context('./app');

export function AppRoot({ application }: { application: Application }): ReactNode {
  return (
    <ApplicationProvider application={application}>
      <ExpoRoot context={routes} />
    </ApplicationProvider>
  );
}
