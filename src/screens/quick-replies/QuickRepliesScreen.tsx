import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

import { QuickReplyList } from './components/QuickReplyList';

export function QuickRepliesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('quickReplies.title')} />
      <QuickReplyList />
    </Screen>
  );
}
