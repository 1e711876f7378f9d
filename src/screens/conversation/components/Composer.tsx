import { EDITABLE_KINDS } from '@domain/message-change';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { useThread } from '../thread.context';
import { RecordingBar } from '../voice/RecordingBar';
import { useVoiceRecordingFlows } from '../voice/voice-recording.flows';
import { MessageEditor } from './MessageEditor';
import { TextComposer } from './TextComposer';

export function Composer(): ReactNode {
  const { composer$, getMessage } = useThread();
  const { recording, startRecording, cancelRecording, sendRecording } = useVoiceRecordingFlows();
  const editedMessage = useValue(() => {
    const messageId = composer$.editedMessageId.get();
    return messageId === undefined ? undefined : getMessage(messageId);
  });

  if (recording) {
    return <RecordingBar recording={recording} onCancel={cancelRecording} onSend={sendRecording} />;
  }
  // The message can become a tombstone during the edit.
  if (editedMessage && EDITABLE_KINDS.includes(editedMessage.content.kind)) {
    return <MessageEditor key={editedMessage.id} message={editedMessage} />;
  }
  return <TextComposer onRecord={startRecording} />;
}
