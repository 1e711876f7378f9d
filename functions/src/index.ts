import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createWebhookSmsGateway } from './gateways/sms.gateway';
import { readParameter } from './shared/parameters';

const region = defineString('FUNCTIONS_REGION', { default: 'asia-southeast1' });
const codeHashKey = defineSecret('CODE_HASH_KEY');
const smsWebhookUrl = defineString('SMS_WEBHOOK_URL');
const smsWebhookSecret = defineSecret('SMS_WEBHOOK_SECRET');

initializeApp();

// The Firebase CLI deploys each top-level property of the module under the property's name.
module.exports = createFunctions({
  region,
  gateways: {
    sms: createWebhookSmsGateway({ url: smsWebhookUrl, secret: smsWebhookSecret }),
  },
  secrets: {
    getCodeHashKey: () => readParameter(codeHashKey),
    bindings: { codeHash: [codeHashKey], sms: [smsWebhookSecret] },
  },
});
