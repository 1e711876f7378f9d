import './unistyles';

import { createPhoneServices } from '@/platform/phone-services';
import { readProductionConfig } from '@/platform/production-config';
import { registerApp } from '@/register-app';

registerApp(createPhoneServices(readProductionConfig()));
