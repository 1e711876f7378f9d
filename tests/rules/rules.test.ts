import { describeSuites } from '@tests/support/describe-suites';
import { registerRulesHooks } from '@tests/support/rules';

registerRulesHooks();
describeSuites(__dirname);
