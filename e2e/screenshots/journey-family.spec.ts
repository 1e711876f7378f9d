import { createRandomPhone, createUser } from '../../dev/seed/factories';
import { expectAudio, getCallTimer, placeCall } from '../support/calls';
import { getBubble, getChatRow, openChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { recordVoice } from '../support/message-actions';
import { readLatestCode } from '../support/sign-in';
import { trackPeerConnections } from '../support/webrtc-probe';
import { captureScreen } from './capture';

function toFullWidthDigits(text: string) {
  return text.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]);
}

function toNationalNumber(phone: string) {
  return phone.replace('+60', '0');
}

test('a Chinese reader signs in, finds family, sends a voice message and calls', async ({
  backend,
  openDevice,
  signInAs,
}) => {
  test.slow();
  const phone = createRandomPhone();
  const mother = await createUser(backend, { displayName: '陈美玲' });
  const brother = await createUser(backend, { displayName: 'Jason Lim' });
  const addressBook = {
    妈妈: toFullWidthDigits(toNationalNumber(mother.phone)),
    大哥: brother.phone,
    三姑: createRandomPhone(),
  };
  const [device, motherDevice] = await Promise.all([
    openDevice({ settings: { contacts: 'undetermined', addressBook } }),
    signInAs(mother),
  ]);
  const { page, t, getButton } = device;

  await test.step('signs in with full-width digits', async () => {
    const phoneField = page.getByRole('textbox', { name: t('auth.phoneLabel') });
    await phoneField.pressSequentially(toFullWidthDigits(toNationalNumber(phone)));
    await captureScreen(device, 'journey-family-01-welcome');
    await getButton(t('auth.sendCode')).click();
    const codeField = page.getByRole('textbox', { name: t('auth.codeLabel') });
    await codeField.waitFor();
    const code = toFullWidthDigits(await readLatestCode(phone));
    await codeField.pressSequentially(code.slice(0, -1));
    await captureScreen(device, 'journey-family-02-code');
    await page.keyboard.insertText(code.slice(-1));
  });

  await test.step('sets up a profile and allows contacts', async () => {
    await page.getByRole('textbox', { name: t('profile.nameLabel') }).fill('林慧敏');
    await captureScreen(device, 'journey-family-03-profile');
    await getButton(t('common.continue')).click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(device, 'journey-family-04-contacts-consent');
    page.once('dialog', (systemPrompt) => systemPrompt.accept());
    await getButton(t('contacts.findContacts')).click();
    await expect(page.getByText(t('chat.emptyTitle'))).toBeVisible();
    await captureScreen(device, 'journey-family-05-no-chats');
  });

  await test.step('finds a relative by a Chinese name', async () => {
    await getButton(t('chat.startChat')).click();
    await expect(page.getByText('大哥')).toBeVisible();
    await captureScreen(device, 'journey-family-06-contacts');
    await page.getByRole('searchbox').fill('美玲');
    await expect(page.getByText('大哥')).toBeHidden();
    await captureScreen(device, 'journey-family-07-search');
    await openChat(device, '妈妈');
    await expect(page.getByText(t('chat.emptyThreadTitle'))).toBeVisible();
    await captureScreen(device, 'journey-family-08-empty-thread');
  });

  await test.step('sends a voice message', async () => {
    await recordVoice(device);
    await captureScreen(device, 'journey-family-09-recording');
    await getButton(t('chat.send')).click();
    await expect(getButton(t('voice.play'))).toBeVisible();
    await captureScreen(device, 'journey-family-10-voice-sent');
  });

  await test.step('the relative plays it', async () => {
    await expect(getChatRow(motherDevice, '林慧敏')).toContainText(t('voice.message'));
    await captureScreen(motherDevice, 'journey-family-11-relative-chats');
    await openChat(motherDevice, '林慧敏');
    await motherDevice.getButton(t('voice.play')).click();
    await expect(motherDevice.page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
    await captureScreen(motherDevice, 'journey-family-12-relative-plays');
  });

  await test.step('calls the relative', async () => {
    await Promise.all([page, motherDevice.page].map(trackPeerConnections));
    await placeCall(device, motherDevice);
    await captureScreen(device, 'journey-family-13-ringing');
    await captureScreen(motherDevice, 'journey-family-14-relative-incoming');
    await motherDevice.getButton(t('calls.accept')).click();
    await getCallTimer(device).waitFor();
    await Promise.all([device, motherDevice].map(expectAudio));
    await captureScreen(device, 'journey-family-15-call');
    await getButton(t('calls.end')).click();
    await expect(page.getByText(t('calls.ended'))).toBeHidden();
    await expect(getBubble(device, t('calls.voiceCall'))).toBeVisible();
    await captureScreen(device, 'journey-family-16-call-entry');
  });
});
