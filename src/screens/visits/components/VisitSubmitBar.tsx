import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { SubmitBar } from '@/screens/shared/SubmitBar';
import type { Action } from '@/screens/shared/useAction';

interface VisitSubmitBarProps {
  label: string;
  action: Action;
  isValid?: boolean;
  /** Set this while the visit has a later version than the one that the form shows. */
  onShowLatest?: () => void;
}

/** The submit button of a form that requests or changes a visit. */
export function VisitSubmitBar(props: VisitSubmitBarProps): ReactNode {
  const { label, action, isValid = true, onShowLatest } = props;
  const { t } = useTranslation();
  const isOutdated = onShowLatest !== undefined;
  const notice = onShowLatest && (
    <>
      <Notice icon="update" tone="warning" message={t('errors.visit-changed')} />
      <Button
        label={t('visits.showLatest')}
        variant="secondary"
        onPress={() => {
          action.clearError();
          onShowLatest();
        }}
      />
    </>
  );
  return (
    <SubmitBar label={label} action={action} isDisabled={!isValid || isOutdated} notice={notice} />
  );
}
