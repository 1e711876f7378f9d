import { PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  return (
    <View style={styles.field}>
      <SectionLabel>{t('business.radiusLabel')}</SectionLabel>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('business.decreaseRadius')}
          isDisabled={radiusKm <= PROVIDER_LIMITS.minRadiusKm}
          onPress={() => editDraft({ radiusKm: radiusKm - 1 })}
        />
        <AppText aria-live="polite" weight="semibold" isCentered style={styles.value}>
          {t('business.radiusValue', { radiusKm })}
        </AppText>
        <IconButton
          icon="plus"
          label={t('business.increaseRadius')}
          isDisabled={radiusKm >= PROVIDER_LIMITS.maxRadiusKm}
          onPress={() => editDraft({ radiusKm: radiusKm + 1 })}
        />
      </View>
      <View role="radiogroup" aria-label={t('business.radiusLabel')} style={styles.presets}>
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
  presets: { columnGap: 4, flexDirection: 'row', flexWrap: 'wrap' },
}));
