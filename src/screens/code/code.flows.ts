import { CODE_LENGTH, extractVerificationCode } from '@domain/auth';
import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import type { CodeRequest } from '@/state/auth/sign-in.store';

interface CodeFlows {
  codeRequest: CodeRequest | null;
  code: string;
  /** Verifies the code as soon as it is complete. */
  changeCode: (text: string) => void;
  verifyAction: Action<[code: string]>;
  resendAction: Action;
}

export function useCodeFlows(): CodeFlows {
  const { t } = useTranslation();
  const { signIn, toasts } = useApplication();
  const codeRequest = useValue(signIn.codeRequest$);
  const [code, setCode] = useState('');

  const verifyAction = useAction(signIn.verifyCode, 'inline');
  const resendAction = useAction(async () => {
    verifyAction.clearError();
    setCode('');
    await signIn.resendCode();
    toasts.showToast(t('auth.codeResent'));
  }, 'inline');

  function changeCode(text: string): void {
    if (verifyAction.isRunning) return;
    // Typing or pasting after a complete code starts a new code.
    const isAppended = code.length === CODE_LENGTH && text.startsWith(code);
    const nextCode = extractVerificationCode(isAppended ? text.slice(CODE_LENGTH) : text);
    setCode(nextCode);
    verifyAction.clearError();
    resendAction.clearError();
    if (nextCode.length === CODE_LENGTH) verifyAction.run(nextCode);
  }

  return { codeRequest, code, changeCode, verifyAction, resendAction };
}
