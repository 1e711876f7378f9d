import { formatPhoneNumber } from '@domain/phone';
import type { PublicProfile } from '@domain/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RowActionLabel } from '@/components/ui/RowActionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_MARGIN } from '@/constants/layout';
import { MAX_PHONE_TEXT_SCALE } from '@/constants/typography';
import { useStartCall } from '@/screens/shared/useStartCall';

import { useInviteAction } from '../contacts.flows';

export const CONTACT_AVATAR_SIZE = 46;

interface RowProps {
  /** Empty if the address book has no name for `phone`. */
  localName: string;
  phone: string;
}

interface MemberRowProps extends RowProps {
  profile: PublicProfile;
  onSelect: (peer: PublicProfile) => void;
}

export function MemberRow({ profile, localName, phone, onSelect }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const callAction = useStartCall();
  const { userId, displayName, photoPath } = profile;
  const name = localName || displayName;
  return (
    <View style={styles.memberRow}>
      <Touchable onPress={() => onSelect(profile)} style={[styles.row, styles.memberIdentity]}>
        <PersonAvatar id={userId} name={name} photoPath={photoPath} size={CONTACT_AVATAR_SIZE} />
        <RowText
          title={name}
          subtitle={name === displayName ? formatPhoneNumber(phone) : displayName}
        />
      </Touchable>
      <IconButton
        icon="phone-outline"
        label={t('contacts.callPerson', { name })}
        onPress={() => callAction.run({ peer: profile, business: null })}
      />
    </View>
  );
}

export function InviteeRow({ localName, phone }: RowProps): ReactNode {
  const { t } = useTranslation();
  const inviteAction = useInviteAction();
  const phoneText = formatPhoneNumber(phone);
  const name = localName || phoneText;
  return (
    <Touchable
      aria-label={t('contacts.invitePerson', { name })}
      onPress={() => inviteAction.run()}
      style={styles.row}
    >
      <PersonAvatar id={phone} name={localName} size={CONTACT_AVATAR_SIZE} />
      <RowText title={name} subtitle={localName === '' ? undefined : phoneText} />
      <RowActionLabel label={t('contacts.invite')} />
    </Touchable>
  );
}

function RowText({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View style={styles.text}>
      <AppText weight="semibold" numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          variant="secondary"
          color="foregroundMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PHONE_TEXT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  memberRow: { alignItems: 'center', flexDirection: 'row', paddingRight: SCREEN_MARGIN },
  memberIdentity: { flex: 1, paddingRight: 8 },
  text: { flex: 1 },
});
