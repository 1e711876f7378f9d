import { describeSuites } from '@tests/support/describe-suites';
import { registerHandlerHooks } from '@tests/support/handler-context';

jest.mock('firebase-functions/logger');

registerHandlerHooks();
describeSuites(__dirname);
