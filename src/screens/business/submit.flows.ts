import { getErrorDetails } from '@domain/errors';
import {
  type DraftIssue,
  type DraftOperation,
  toDraftFields,
  validateDraft,
} from '@domain/provider-draft';
import { useValue } from '@legendapp/state/react';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { type Action, useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import type { BusinessFormHandle } from './components/BusinessForm';

export interface SubmitFailure {
  operation: DraftOperation;
  error: unknown;
}

interface SubmitFlows {
  /** Empty until a submission fails validation. An issue disappears when its field is corrected. */
  issues: DraftIssue[];
  /** The last submission's failed request, until its operation is complete. */
  failure: SubmitFailure | null;
  saveAction: Action<[onSaved?: () => void]>;
  publishAction: Action;
}

export function useSubmitFlows(formRef: RefObject<BusinessFormHandle | null>): SubmitFlows {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const { business, directory } = useSession();
  const draft = useValue(business.getDraft);
  const isSaved = !useValue(business.hasUnsavedEdits);
  const isPublished = useValue(
    () => business.getStatus() === 'published' && !business.hasUnpublishedChanges(),
  );
  const [rejectedOperation, setRejectedOperation] = useState<DraftOperation | null>(null);
  const [failure, setFailure] = useState<SubmitFailure | null>(null);

  // A refresh after a lost response can show that the operation succeeded.
  if (failure && (failure.operation === 'save' ? isSaved : isPublished)) setFailure(null);

  /** Resolves to false if the draft has issues. */
  async function submitDraft(operation: DraftOperation): Promise<boolean> {
    Keyboard.dismiss();
    const [firstIssue] = validateDraft(business.getDraft(), operation);
    setFailure(null);
    setRejectedOperation(firstIssue ? operation : null);
    if (firstIssue) {
      playHaptic('error');
      formRef.current?.scrollToField(firstIssue.field);
      return false;
    }

    const request = operation === 'save' ? business.saveDraft() : business.publishProfile();
    await request.catch((error: unknown) => {
      const [serverIssue] = listServerIssues(error);
      if (serverIssue) formRef.current?.scrollToField(serverIssue.field);
      setFailure({ operation, error });
      throw error;
    });
    return true;
  }

  const saveAction = useAction(async (onSaved?: () => void) => {
    if (!(await submitDraft('save'))) return;
    toasts.showToast(t('business.savedToast'));
    onSaved?.();
  }, 'inline');

  const publishAction = useAction(async () => {
    if (!(await submitDraft('publish'))) return;
    toasts.showToast(t('business.publishedToast'));
    void directory.reloadResults();
  }, 'inline');

  const issues = rejectedOperation
    ? validateDraft(draft, rejectedOperation)
    : listServerIssues(failure?.error);
  return { issues, failure, saveAction, publishAction };
}

/** Only the server can detect a removed category or a deleted photo. */
function listServerIssues(error: unknown): DraftIssue[] {
  const fields = toDraftFields(getErrorDetails(error).invalidFields ?? []);
  return fields.map((field) => ({ field, kind: 'invalid' }));
}
