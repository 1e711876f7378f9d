import { getFileExtension } from '@domain/file-name';

import type { IconName } from '../ui/Icon';

const FILE_ICONS: [IconName, string[]][] = [
  ['file-pdf-box', ['PDF']],
  ['file-word-outline', ['DOC', 'DOCX', 'ODT']],
  ['file-table-outline', ['CSV', 'ODS', 'XLS', 'XLSX']],
  ['file-powerpoint-outline', ['ODP', 'PPT', 'PPTX']],
  ['folder-zip-outline', ['7Z', 'RAR', 'ZIP']],
  ['file-image-outline', ['HEIC', 'JPEG', 'JPG', 'PNG']],
  ['file-music-outline', ['M4A', 'MP3', 'WAV']],
  ['file-video-outline', ['MOV', 'MP4', 'WEBM']],
];

/** "PDF", or "" for a name without an extension. */
export function getFileTypeLabel(fileName: string): string {
  return getFileExtension(fileName).slice(1).toUpperCase();
}

export function getFileIcon(fileName: string): IconName {
  const typeLabel = getFileTypeLabel(fileName);
  const entry = FILE_ICONS.find(([, typeLabels]) => typeLabels.includes(typeLabel));
  return entry?.[0] ?? 'file-document-outline';
}
