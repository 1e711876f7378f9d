import '../../unistyles';

import { createPhoneServices } from '@/platform/phone-services';

import { DEV_APP_CONFIG } from '../app-config';
import { createFakePushDelivery } from '../fakes/push/push-delivery';
import { registerDevApp } from '../register-dev-app';

const services = createPhoneServices(DEV_APP_CONFIG);

registerDevApp({
  ...services,
  notifications: { ...services.notifications, ...createFakePushDelivery(services.storage) },
});
