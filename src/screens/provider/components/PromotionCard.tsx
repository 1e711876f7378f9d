import type { Promotion } from '@domain/promotion';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createBrandCorners } from '@/constants/layout';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';

export function PromotionCard({ promotion }: { promotion: Promotion }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const endText = t('provider.promotionEnd', { date: formatDate(parseISO(promotion.endsOn)) });
  return (
    <View accessible style={styles.card}>
      <Icon name="tag-outline" color="promotion" />
      <View style={styles.text}>
        <AppText weight="semibold" color="promotion">
          {promotion.title}
        </AppText>
        <AppText variant="secondary" color="promotion">
          {[promotion.detail, endText].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    ...createBrandCorners(44),
    alignItems: 'center',
    backgroundColor: theme.colors.promotionContainer,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
}));
