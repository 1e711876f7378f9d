import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';

import type { AppServices } from '@/platform/services';
import { registerApp } from '@/register-app';

import { connectToEmulators } from './app-config';
import { SmsBanner } from './fakes/sms/SmsBanner';

/** Starts the app against the emulators, under a banner that shows the fake's incoming SMS. */
export function registerDevApp(services: AppServices): void {
  function DevRoot({ children }: { children: ReactNode }): ReactNode {
    return (
      <>
        {children}
        <SmsBanner auth={services.firebase.auth} />
      </>
    );
  }

  connectToEmulators(services.firebase);
  AppRegistry.setWrapperComponentProvider(() => DevRoot);
  registerApp(services);
}
