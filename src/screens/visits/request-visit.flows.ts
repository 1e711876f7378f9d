import { isReceivedEnquiry, type Membership } from '@domain/conversation';
import { type VisitDetails, visitDetailsSchema } from '@domain/visit';
import { isSchedulable } from '@domain/visit-state';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { useNowMs } from '@/hooks/useNowMs';
import { type Action, useAction } from '@/screens/shared/useAction';
import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { createDefaultSchedule, type Schedule, toTimeWindow } from './schedule';

type RequestForm = Omit<VisitDetails, 'timeWindow'> & { schedule: Schedule };

interface RequestVisitFlows {
  form: RequestForm;
  errors: Record<'job' | 'address' | 'schedule', string | null>;
  editForm: (edits: Partial<RequestForm>) => void;
  sendAction: Action;
}

/** While `isFormVisible` is false, going back does not leave the screen, so it asks nothing. */
export function useRequestVisitFlows(
  membership: Membership,
  isFormVisible: boolean,
): RequestVisitFlows {
  const { t } = useTranslation();
  const { device, toasts } = useApplication();
  const { userId, visits } = useSession();
  const nowMs = useNowMs();

  function createInitialForm(): RequestForm {
    const ownVisits = visits
      .listVisits()
      .filter(({ customerId, address }) => customerId === userId && address !== null);
    const lastVisit = isReceivedEnquiry(membership) ? undefined : ownVisits.at(-1);
    return {
      job: '',
      schedule: createDefaultSchedule(nowMs),
      address: lastVisit?.address ?? '',
      point: lastVisit?.point ?? null,
      priceText: '',
    };
  }

  const [initialForm] = useState(createInitialForm);
  const [form, setForm] = useState(initialForm);
  const [visitId] = useState(device.cryptography.createUuid);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const closeScreen = useDiscardPrompt(isFormVisible && !isEqual(form, initialForm));
  const timeWindow = toTimeWindow(form.schedule);
  const isTimeValid = isSchedulable(timeWindow, nowMs);
  const parsedDetails = visitDetailsSchema.safeParse({ ...form, timeWindow });

  function editForm(edits: Partial<RequestForm>): void {
    // The last visit's pin would give wrong directions to a new address.
    const isPinOutdated = edits.address !== undefined && form.point === initialForm.point;
    setForm({ ...form, point: isPinOutdated ? null : form.point, ...edits });
  }

  function getTextError(field: 'job' | 'address'): string | null {
    const issue = parsedDetails.error?.issues.find(({ path }) => path[0] === field);
    if (issue?.code === 'too_big') return t('common.tooLong', { limit: issue.maximum });
    return issue && hasSubmitted ? t(`visits.${field}Required`) : null;
  }

  const sendAction = useAction(async () => {
    setHasSubmitted(true);
    if (!parsedDetails.success || !isTimeValid) {
      playHaptic('error');
      return toasts.showToast(t('forms.invalid'));
    }
    const { conversationId } = membership;
    await visits.requestVisit({ visitId, conversationId, details: parsedDetails.data });
    // If the response to an earlier attempt was lost, the server has kept that attempt's details.
    const storedDetails = visitDetailsSchema.safeParse(visits.getVisit(visitId)).data;
    if (!isEqual(storedDetails, parsedDetails.data)) toasts.showToast(t('visits.alreadySent'));
    closeScreen();
  }, 'inline');

  return {
    form,
    errors: {
      job: getTextError('job'),
      address: getTextError('address'),
      schedule: isTimeValid ? null : t('errors.visit-time-invalid'),
    },
    editForm,
    sendAction,
  };
}
