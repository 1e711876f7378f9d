import { initializeApp } from 'firebase-admin/app';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createFunctions } from './create-functions';
import { createS3ObjectStore } from './gateways/object-store.gateway';
import { createWebhookPushSender } from './gateways/push.gateway';
import { createWebhookSmsGateway } from './gateways/sms.gateway';
import { createCloudTaskQueue } from './gateways/task-queue.gateway';
import { createTurnRestGateway } from './gateways/turn.gateway';
import { readParameter } from './shared/parameters';

const region = defineString('FUNCTIONS_REGION', { default: 'asia-southeast1' });
const codeHashKey = defineSecret('CODE_HASH_KEY');
const pushWebhookUrl = defineString('PUSH_WEBHOOK_URL');
const pushWebhookSecret = defineSecret('PUSH_WEBHOOK_SECRET');
const s3Parameters = {
  bucketUrl: defineString('S3_BUCKET_URL'),
  region: defineString('S3_REGION'),
  accessKeyId: defineString('S3_ACCESS_KEY_ID'),
  secretAccessKey: defineSecret('S3_SECRET_ACCESS_KEY'),
};
const smsWebhookUrl = defineString('SMS_WEBHOOK_URL');
const smsWebhookSecret = defineSecret('SMS_WEBHOOK_SECRET');
const turnUrls = defineString('TURN_URLS');
const turnSecret = defineSecret('TURN_SECRET');

initializeApp();
setGlobalOptions({
  // The platform's default of 100 exceeds the Cloud Run quota of some new projects.
  maxInstances: defineInt('FUNCTIONS_MAX_INSTANCES', { default: 10 }),
  // An instance serves 80 requests at once.
  memory: '512MiB',
});

// The Firebase CLI deploys each top-level property of the module under the property's name.
module.exports = createFunctions({
  region,
  gateways: {
    push: createWebhookPushSender({ url: pushWebhookUrl, secret: pushWebhookSecret }),
    objectStore: createS3ObjectStore(s3Parameters),
    sms: createWebhookSmsGateway({ url: smsWebhookUrl, secret: smsWebhookSecret }),
    taskQueue: createCloudTaskQueue(() => region.value()),
    turn: createTurnRestGateway({ urls: turnUrls, secret: turnSecret }),
  },
  secrets: {
    getCodeHashKey: () => readParameter(codeHashKey),
    bindings: {
      codeHash: [codeHashKey],
      push: [pushWebhookSecret],
      objectStore: [s3Parameters.secretAccessKey],
      sms: [smsWebhookSecret],
      turn: [turnSecret],
    },
  },
});
