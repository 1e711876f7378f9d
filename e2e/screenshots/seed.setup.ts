import { seedEmulators } from '../../dev/seed/seed';
import { test as setup } from '../support/fixtures';

setup('seed the sample data', ({ backend }) => seedEmulators(backend));
