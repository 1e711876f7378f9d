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

  /** Only the server can detect a withdrawn category or a deleted photo. */
  function showServerIssues(error: unknown): never {
    const fields = toDraftFields(getErrorDetails(error).invalidFields ?? []);
    setServerIssues(fields.map((field) => ({ field, kind: 'invalid' })));
    if (fields[0]) formRef.current?.scrollToField(fields[0]);
    throw error;
  }

  async function submitDraft(operation: DraftOperation): Promise<boolean> {
    Keyboard.dismiss();
    const [firstIssue] = validateDraft(business.getDraft(), operation);
    setServerIssues([]);
    setRejectedOperation(firstIssue ? operation : null);
    if (firstIssue) {
      playHaptic('error');
      formRef.current?.scrollToField(firstIssue.field);
      return false;
    }

    if (operation === 'save') {
      await business.saveDraft();
      toasts.showToast(t('business.savedToast'));
    } else {
      await business.publishProfile().catch(showServerIssues);
      toasts.showToast(t('business.publishedToast'));
      void directory.reloadResults();
    }
    return true;
  }

  const saveAction = useAction(() => submitDraft('save'));
  const publishAction = useAction(() => submitDraft('publish'));
  const issues = rejectedOperation ? validateDraft(draft, rejectedOperation) : serverIssues;
  return { issues, saveAction, publishAction, submitDraft };
}
