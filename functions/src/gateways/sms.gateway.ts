import { postWebhook, type WebhookParameters } from './webhook';

export interface Sms {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsGateway {
  send: (sms: Sms) => Promise<void>;
}

export function createWebhookSmsGateway(parameters: WebhookParameters): SmsGateway {
  return {
    async send(sms) {
      await postWebhook(parameters, sms);
    },
  };
}
