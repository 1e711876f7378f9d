import { CHAT_FILTERS } from '@domain/conversation';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useSession } from '@/state/session/session.context';

export function ChatFilterChips(): ReactNode {
  const { t } = useTranslation();
  const { chats } = useSession();
  const selectedFilter = useValue(chats.state$.filter);
  return (
    <ChipRow label={t('chatList.filterLabel')}>
      {CHAT_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`chatList.${filter}Filter`)}
          isSelected={filter === selectedFilter}
          onPress={() => chats.selectFilter(filter)}
        />
      ))}
    </ChipRow>
  );
}
