import { PROVIDER_LIMITS } from '@domain/provider';
import type { DraftField, DraftIssue } from '@domain/provider-draft';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormScrollView } from '@/components/layout/FormScrollView';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/state/session/session.context';

import type { PhotoImport } from '../photo-import.flows';
import { CategoryField } from './CategoryField';
import { LocationField } from './LocationField';
import { OfferingsField } from './OfferingsField';
import { PhotosField } from './PhotosField';
import { PromotionsField } from './PromotionsField';
import { RadiusField } from './RadiusField';

export interface BusinessFormHandle {
  scrollToField: (field: DraftField) => void;
}

interface BusinessFormProps {
  ref: Ref<BusinessFormHandle>;
  issues: DraftIssue[];
  photoImport: PhotoImport;
}

export function BusinessForm({ ref, issues, photoImport }: BusinessFormProps): ReactNode {
  const { t } = useTranslation();
  const { getDraft, editDraft } = useSession().business;
  const draft = useValue(getDraft);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsetsRef = useRef(new Map<DraftField, number>());

  useImperativeHandle(ref, () => ({
    scrollToField: (field) =>
      scrollViewRef.current?.scrollTo({
        y: fieldOffsetsRef.current.get(field) ?? 0,
        animated: true,
      }),
  }));

  function storeOffset(field: DraftField, event: LayoutChangeEvent): void {
    fieldOffsetsRef.current.set(field, event.nativeEvent.layout.y);
  }

  const hasIssue = (field: DraftField): boolean => issues.some((issue) => issue.field === field);

  function getLengthError(field: DraftField, minLength: number, maxLength: number): string | null {
    const issue = issues.find((candidate) => candidate.field === field);
    if (!issue) return null;
    return issue.kind === 'missing'
      ? t('businessForm.tooShort', { limit: minLength })
      : t('common.tooLong', { limit: maxLength });
  }

  const {
    minNameLength,
    maxNameLength,
    minDescriptionLength,
    maxDescriptionLength,
    maxHoursLength,
  } = PROVIDER_LIMITS;
  return (
    <FormScrollView ref={scrollViewRef}>
      <PhotosField photoImport={photoImport} isInvalid={hasIssue('photos')} />
      <View onLayout={(event) => storeOffset('name', event)}>
        <TextField
          label={t('businessForm.nameLabel')}
          placeholder={t('businessForm.namePlaceholder')}
          autoCapitalize="words"
          autoComplete="organization"
          value={draft.name}
          error={getLengthError('name', minNameLength, maxNameLength)}
          onChangeText={(name) => editDraft({ name })}
        />
      </View>
      <View onLayout={(event) => storeOffset('category', event)}>
        <CategoryField isInvalid={hasIssue('category')} />
      </View>
      <View onLayout={(event) => storeOffset('location', event)}>
        <LocationField isInvalid={hasIssue('location')} />
      </View>
      <View onLayout={(event) => storeOffset('description', event)}>
        <TextField
          label={t('businessForm.descriptionLabel')}
          placeholder={t('businessForm.descriptionPlaceholder')}
          multiline
          value={draft.description}
          lengthLimit={maxDescriptionLength}
          error={getLengthError('description', minDescriptionLength, maxDescriptionLength)}
          onChangeText={(description) => editDraft({ description })}
        />
      </View>
      <RadiusField />
      <View onLayout={(event) => storeOffset('hours', event)}>
        <TextField
          label={t('businessForm.hoursLabel')}
          placeholder={t('businessForm.hoursPlaceholder')}
          hint={t('businessForm.optional')}
          value={draft.hours}
          lengthLimit={maxHoursLength}
          error={getLengthError('hours', 0, maxHoursLength)}
          onChangeText={(hours) => editDraft({ hours })}
        />
      </View>
      <View onLayout={(event) => storeOffset('offerings', event)}>
        <OfferingsField />
      </View>
      <View onLayout={(event) => storeOffset('promotions', event)}>
        <PromotionsField />
      </View>
      <Button
        icon="eye-outline"
        label={t('business.preview')}
        variant="text"
        onPress={() => router.navigate('/business/preview')}
      />
    </FormScrollView>
  );
}
