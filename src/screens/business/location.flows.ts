import type { Coordinates } from '@domain/geo';
import { PROVIDER_LIMITS, publishableProviderSchema } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { navigateBack } from '@/components/layout/navigate-back';
import { playHaptic } from '@/components/ui/haptics';
import { useSession } from '@/state/session/session.context';

interface LocationFlows {
  /** The draft's pin, or the user's position while the draft has none. */
  point: Coordinates | null;
  pointError: string | null;
  areaError: string | null;
  /** Closes the screen if the location is complete, or focuses an invalid area name. */
  confirmLocation: () => void;
}

export function useLocationFlows(areaInputRef: RefObject<TextInput | null>): LocationFlows {
  const { t } = useTranslation();
  const { business, location } = useSession();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { lat, lng, areaLabel } = useValue(business.getDraft);
  const position = useValue(location.state$.position);
  const hasPin = lat !== null && lng !== null;
  const point = hasPin ? { lat, lng } : position;
  const parsedArea = publishableProviderSchema.shape.areaLabel.safeParse(areaLabel);

  useEffect(() => {
    if (!hasPin) void location.refreshPosition();
  }, [hasPin, location]);

  function getAreaError(): string | null {
    if (parsedArea.error?.issues[0]?.code === 'too_big') {
      return t('common.tooLong', { limit: PROVIDER_LIMITS.maxAreaLabelLength });
    }
    return hasSubmitted && !parsedArea.success ? t('businessForm.areaRequired') : null;
  }

  function confirmLocation(): void {
    setHasSubmitted(true);
    if (point !== null && !parsedArea.success) areaInputRef.current?.focus();
    if (point === null || !parsedArea.success) return playHaptic('error');
    business.editDraft(point);
    navigateBack();
  }

  return {
    point,
    pointError: hasSubmitted && point === null ? t('businessForm.pinRequired') : null,
    areaError: getAreaError(),
    confirmLocation,
  };
}
