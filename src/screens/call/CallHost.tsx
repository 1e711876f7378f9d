import { useValue } from '@legendapp/state/react';
import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { CALL_BAR_HEIGHT, CallBar } from './components/CallBar';
import { CALL_PATH, openCallScreen } from './open-call-screen';

/** Opens the Call screen for each new call, and shows the call as a bar over any other screen. */
export function CallHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { dialogs } = useApplication();
  const { calls } = useSession();
  const isCallScreenOpen = usePathname() === CALL_PATH;
  const minimizedCall = useValue(() => (isCallScreenOpen ? null : calls.getCall()));
  const callId = useValue(() => calls.getCall()?.id);

  useEffect(() => {
    if (callId === undefined) return;
    // A dialog is above every screen, so it would cover the call's controls.
    dialogs.dismissDialogs();
    openCallScreen();
  }, [callId, dialogs]);

  // Removing the app from Android's Recents unmounts the screens, but the process can keep running.
  useEffect(() => () => calls.endCall(), [calls]);

  // The bar counts as part of the top inset, so screens start below it with correct keyboard offsets.
  const top = minimizedCall ? insets.top + CALL_BAR_HEIGHT : insets.top;
  return (
    <>
      <SafeAreaInsetsContext value={{ ...insets, top }}>{children}</SafeAreaInsetsContext>
      {minimizedCall && <CallBar call={minimizedCall} topInset={insets.top} />}
    </>
  );
}
