import '../../unistyles';

import { createPhoneServices } from '@/platform/phone-services';

import { DEV_APP_CONFIG } from '../app-config';
import { registerDevApp } from '../register-dev-app';

registerDevApp(createPhoneServices(DEV_APP_CONFIG));
