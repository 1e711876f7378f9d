import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createWebhookPushSender } from './gateways/push.gateway';
import { createWebhookSmsGateway } from './gateways/sms.gateway';
import { readParameter } from './shared/parameters';

const region = defineString('FUNCTIONS_REGION', { default: 'asia-southeast1' });
const codeHashKey = defineSecret('CODE_HASH_KEY');
const pushWebhookUrl = defineString('PUSH_WEBHOOK_URL');
const pushWebhookSecret = defineSecret('PUSH_WEBHOOK_SECRET');
const smsWebhookUrl = defineString('SMS_WEBHOOK_URL');
const smsWebhookSecret = defineSecret('SMS_WEBHOOK_SECRET');

initializeApp();

// The Firebase CLI deploys each top-level property of the module under the property's name.
module.exports = createFunctions({
  region,
  gateways: {
    push: createWebhookPushSender({ url: pushWebhookUrl, secret: pushWebhookSecret }),
    sms: createWebhookSmsGateway({ url: smsWebhookUrl, secret: smsWebhookSecret }),
  },
  secrets: {
    getCodeHashKey: () => readParameter(codeHashKey),
    bindings: { codeHash: [codeHashKey], push: [pushWebhookSecret], sms: [smsWebhookSecret] },
  },
});
