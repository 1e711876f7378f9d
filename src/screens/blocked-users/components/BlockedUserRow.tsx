import type { BlockedUser } from '@domain/safety';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { AppText } from '@/components/ui/AppText';
import { RowActionLabel } from '@/components/ui/RowActionLabel';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useUnblockAction } from '@/screens/shared/useBlockActions';
import { useSession } from '@/state/session/session.context';

export const BLOCKED_AVATAR_SIZE = 46;

/** The action label moves below a name that would otherwise be narrower than this. */
const MIN_NAME_WIDTH = 104;

export function BlockedUserRow({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const unblockAction = useUnblockAction();
  const { contacts } = useSession();
  const localName = useValue(() => contacts.getLocalName(user.id));
  const isDeleted = user.displayName === '';
  const name = isDeleted ? t('chat.deletedUser') : (localName ?? user.displayName);
  return (
    <Touchable
      aria-label={t('safety.unblockUser', { name })}
      aria-busy={unblockAction.isRunning}
      onPress={() => unblockAction.run(user.id, name)}
      style={styles.row}
    >
      <PersonAvatar id={user.id} name={isDeleted ? '' : name} size={BLOCKED_AVATAR_SIZE} />
      <View style={styles.content}>
        <AppText weight="semibold" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {unblockAction.isRunning ? <Spinner /> : <RowActionLabel label={t('safety.unblock')} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 9,
  },
  content: { alignItems: 'center', columnGap: 12, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexBasis: MIN_NAME_WIDTH, flexGrow: 1 },
});
