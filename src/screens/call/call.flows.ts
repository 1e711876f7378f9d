import { conversationIdSchema } from '@domain/conversation';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import { type Action, useAction } from '@/screens/shared/useAction';
import { useMicrophonePermission } from '@/screens/shared/useMicrophonePermission';
import { useSession } from '@/state/session/session.context';

export function useAcceptCall(): Action {
  const { calls } = useSession();
  const requestMicrophonePermission = useMicrophonePermission('calls.microphoneMessage');
  return useAction(async () => {
    const callId = calls.getCall()?.id;
    const isGranted = await requestMicrophonePermission();
    // Another call can replace this one while the system prompt is open.
    if (isGranted && calls.getCall()?.id === callId) calls.acceptCall();
  });
}

/**
 * Leaves the Call screen when there is no call. A notification's link has a `conversationId`, and
 * leads to that thread: it holds the missed call's entry, and a call that still rings opens over it.
 */
export function useLeaveWithoutCall(hasCall: boolean): void {
  const isFocused = useIsFocused();
  const conversationId = conversationIdSchema.safeParse(useLocalSearchParams().conversationId).data;

  useEffect(() => {
    if (hasCall || !isFocused) return;
    if (conversationId === undefined) navigateBack();
    else router.replace(`/conversation/${conversationId}`, { dangerouslySingular: true });
  }, [hasCall, isFocused, conversationId]);
}
