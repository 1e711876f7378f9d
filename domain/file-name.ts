import { collapseWhitespace, truncateText } from './text';

/** In code points. At four bytes each, it fits the 255-byte limit of file systems. */
const MAX_STORED_NAME_LENGTH = 60;
/** In UTF-16 code units. */
export const MAX_FILE_NAME_LENGTH = 240;
const DEFAULT_BASE_NAME = 'file';

/** Returns the extension with its dot, or "" if there is none. */
export function getFileExtension(fileName: string): string {
  return /\.[A-Za-z0-9]{1,8}$/.exec(fileName)?.[0] ?? '';
}

function truncateFileName(fileName: string, maxCodePoints: number): string {
  const extension = getFileExtension(fileName);
  const baseName = fileName.slice(0, fileName.length - extension.length) || DEFAULT_BASE_NAME;
  return truncateText(baseName, maxCodePoints - extension.length) + extension;
}

/** Removes control characters, which include the direction overrides that disguise an extension. */
export function toDisplayFileName(fileName: string): string {
  const visibleName = collapseWhitespace(fileName).replace(/[\p{Cc}\p{Cf}]/gu, '');
  return truncateFileName(visibleName, MAX_FILE_NAME_LENGTH / 2);
}

/** Returns one path segment, without separators, URL syntax or a leading dot. */
export function toStoredFileName(fileName: string): string {
  const segment = fileName
    .trim()
    .replace(/[^\p{L}\p{M}\p{N} ().-]/gu, '_')
    .replace(/^\.+/, '_');
  return truncateFileName(segment, MAX_STORED_NAME_LENGTH);
}
