import type { AppServices } from '@/platform/services';
import { registerApp } from '@/register-app';

import { connectToEmulators } from './app-config';
import { SmsBanner } from './fakes/sms/SmsBanner';

/** Starts the app against the emulators, under a banner that shows the fake's incoming SMS. */
export function registerDevApp(services: AppServices): void {
  connectToEmulators(services.firebase);
  registerApp(services, <SmsBanner auth={services.firebase.auth} />);
}
