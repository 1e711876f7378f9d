import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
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
        {t('businessForm.countedLabel', { label, itemCount: items.length, limit })}
      </SectionLabel>
      {items.length > 0 && (
        <View style={styles.list}>
          {items.map((item) => (
            <ItemRow key={item.id} item={item} onPress={() => onOpenItem(item.id)} />
          ))}
        </View>
      )}
      {items.length < limit && (
        <Button
          icon="plus"
          label={addLabel}
          variant="secondary"
          onPress={() => onOpenItem(cryptography.createUuid())}
        />
      )}
    </View>
  );
}

function ItemRow({ item, onPress }: { item: ItemSummary; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { title, description, isValid, tag } = item;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText weight="semibold">{title.trim() || t('businessItems.untitled')}</AppText>
        <View style={styles.details}>
          {isValid ? tag : <Tag label={t('businessItems.incomplete')} tone="error" />}
          <AppText variant="secondary" color="foregroundMuted" style={styles.description}>
            {description}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 8 },
  list: { borderColor: theme.colors.border, borderRadius: RADII.field, borderWidth: 1 },
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: 16, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  details: { alignItems: 'center', columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  description: { flexShrink: 1 },
}));
