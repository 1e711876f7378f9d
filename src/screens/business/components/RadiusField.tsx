import { PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { RADII } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

const PRESET_RADII_KM = [5, 10, 25, 50];

export function RadiusField(): ReactNode {
  const { t } = useTranslation();
  const { getDraft, editDraft } = useSession().business;
  const radiusKm = useValue(() => getDraft().radiusKm);

  function stepRadius(deltaKm: number): void {
    const edits = { radiusKm: radiusKm + deltaKm };
    editDraft(edits);
    // The screen reader's focus stays on the button, so it would not read the new value.
    AccessibilityInfo.announceForAccessibility(t('businessForm.radiusValue', edits));
  }

  return (
    <View style={styles.field}>
      <SectionLabel>{t('businessForm.radiusLabel')}</SectionLabel>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('businessForm.decreaseRadius')}
          isDisabled={radiusKm <= PROVIDER_LIMITS.minRadiusKm}
          onPress={() => stepRadius(-1)}
        />
        <AppText weight="semibold" isCentered style={styles.value}>
          {t('businessForm.radiusValue', { radiusKm })}
        </AppText>
        <IconButton
          icon="plus"
          label={t('businessForm.increaseRadius')}
          isDisabled={radiusKm >= PROVIDER_LIMITS.maxRadiusKm}
          onPress={() => stepRadius(1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('businessForm.radiusLabel')} style={styles.presets}>
        {PRESET_RADII_KM.map((presetKm) => (
          <Chip
            key={presetKm}
            label={t('directory.radius', { radiusKm: presetKm })}
            isSelected={presetKm === radiusKm}
            onPress={() => editDraft({ radiusKm: presetKm })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  stepper: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.field,
    flexDirection: 'row',
    padding: 4,
  },
  value: { flex: 1 },
  presets: { columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
}));
