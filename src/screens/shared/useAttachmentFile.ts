import type { Attachment } from '@domain/attachment';
import type { MediaReference } from '@domain/media';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import type { Transfer } from '@/components/media/TransferControl';
import type { DownloadState } from '@/state/media/downloads.store';
import { useSession } from '@/state/session/session.context';

export interface AttachmentFile {
  state: DownloadState;
  /** Null unless a transfer is in progress. */
  transfer: Transfer | null;
  /** Resolves to the local URI, after a download if necessary, or to null if that is cancelled. */
  loadFile: () => Promise<string | null>;
}

/** Follows the device's copy of `attachment`. It starts no download by itself. */
export function useAttachmentFile({ objectPath, fileName, sizeBytes }: Attachment): AttachmentFile {
  const { downloads } = useSession();
  const reference: MediaReference = { objectPath, variant: 'original' };
  const state = useValue(() => downloads.getState(reference));

  useEffect(() => {
    downloads.checkLocalFile({ objectPath, variant: 'original' });
  }, [downloads, objectPath]);

  function getTransfer(): Transfer | null {
    if (state.status !== 'downloading') return null;
    const onCancel = (): void => downloads.cancelDownload(reference);
    return { direction: 'download', transferredBytes: state.transferredBytes, sizeBytes, onCancel };
  }

  return {
    state,
    transfer: getTransfer(),
    loadFile: () => downloads.loadFile(reference, fileName),
  };
}
