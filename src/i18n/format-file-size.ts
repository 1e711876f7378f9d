import { KILOBYTE, MEGABYTE } from '@domain/media';
import type { TFunction } from 'i18next';

/** "85 KB" or "2.4 MB". It rounds up, so a size over a limit never reads the same as the limit. */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobytes < 1000) return t('media.kilobytes', { size: kilobytes });
  return t('media.megabytes', { size: Math.ceil((sizeBytes * 10) / MEGABYTE) / 10 });
}
