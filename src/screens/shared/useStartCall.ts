import { useTranslation } from 'react-i18next';

import type { CallTarget } from '@/lib/calls/call';
import { openCallScreen } from '@/screens/call/open-call-screen';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { type Action, useAction } from './useAction';
import { useMicrophonePermission } from './useMicrophonePermission';

/** Calls a ConversationTarget, or the peer of a Membership. CallHost then opens the Call screen. */
export function useStartCall(): Action<[target: CallTarget]> {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const { calls } = useSession();
  const requestMicrophonePermission = useMicrophonePermission('calls.microphoneMessage');

  return useAction(async (target: CallTarget) => {
    if (!calls.hasLiveCall()) {
      if (await requestMicrophonePermission()) calls.startCall(target);
    } else if (calls.getCall()?.membership.peer.userId === target.peer.userId) {
      openCallScreen();
    } else {
      toasts.showToast(t('calls.alreadyInCall'));
    }
  });
}
