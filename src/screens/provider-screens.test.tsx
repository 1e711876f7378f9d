import { describeScreenSuites } from '@tests/support/screen-suites';

describeScreenSuites('providers');
