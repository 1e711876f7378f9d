import type { Coordinates } from '@domain/geo';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FILL_STYLE } from '@/constants/layout';
import { PointSelectionMap } from '@/screens/shared/PointSelectionMap';
import { usePointSelection } from '@/screens/shared/usePointSelection';

interface PinStepProps {
  initialPoint: Coordinates | null;
  onClose: (point: Coordinates | null) => void;
}

/** Replaces the request form while the user sets its pin. Going back returns to the form. */
export function PinStep({ initialPoint, onClose }: PinStepProps): ReactNode {
  const { t } = useTranslation();
  const selection = usePointSelection(initialPoint);

  usePreventRemove(true, () => onClose(initialPoint));

  return (
    <>
      <StackHeader
        title={t('visits.pinTitle')}
        actions={
          initialPoint && (
            <IconButton
              icon="trash-can-outline"
              label={t('visits.removePin')}
              onPress={() => onClose(null)}
            />
          )
        }
      />
      <PointSelectionMap selection={selection} />
      <ActionBar>
        <Button
          label={t('visits.usePin')}
          isBusy={selection.isLocating}
          isDisabled={selection.point === null}
          onPress={() => onClose(selection.point)}
          style={FILL_STYLE}
        />
      </ActionBar>
    </>
  );
}
