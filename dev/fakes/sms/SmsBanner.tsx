import { type Auth, onAuthStateChanged } from 'firebase/auth';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Sms } from '../../../functions/src/gateways/sms.gateway';
import { fetchSmsInbox } from './sms.gateway';

const POLL_INTERVAL_MS = 700;
const NEW_SMS_AGE_MS = 15_000;

/** While no user is signed in, shows the latest SMS that the fake gateway has received. */
export function SmsBanner({ auth }: { auth: Auth }): ReactNode {
  const [isSignedOut, setIsSignedOut] = useState(false);
  useEffect(() => onAuthStateChanged(auth, (user) => setIsSignedOut(user === null)), [auth]);
  return isSignedOut && <IncomingSms />;
}

function IncomingSms(): ReactNode {
  const [sms, setSms] = useState<Sms>();

  useEffect(() => {
    async function pollInbox(): Promise<void> {
      const latestSms = (await fetchSmsInbox().catch(() => [])).at(-1);
      if (latestSms && Date.now() - latestSms.receivedAtMs < NEW_SMS_AGE_MS) setSms(latestSms);
    }
    const timer = setInterval(() => void pollInbox(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (sms === undefined) return null;
  return (
    <View role="note" aria-label="Incoming SMS" style={styles.banner}>
      <Text style={styles.recipient}>SMS to {sms.to}</Text>
      <Text style={styles.text}>{sms.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: '#26323B',
    borderRadius: 16,
    gap: 2,
    left: 20,
    paddingHorizontal: 16,
    paddingVertical: 12,
    pointerEvents: 'none',
    position: 'absolute',
    right: 20,
    // The banner sits between the code field and the keyboard, so that it covers neither.
    top: 400,
  },
  recipient: { color: '#C3CCD2', fontSize: 12 },
  text: { color: '#FFFFFF', fontSize: 15 },
});
