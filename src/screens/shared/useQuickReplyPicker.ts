import { collapseWhitespace } from '@domain/text';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session/session.context';

import { useMenu } from './useMenu';

const MAX_LABEL_LINES = 3;

/** Returns a function that shows the quick replies in a sheet and reports the selected text. */
export function useQuickReplyPicker(onSelect: (text: string) => void): () => void {
  const { t } = useTranslation();
  const replies = useValue(useSession().quickReplies.listReplies) ?? [];
  return useMenu(t('quickReplies.title'), [
    ...replies.map(({ id, text }) => ({
      value: id,
      icon: 'lightning-bolt-outline' as const,
      label: collapseWhitespace(text),
      maxLabelLines: MAX_LABEL_LINES,
      onSelect: () => onSelect(text),
    })),
    {
      value: 'manage',
      icon: 'playlist-edit',
      label: t('quickReplies.manage'),
      description: replies.length === 0 ? t('quickReplies.emptyMessage') : undefined,
      onSelect: () => router.navigate('/quick-replies'),
    },
  ]);
}
