import type { Attachment } from '@domain/attachment';
import type { Message } from '@domain/message';
import { useValue } from '@legendapp/state/react';

import type { Transfer } from '@/components/media/TransferControl';
import { useThread } from '@/screens/conversation/thread.context';
import { useAction } from '@/screens/shared/useAction';
import { type AttachmentFile, useAttachmentFile } from '@/screens/shared/useAttachmentFile';

/** The file of a bubble. `transfer` is its upload while the message is "sending". */
export function useAttachmentTransfer(message: Message, attachment: Attachment): AttachmentFile {
  const { getUploadedBytes, discardMessage } = useThread();
  const file = useAttachmentFile(attachment);
  const transferredBytes = useValue(() => getUploadedBytes(message.id));
  const discardAction = useAction(() => discardMessage(message));

  if (message.sendState !== 'sending') return file;
  const transfer: Transfer = {
    direction: 'upload',
    transferredBytes,
    sizeBytes: attachment.sizeBytes,
    onCancel: discardAction.run,
  };
  return { ...file, transfer };
}
