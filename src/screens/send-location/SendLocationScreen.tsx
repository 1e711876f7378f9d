import type { Membership } from '@domain/conversation';
import { locationNoteSchema, MAX_LOCATION_NOTE_LENGTH } from '@domain/location-content';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { FILL_STYLE, SCREEN_MARGIN } from '@/constants/layout';
import { ConversationFormScreen } from '@/screens/shared/ConversationFormScreen';
import { PointSelectionMap } from '@/screens/shared/PointSelectionMap';
import { RecipientHeader } from '@/screens/shared/RecipientHeader';
import { useAction } from '@/screens/shared/useAction';
import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';
import { usePointSelection } from '@/screens/shared/usePointSelection';
import { useSession } from '@/state/session/session.context';

export function SendLocationScreen(): ReactNode {
  return (
    <ConversationFormScreen renderForm={(membership) => <LocationForm membership={membership} />} />
  );
}

function LocationForm({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { getThread } = useSession();
  const selection = usePointSelection(null);
  const { point } = selection;
  const [note, setNote] = useState('');
  const parsedNote = locationNoteSchema.safeParse(note);
  const closeScreen = useDiscardPrompt(parsedNote.data !== '');

  const sendAction = useAction(async () => {
    if (point === null || !parsedNote.success) return;
    await getThread(membership.conversationId).sendMessage({
      kind: 'location',
      body: parsedNote.data,
      location: { lat: point.lat, lng: point.lng },
    });
    closeScreen();
  });

  return (
    <>
      <RecipientHeader title={t('location.sendTitle')} membership={membership} />
      <PointSelectionMap selection={selection} />
      <View style={styles.note}>
        <TextField
          label={t('location.noteLabel')}
          placeholder={t('location.notePlaceholder')}
          enterKeyHint="done"
          value={note}
          error={parsedNote.error && t('common.tooLong', { limit: MAX_LOCATION_NOTE_LENGTH })}
          onChangeText={setNote}
        />
      </View>
      <ActionBar>
        <Button
          icon={selection.isCurrentPosition ? 'crosshairs-gps' : 'map-marker-outline'}
          label={t(selection.isCurrentPosition ? 'location.sendPosition' : 'location.sendPin')}
          isBusy={selection.isLocating || sendAction.isRunning}
          isDisabled={point === null || !parsedNote.success}
          onPress={sendAction.run}
          style={FILL_STYLE}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
