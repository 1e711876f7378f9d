import { isReceivedEnquiry, type Membership } from '@domain/conversation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/layout/FormScrollView';
import { PickerField } from '@/components/ui/PickerField';
import { TextField } from '@/components/ui/TextField';
import { ConversationFormScreen } from '@/screens/shared/ConversationFormScreen';
import { RecipientHeader } from '@/screens/shared/RecipientHeader';

import { PinStep } from './components/PinStep';
import { PriceField } from './components/PriceField';
import { ScheduleFields } from './components/ScheduleFields';
import { VisitsOfflineBanner } from './components/VisitsOfflineBanner';
import { VisitSubmitBar } from './components/VisitSubmitBar';
import { useRequestVisitFlows } from './request-visit.flows';

export function RequestVisitScreen(): ReactNode {
  return (
    <ConversationFormScreen
      renderForm={(membership) => <RequestVisitForm membership={membership} />}
    />
  );
}

function RequestVisitForm({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const [isSettingPin, setIsSettingPin] = useState(false);
  const { form, errors, editForm, sendAction } = useRequestVisitFlows(membership, !isSettingPin);

  if (isSettingPin) {
    return (
      <PinStep
        initialPoint={form.point}
        onClose={(point) => {
          editForm({ point });
          setIsSettingPin(false);
        }}
      />
    );
  }

  return (
    <>
      <RecipientHeader title={t('visits.requestVisit')} membership={membership} />
      <VisitsOfflineBanner />
      <FormScrollView>
        <TextField
          label={t('visits.jobLabel')}
          placeholder={t('visits.jobPlaceholder')}
          enterKeyHint="done"
          value={form.job}
          error={errors.job}
          onChangeText={(job) => editForm({ job })}
        />
        <TextField
          label={t('visits.addressLabel')}
          placeholder={t('visits.addressPlaceholder')}
          autoCapitalize="words"
          autoComplete="street-address"
          multiline
          value={form.address}
          error={errors.address}
          onChangeText={(address) => editForm({ address })}
        />
        <PickerField
          label={t('visits.pinLabel')}
          icon={form.point ? 'map-marker-check-outline' : 'map-marker-plus-outline'}
          value={form.point ? t('visits.pinAdded') : ''}
          placeholder={t('visits.addPin')}
          onPress={() => setIsSettingPin(true)}
        />
        <ScheduleFields
          schedule={form.schedule}
          error={errors.schedule}
          onChange={(schedule) => editForm({ schedule })}
        />
        {isReceivedEnquiry(membership) && (
          <PriceField
            priceText={form.priceText}
            onChange={(priceText) => editForm({ priceText })}
          />
        )}
      </FormScrollView>
      <VisitSubmitBar label={t('visits.sendRequest')} action={sendAction} />
    </>
  );
}
