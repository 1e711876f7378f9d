import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** A form's failure. It stays on screen, unlike a toast, and the screen reader announces it. */
export function ErrorNotice({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <Notice icon="alert-circle-outline" tone="error" message={message} />;
}
