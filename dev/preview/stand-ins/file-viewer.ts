import type { FileViewer, ViewableFile } from '@/platform/file-viewer/file-viewer';

async function saveFile({ uri, fileName }: ViewableFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** The browser's download stands in for the system viewer and the share sheet. */
export const fileViewer: FileViewer = { openFile: saveFile, shareFile: saveFile };
