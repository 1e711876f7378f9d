import type { Offering } from '@domain/provider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { WRAPPING_FILL_STYLE } from '@/constants/layout';

interface OfferingListProps {
  kind: Offering['kind'];
  offerings: Offering[];
}

/** Lists those of `offerings` that are of `kind`. */
export function OfferingList({ kind, offerings }: OfferingListProps): ReactNode {
  const { t } = useTranslation();
  const listedOfferings = offerings.filter((offering) => offering.kind === kind);
  if (listedOfferings.length === 0) return null;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {t(kind === 'service' ? 'provider.services' : 'provider.products')}
      </AppText>
      {listedOfferings.map(({ id, title, detail, priceText }) => (
        <View key={id} accessible style={styles.row}>
          <View style={styles.titleRow}>
            <AppText weight="semibold" style={WRAPPING_FILL_STYLE}>
              {title}
            </AppText>
            {priceText !== null && (
              <AppText weight="semibold" color="accent">
                {priceText}
              </AppText>
            )}
          </View>
          {detail !== '' && (
            <AppText variant="secondary" color="foregroundMuted">
              {detail}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingTop: 4 },
  row: { borderBottomColor: theme.colors.border, borderBottomWidth: 1, paddingVertical: 10 },
  titleRow: { columnGap: 12, flexDirection: 'row', flexWrap: 'wrap' },
}));
