import type { BackendOptions } from '../../functions/src/shared/context';
import { FUNCTIONS_REGION } from '../endpoints';
import { fakePushSender } from '../fakes/push/push.gateway';
import { createFakeObjectStore } from '../fakes/object-store/object-store.gateway';
import { fakeSmsGateway } from '../fakes/sms/sms.gateway';

export const DEV_BACKEND_OPTIONS: BackendOptions = {
  region: FUNCTIONS_REGION,
  gateways: { push: fakePushSender, objectStore: createFakeObjectStore(), sms: fakeSmsGateway },
  secrets: { getCodeHashKey: () => 'development-code-hash-key', bindings: {} },
};
