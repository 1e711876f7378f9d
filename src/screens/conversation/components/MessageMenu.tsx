import type { Message } from '@domain/message';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { AnchoredMenu } from '@/components/chat/AnchoredMenu';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/state/session/session.context';

import { useMessageMenuItems } from '../message-menu.flows';

interface MessageMenuProps {
  message: Message;
  anchorRef: RefObject<View | null>;
  bubble: ReactNode;
  onClose: () => void;
}

export function MessageMenu({ message, anchorRef, bubble, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = message.senderId === useSession().userId;
  const items = useMessageMenuItems(message);
  return (
    <AnchoredMenu
      label={t('messageActions.options')}
      anchorRef={anchorRef}
      preview={bubble}
      alignment={isOwn ? 'flex-end' : 'flex-start'}
      onClose={onClose}
    >
      {items.map(({ value, onSelect, ...rowProps }) => (
        <ListRow
          key={value}
          role="menuitem"
          {...rowProps}
          onPress={() => {
            onClose();
            onSelect();
          }}
        />
      ))}
    </AnchoredMenu>
  );
}
