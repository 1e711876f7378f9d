import { test as setup } from './support/fixtures';
import { seedLongThreads } from './support/long-threads';

setup('seed the long threads', ({ backend }) => seedLongThreads(backend));
