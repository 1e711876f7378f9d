import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Call } from '@/lib/calls/call';
import { useStartCall } from '@/screens/shared/useStartCall';
import { canRedial } from '@/state/calls/calls.store';
import { useSession } from '@/state/session/session.context';

import { useAcceptCall } from '../call.flows';
import { CallButton } from './CallButton';

export function CallControls({ call }: { call: Call }): ReactNode {
  if (call.phase === 'incoming') return <IncomingControls />;
  if (call.phase === 'ended') return <EndedControls call={call} />;
  return <LiveControls call={call} />;
}

function IncomingControls(): ReactNode {
  const { t } = useTranslation();
  const { calls } = useSession();
  const acceptCall = useAcceptCall();
  return (
    <>
      <CallButton
        icon="phone-hangup"
        label={t('calls.decline')}
        variant="end"
        onPress={calls.endCall}
      />
      <CallButton
        icon="phone"
        label={t('calls.accept')}
        variant="accept"
        onPress={acceptCall.run}
      />
    </>
  );
}

function LiveControls({ call: { isMuted, isSpeakerOn } }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { calls } = useSession();
  return (
    <>
      <CallButton
        icon="microphone-off"
        label={t('calls.mute')}
        isChecked={isMuted}
        onPress={() => calls.setMuted(!isMuted)}
      />
      <CallButton
        icon="volume-high"
        label={t('calls.speaker')}
        isChecked={isSpeakerOn}
        onPress={() => calls.setSpeakerOn(!isSpeakerOn)}
      />
      <CallButton
        icon="phone-hangup"
        label={t('calls.end')}
        variant="end"
        onPress={calls.endCall}
      />
    </>
  );
}

function EndedControls({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { calls } = useSession();
  const startCall = useStartCall();
  return (
    <>
      <CallButton icon="close" label={t('common.close')} onPress={calls.dismissEndedCall} />
      {canRedial(call) && (
        <CallButton
          icon="phone"
          label={t('calls.callAgain')}
          variant="accept"
          onPress={() => startCall.run(call.membership)}
        />
      )}
    </>
  );
}
