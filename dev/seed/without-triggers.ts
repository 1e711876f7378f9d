import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';

import { LOOPBACK_HOST, PORTS } from '../endpoints';

/** The emulator runs functions one at a time, so bulk writes would delay every callable. */
export function runWithoutTriggers<Result>(writeData: () => Promise<Result>): Promise<Result> {
  return withFunctionTriggersDisabled({ host: LOOPBACK_HOST, port: PORTS.hub }, writeData);
}
