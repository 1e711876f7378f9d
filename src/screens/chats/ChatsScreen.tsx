import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { OfflineBanner } from '@/screens/shared/OfflineBanner';

import { ChatList } from './components/ChatList';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.chatsTab')} />
      <OfflineBanner />
      <ChatList />
    </Screen>
  );
}
