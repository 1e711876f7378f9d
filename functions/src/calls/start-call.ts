import type { CallableOutput, ParsedCallableInput } from '@domain/callables';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { createCall } from './create-call';
import { scheduleRingTimeout } from './ring-timeout';

export async function startCall(
  context: BackendContext,
  input: ParsedCallableInput<'startCall'>,
  caller: AuthenticatedUser,
): Promise<CallableOutput<'startCall'>> {
  // In this order, a failure of either step leaves no call that rings without a timeout.
  await scheduleRingTimeout(context, input.callId);
  const call = await createCall(context, input, caller);
  return { callId: call.id };
}
