import type { AppServices } from '@/platform/services';
import { registerApp } from '@/register-app';

import { connectToEmulators } from './app-config';
import { PushBanner } from './fakes/push/PushBanner';
import { SmsBanner } from './fakes/sms/SmsBanner';

/** Starts the app against the emulators, under the banners of the SMS and push fakes. */
export function registerDevApp(services: AppServices): void {
  connectToEmulators(services.firebase);
  registerApp(
    services,
    <>
      <SmsBanner auth={services.firebase.auth} />
      <PushBanner />
    </>,
  );
}
