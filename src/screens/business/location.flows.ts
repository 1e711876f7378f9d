import type { Coordinates } from '@domain/geo';
import type { Place } from '@domain/place';
import { PROVIDER_LIMITS, publishableProviderSchema } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/layout/navigate-back';
import { playHaptic } from '@/components/ui/haptics';
import { useSession } from '@/state/session/session.context';

interface LocationForm {
  point: Coordinates | null;
  areaLabel: string;
  isLocationApproximate: boolean;
}

interface LocationFlows {
  form: LocationForm;
  pointError: string | null;
  areaError: string | null;
  editForm: (edits: Partial<LocationForm>) => void;
  selectPlace: (place: Place) => void;
  /** Copies a valid form to the draft and closes the screen. */
  confirmLocation: () => void;
}

export function useLocationFlows(): LocationFlows {
  const { t } = useTranslation();
  const { business, location } = useSession();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [formEdits, setFormEdits] = useState<Partial<LocationForm>>({});
  const draft = useValue(business.getDraft);
  const position = useValue(location.state$.position);
  const { lat, lng } = draft;
  const hasPin = lat !== null && lng !== null;
  const form: LocationForm = {
    point: hasPin ? { lat, lng } : position,
    areaLabel: draft.areaLabel,
    isLocationApproximate: draft.isLocationApproximate,
    ...formEdits,
  };
  const parsedArea = publishableProviderSchema.shape.areaLabel.safeParse(form.areaLabel);

  useEffect(() => {
    if (!hasPin) void location.refreshPosition();
  }, [hasPin, location]);

  function editForm(edits: Partial<LocationForm>): void {
    setFormEdits((earlierEdits) => ({ ...earlierEdits, ...edits }));
  }

  function getAreaError(): string | null {
    if (parsedArea.error?.issues[0]?.code === 'too_big') {
      return t('common.tooLong', { limit: PROVIDER_LIMITS.maxAreaLabelLength });
    }
    return hasSubmitted && !parsedArea.success ? t('business.areaRequired') : null;
  }

  function confirmLocation(): void {
    const { point, isLocationApproximate } = form;
    setHasSubmitted(true);
    if (point === null || !parsedArea.success) return playHaptic('error');
    business.editDraft({ ...point, areaLabel: parsedArea.data, isLocationApproximate });
    navigateBack();
  }

  return {
    form,
    pointError: hasSubmitted && form.point === null ? t('business.pinRequired') : null,
    areaError: getAreaError(),
    editForm,
    selectPlace: ({ lat, lng, label }) => editForm({ point: { lat, lng }, areaLabel: label }),
    confirmLocation,
  };
}
