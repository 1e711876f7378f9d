import Constants from 'expo-constants';

import type { PhoneConfig } from './phone-services';

/** Returns the values that app.config.ts read from the environment at build time. */
export function readProductionConfig(): PhoneConfig {
  const config = Constants.expoConfig?.extra?.phoneConfig as PhoneConfig | undefined;
  if (config === undefined) throw new Error('The app config has no extra.phoneConfig');
  return config;
}
