import type { Offering } from '@domain/provider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';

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
          <View style={styles.text}>
            <AppText weight="semibold">{title}</AppText>
            {detail !== '' && (
              <AppText variant="secondary" color="foregroundMuted">
                {detail}
              </AppText>
            )}
          </View>
          <AppText weight="semibold" style={styles.price}>
            {priceText}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingTop: 4 },
  row: {
    alignItems: 'center',
    borderBottomColor: theme.colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  price: { maxWidth: '45%', textAlign: 'right' },
}));
