import type { Sms, SmsGateway } from '../../../functions/src/gateways/sms.gateway';
import { FAKES_URL } from '../../endpoints';

const SMS_URL = `${FAKES_URL}/sms`;

export type ReceivedSms = Sms & { receivedAtMs: number };

export const fakeSmsGateway: SmsGateway = {
  async send(sms) {
    await fetch(SMS_URL, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(sms),
    });
  },
};

export async function fetchSmsInbox(): Promise<ReceivedSms[]> {
  return (await (await fetch(SMS_URL)).json()) as ReceivedSms[];
}
