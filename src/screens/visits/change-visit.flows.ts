import { type Visit, type VisitChange, visitChangeSchema } from '@domain/visit';
import { isChangeApplied } from '@domain/visit-state';
import { useEffect, useState } from 'react';

import { type Action, useAction } from '@/screens/shared/useAction';
import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';
import { useSession } from '@/state/session/session.context';

interface ChangeVisitOptions {
  displayedVisit: Visit;
  latestVisit: Visit;
  change: VisitChange;
  hasEdits: boolean;
}

interface ChangeVisitFlows {
  submitAction: Action;
  /** True if `latestVisit` has a change that this form did not make. */
  isOutdated: boolean;
}

/** Submits `change` and closes the form once the server has applied it. */
export function useChangeVisitFlows(options: ChangeVisitOptions): ChangeVisitFlows {
  const { displayedVisit, latestVisit, change, hasEdits } = options;
  const { userId, visits } = useSession();
  const [submittedChange, setSubmittedChange] = useState<VisitChange>();
  const closeScreen = useDiscardPrompt(hasEdits);
  const hasLaterVersion = latestVisit.version !== displayedVisit.version;
  const isApplied =
    submittedChange !== undefined &&
    isChangeApplied(
      latestVisit,
      { change: submittedChange, expectedVersion: displayedVisit.version },
      userId,
    );

  const submitAction = useAction(async () => {
    setSubmittedChange(visitChangeSchema.safeParse(change).data);
    await visits.changeVisit(displayedVisit, change);
    closeScreen();
  }, 'inline');

  // If the response is lost, the listener still delivers the applied change.
  useEffect(() => {
    if (isApplied) closeScreen();
  }, [isApplied, closeScreen]);

  return { submitAction, isOutdated: hasLaterVersion && !isApplied };
}
