import type { CallableOutput, ParsedCallableInput } from '@domain/callables';

import type { Caller } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { createCall } from './create-call';
import { scheduleRingTimeout } from './ring-timeout';

export async function startCall(
  context: BackendContext,
  input: ParsedCallableInput<'startCall'>,
  caller: Caller,
): Promise<CallableOutput<'startCall'>> {
  const call = await createCall(context, input, caller);
  await scheduleRingTimeout(context, call);
  return { callId: call.id };
}
