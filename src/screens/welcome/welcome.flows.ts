import type { Region } from '@domain/phone';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';

import { type Action, useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

interface WelcomeFlows {
  region: Region;
  phoneText: string;
  changePhoneText: (text: string) => void;
  sendCodeAction: Action;
}

export function useWelcomeFlows(): WelcomeFlows {
  const { signIn } = useApplication();
  const region = useValue(signIn.phoneInput$.region);
  const phoneText = useValue(signIn.phoneInput$.text);

  const sendCodeAction = useAction(async () => {
    await signIn.submitPhone();
    router.navigate('/code');
  }, 'inline');

  function changePhoneText(text: string): void {
    sendCodeAction.clearError();
    signIn.updatePhoneInput({ text });
  }

  return { region, phoneText, changePhoneText, sendCodeAction };
}
