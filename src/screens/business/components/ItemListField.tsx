import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { useApplication } from '@/state/application/application.context';

interface ItemSummary {
  id: string;
  title: string;
  description: string;
  isValid: boolean;
  tag?: ReactNode;
}

interface ItemListFieldProps {
  label: string;
  addLabel: string;
  items: ItemSummary[];
  limit: number;
  /** Receives an unused id when the user adds an item. */
  onOpenItem: (itemId: string) => void;
}

/** The offerings or the promotions of a draft, with their limit. */
export function ItemListField({
  label,
  addLabel,
  items,
  limit,
  onOpenItem,
}: ItemListFieldProps): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useApplication().device;
  return (
    <View style={styles.field}>
      <SectionLabel>
        {t('business.countedLabel', { label, itemCount: items.length, limit })}
      </SectionLabel>
      {items.map(({ id, title, description, isValid, tag }) => (
        <Touchable key={id} onPress={() => onOpenItem(id)} style={styles.row}>
          <View style={styles.text}>
            <AppText weight="semibold">{title.trim() || t('business.untitled')}</AppText>
            <View style={styles.details}>
              {isValid ? tag : <Tag label={t('business.incomplete')} tone="error" />}
              <AppText variant="secondary" color="foregroundMuted" style={styles.description}>
                {description}
              </AppText>
            </View>
          </View>
          <Icon name="chevron-right" size={22} />
        </Touchable>
      ))}
      {items.length < limit && (
        <Touchable
          aria-label={addLabel}
          onPress={() => onOpenItem(cryptography.createUuid())}
          style={[styles.row, styles.addRow]}
        >
          <Icon name="plus" size={22} color="accent" />
          <AppText weight="semibold" color="accent" style={styles.text}>
            {addLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 8 },
  row: {
    alignItems: 'center',
    borderColor: theme.colors.border,
    borderRadius: RADII.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  addRow: { borderColor: theme.colors.accent, borderStyle: 'dashed' },
  text: { flex: 1, gap: 2 },
  details: { alignItems: 'center', columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  description: { flexShrink: 1 },
}));
