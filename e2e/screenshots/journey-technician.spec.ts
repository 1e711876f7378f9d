import { createRandomCenter } from '@tests/support/listings';

import { createConversation, createUser } from '../../dev/seed/factories';
import { createRequestedVisit } from '../../dev/seed/visit-factories';
import {
  addBusinessPhoto,
  getPickerField,
  getRelativeStartMs,
  getTextField,
  openMyBusiness,
  selectCategory,
} from '../support/business';
import { getBubble, getChatRow, getStatusIcon, openChat, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';
import { disconnectBeforeResponse } from './lost-response';

const BUSINESS_NAME = 'Zul Aircond';
const REPLY_TEXT = 'Yes, RM 80 per unit.';
const JOB = 'Service two aircon units';

test('a technician publishes and takes a job on an unreliable connection', async ({
  backend,
  signInAs,
  language,
}) => {
  const device = await signInAs('Zul', { settings: { location: createRandomCenter() } });
  const { page, t, getButton, user: provider } = device;
  const reason = t('errors.unavailable');
  const customer = await createUser(backend, { displayName: 'Mei Ling' });

  await test.step('completes the profile after the connection drops', async () => {
    await openMyBusiness(device);
    await getTextField(device, t('businessForm.nameLabel')).fill(BUSINESS_NAME);
    await device.setOnline(false);
    await getPickerField(device, t('businessForm.categoryLabel')).click();
    await selectCategory(device, language, 'home-services');
    await selectCategory(device, language, 'air-conditioning');
    await getPickerField(device, t('businessForm.locationLabel')).click();
    await getTextField(device, t('businessForm.areaLabel')).fill('Taman Melati');
    await getButton(t('businessForm.useLocation')).click();
    await getTextField(device, t('businessForm.descriptionLabel')).fill(
      'Aircon servicing, gas top-ups and repairs.',
    );
    await addBusinessPhoto(device);
    await captureScreen(device, 'journey-technician-1-offline');
  });

  await test.step('keeps the edits and the photo across a restart', async () => {
    await page.reload();
    await expect(getTextField(device, t('businessForm.nameLabel'))).toHaveValue(BUSINESS_NAME);
    await device.setOnline(true);
    await expect(page.getByText(t('businessForm.cover'), { exact: true })).toBeVisible();
    await captureScreen(device, 'journey-technician-2-resumed');
  });

  await test.step('loses the response to Save draft', async () => {
    await disconnectBeforeResponse(device, /documents:commit/);
    await getButton(t('business.saveDraft')).click();
    await expect(page.getByText(t('business.saveFailed', { reason }))).toBeVisible();
    await captureScreen(device, 'journey-technician-3-save-failed');
    await device.setOnline(true);
    await expect(page.getByText(t('business.saveFailed', { reason }))).toBeHidden();
  });

  await test.step('loses the response to Publish', async () => {
    await disconnectBeforeResponse(device, /publishProvider$/);
    await getButton(t('business.publish')).click();
    await expect(page.getByText(t('business.publishFailed', { reason }))).toBeVisible();
    await captureScreen(device, 'journey-technician-4-publish-failed');
    await device.setOnline(true);
    await expect(getButton(t('business.viewProfile'))).toBeVisible();
    await captureScreen(device, 'journey-technician-5-published');
    await getButton(t('common.back')).click();
  });

  await test.step('answers an enquiry offline', async () => {
    const body = 'Can you service my aircon this week?';
    const messages = [{ sender: customer, body, createdAtMs: Date.now() }];
    const enquiry = { user: customer, peer: provider, isEnquiry: true, messages, unreadCount: 1 };
    await createConversation(backend, enquiry);
    await expect(getChatRow(device, 'Mei Ling')).toContainText(body);
    await captureScreen(device, 'journey-technician-6-enquiry');

    await device.setOnline(false);
    await openChat(device, 'Mei Ling');
    await sendText(device, REPLY_TEXT);
    await expect(getStatusIcon(device, REPLY_TEXT, 'sending')).toBeVisible();
    await captureScreen(device, 'journey-technician-7-reply');
    await device.setOnline(true);
    await expect(getStatusIcon(device, REPLY_TEXT, 'sent')).toBeVisible();
  });

  await test.step('loses the response to a visit confirmation', async () => {
    const startMs = getRelativeStartMs(1);
    await createRequestedVisit(backend, { customer, provider, job: JOB, startMs });
    await getButton(t('visits.confirm')).click();
    await getTextField(device, t('visits.priceLabel')).fill('RM 160');
    await device.setOnline(false);
    await getButton(t('visits.confirmVisit')).click();
    await expect(page.getByText(t('errors.unavailable'))).toBeVisible();
    await captureScreen(device, 'journey-technician-8-confirm-failed');

    await device.setOnline(true);
    await expect(page.getByText(t('visits.offline'))).toBeHidden();
    await disconnectBeforeResponse(device, /changeVisit$/);
    const failedRequest = page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/changeVisit'),
    );
    await getButton(t('visits.confirmVisit')).click();
    await failedRequest;
    await device.setOnline(true);
    await expect(getBubble(device, 'RM 160')).toContainText(t('visits.confirmed'));
    await captureScreen(device, 'journey-technician-9-confirmed');
  });
});
