import { describeSuites } from '@tests/support/describe-suites';
import { registerClientHooks } from '@tests/support/emulator-client';

registerClientHooks();
describeSuites(__dirname);
