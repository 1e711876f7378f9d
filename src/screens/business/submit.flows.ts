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

interface SubmitFlows {
  /** Empty until a submission fails validation. An issue disappears when its field is corrected. */
  issues: DraftIssue[];
  /** The operation of the last submission, if its request failed and it is still incomplete. */
  failedOperation: DraftOperation | null;
  saveAction: Action;
  publishAction: Action;
  /** Resolves to false if the draft has issues. */
  submitDraft: (operation: DraftOperation) => Promise<boolean>;
}

export function useSubmitFlows(formRef: RefObject<BusinessFormHandle | null>): SubmitFlows {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const { business, directory } = useSession();
  const draft = useValue(business.getDraft);
  const [rejectedOperation, setRejectedOperation] = useState<DraftOperation | null>(null);
  const [serverIssues, setServerIssues] = useState<DraftIssue[]>([]);
  const [lastFailure, setLastFailure] = useState<DraftOperation | null>(null);
  const failedOperation = useValue(() => {
    // A refresh after a lost response can show that the operation succeeded.
    const isComplete =
      lastFailure === 'save'
        ? !business.hasUnsavedEdits()
        : business.getStatus() === 'published' && !business.hasUnpublishedChanges();
    return isComplete ? null : lastFailure;
  });
  if (lastFailure !== failedOperation) setLastFailure(null);

  function handleFailure(operation: DraftOperation, error: unknown): never {
    setLastFailure(operation);
    // Only the server can detect a removed category or a deleted photo.
    const fields = toDraftFields(getErrorDetails(error).invalidFields ?? []);
    setServerIssues(fields.map((field) => ({ field, kind: 'invalid' })));
    if (fields[0]) formRef.current?.scrollToField(fields[0]);
    throw error;
  }

  async function submitDraft(operation: DraftOperation): Promise<boolean> {
    Keyboard.dismiss();
    const [firstIssue] = validateDraft(business.getDraft(), operation);
    setServerIssues([]);
    setLastFailure(null);
    setRejectedOperation(firstIssue ? operation : null);
    if (firstIssue) {
      playHaptic('error');
      formRef.current?.scrollToField(firstIssue.field);
      return false;
    }

    if (operation === 'save') {
      await business.saveDraft().catch((error: unknown) => handleFailure(operation, error));
      toasts.showToast(t('business.savedToast'));
    } else {
      await business.publishProfile().catch((error: unknown) => handleFailure(operation, error));
      toasts.showToast(t('business.publishedToast'));
      void directory.reloadResults();
    }
    return true;
  }

  const saveAction = useAction(() => submitDraft('save'));
  const publishAction = useAction(() => submitDraft('publish'));
  const issues = rejectedOperation ? validateDraft(draft, rejectedOperation) : serverIssues;
  return { issues, failedOperation, saveAction, publishAction, submitDraft };
}
