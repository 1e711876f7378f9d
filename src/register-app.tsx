// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { createBackend } from '@/lib/backend/backend';
import type { AppServices } from '@/platform/services';
import { createApplication } from '@/state/application/application';

import { AppRoot } from './AppRoot';

/** Starts the app on the services that an entry has built. `overlay` renders above every screen. */
export function registerApp({ firebase, ...device }: AppServices, overlay?: ReactNode): void {
  void SplashScreen.preventAutoHideAsync();
  const application = createApplication(device, createBackend(firebase, device.crashReporter));
  registerRootComponent(() => (
    <>
      <AppRoot application={application} />
      {overlay}
    </>
  ));
}
