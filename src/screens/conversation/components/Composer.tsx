import { EDITABLE_KINDS } from '@domain/message-change';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { useSession } from '@/state/session/session.context';

import { useThread } from '../thread.context';
import { RecordingBar } from '../voice/RecordingBar';
import { useVoiceRecordingFlows } from '../voice/voice-recording.flows';
import { VoiceDraftBar } from '../voice/VoiceDraftBar';
import { MessageEditor } from './MessageEditor';
import { TextComposer } from './TextComposer';

export function Composer(): ReactNode {
  const { voiceDrafts } = useSession();
  const { conversationId, composer$, getMessage } = useThread();
  const { recording, startRecording, finishRecording } = useVoiceRecordingFlows();
  const voiceDraft = useValue(() => voiceDrafts.getDraft(conversationId));
  const editedMessage = useValue(() => {
    const messageId = composer$.editedMessageId.get();
    return messageId === undefined ? undefined : getMessage(messageId);
  });

  if (recording) return <RecordingBar recording={recording} onFinish={finishRecording} />;
  // The message can become a tombstone during the edit.
  if (editedMessage && EDITABLE_KINDS.includes(editedMessage.content.kind)) {
    return <MessageEditor key={editedMessage.id} message={editedMessage} />;
  }
  if (voiceDraft) return <VoiceDraftBar draft={voiceDraft} />;
  return <TextComposer onRecord={startRecording} />;
}
