import type { Visit, VisitChange } from '@domain/visit';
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
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const closeScreen = useDiscardPrompt(hasEdits);
  const hasLaterVersion = latestVisit.version !== displayedVisit.version;
  const isApplied = hasSubmitted && hasLaterVersion && latestVisit.changedBy === userId;

  const submitAction = useAction(async () => {
    setHasSubmitted(true);
    await visits.changeVisit(displayedVisit, change);
    closeScreen();
  }, 'inline');

  // If the response is lost, the listener still delivers the applied change.
  useEffect(() => {
    if (isApplied) closeScreen();
  }, [isApplied, closeScreen]);

  return { submitAction, isOutdated: hasLaterVersion && !isApplied };
}
