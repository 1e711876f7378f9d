import { type Offering, offeringSchema, PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/state/session/session.context';

import { DraftItemLayout } from './components/DraftItemLayout';
import { useDraftItemFlows } from './draft-item.flows';

const KIND_OPTIONS = [
  { kind: 'service', icon: 'hammer-wrench' },
  { kind: 'product', icon: 'package-variant-closed' },
] as const;

export function OfferingScreen(): ReactNode {
  const { t } = useTranslation();
  const { offeringId } = useLocalSearchParams<{ offeringId: string }>();
  const { business } = useSession();
  const items = useValue(() => business.getDraft().offerings);
  const { item, editItem, getTextError, finishEditing, removeItem } = useDraftItemFlows<Offering>({
    items,
    blankItem: { id: offeringId, kind: 'service', title: '', priceText: null, detail: '' },
    textFields: ['title', 'priceText', 'detail'],
    schema: offeringSchema,
    onItemsChange: (offerings) => business.editDraft({ offerings }),
  });

  return (
    <DraftItemLayout
      title={t('businessItems.offeringTitle')}
      onDone={finishEditing}
      onRemove={removeItem}
    >
      <View role="radiogroup" aria-label={t('businessItems.kindLabel')} style={styles.kinds}>
        {KIND_OPTIONS.map(({ kind, icon }) => (
          <Chip
            key={kind}
            icon={icon}
            label={t(`businessItems.${kind}Kind`)}
            isSelected={item.kind === kind}
            onPress={() => editItem({ kind })}
          />
        ))}
      </View>
      <TextField
        label={t('businessItems.titleLabel')}
        placeholder={t('businessItems.offeringPlaceholder')}
        value={item.title}
        lengthLimit={PROVIDER_LIMITS.maxOfferingTitleLength}
        error={getTextError('title')}
        onChangeText={(title) => editItem({ title })}
      />
      <TextField
        label={t('businessItems.priceLabel')}
        placeholder={t('businessItems.pricePlaceholder')}
        hint={t('businessForm.optional')}
        value={item.priceText ?? ''}
        lengthLimit={PROVIDER_LIMITS.maxOfferingPriceLength}
        error={getTextError('priceText')}
        onChangeText={(priceText) => editItem({ priceText: priceText || null })}
      />
      <TextField
        label={t('businessItems.detailLabel')}
        hint={t('businessForm.optional')}
        multiline
        value={item.detail}
        lengthLimit={PROVIDER_LIMITS.maxOfferingDetailLength}
        error={getTextError('detail')}
        onChangeText={(detail) => editItem({ detail })}
      />
    </DraftItemLayout>
  );
}

const styles = StyleSheet.create({
  kinds: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
});
