import { AppError } from '@domain/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeClient } from '@tests/support/fake-client';
import { createFakeDevice } from '@tests/support/fake-device';
import { createFakeServer } from '@tests/support/fake-server';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';

async function renderWelcome({ languageTag = 'en-MY' } = {}) {
  const server = createFakeServer();
  const user = server.createUser(null);
  server.callables.requestCode = () => ({ resendAfterSeconds: 30 });
  server.callables.verifyCode = () => ({ ...user, customToken: user.userId });
  const device = createFakeDevice();
  device.locale.languageTag = languageTag;
  const client = await createFakeClient(server, null, device);
  await renderApp(client);
  return { server, client };
}

async function submitPhone(phone = '012-345 6789') {
  fireEvent.changeText(await screen.findByLabelText('Your phone number'), phone);
  await pressControl('Send code');
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
  await advanceTime();
}

test("starts in the device's language", async () => {
  await renderWelcome({ languageTag: 'zh-Hans-MY' });

  expect(await screen.findByRole('button', { name: '发送验证码' })).toBeOnTheScreen();
});

test('switches the language', async () => {
  await renderWelcome();

  await pressControl('English');
  fireEvent.press(await screen.findByRole('radio', { name: 'Melayu' }));

  expect(await screen.findByRole('button', { name: 'Hantar kod' })).toBeOnTheScreen();
});

test('explains an invalid number', async () => {
  await renderWelcome();

  await submitPhone('011-234 5678');

  expect(screen.getByRole('alert')).toHaveTextContent(/That number isn’t valid/);
});

test('requests a code for the country chosen in the picker', async () => {
  const { client } = await renderWelcome();
  await pressControl('Country code +60');
  fireEvent.changeText(screen.getByLabelText('Name or code'), ' INDO');
  await layOutLists();
  fireEvent.press(screen.getByRole('radio', { name: /Indonesia/ }));

  await submitPhone('0812-3456-7890');

  expect(client.connection.listRequests('requestCode')).toEqual([
    { phone: '+6281234567890', language: 'en' },
  ]);
});

test('continues to the code screen when an earlier code is still usable', async () => {
  const { server } = await renderWelcome();
  server.callables.requestCode = () => {
    throw new AppError('rate-limited', 'Too early', { retryAfterSeconds: 24, hasUsableCode: true });
  };

  await submitPhone();

  expect(screen.getByText('Resend code in 0:24')).toBeOnTheScreen();
});

test('offers a resend when the countdown ends', async () => {
  await renderWelcome();
  await submitPhone();

  await advanceTime(30_250);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeOnTheScreen();
});

describe('after a lost verification request', () => {
  beforeEach(async () => {
    const { client } = await renderWelcome();
    await submitPhone();
    client.connection.injectFaults('verifyCode', 'request-lost');
    await enterCode('481907');
  });

  test('shows a connection error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Dekat/);
  });

  test('keeps the resend countdown', () => {
    expect(screen.getByText(/Resend code in/)).toBeOnTheScreen();
  });
});

test('verifies the code of a pasted SMS', async () => {
  const { client } = await renderWelcome();
  await submitPhone();

  await enterCode('RM0 481907 is your Dekat code.');

  expect(client.connection.listRequests('verifyCode')).toMatchObject([
    { phone: '+60123456789', code: '481907' },
  ]);
});

describe('"Try again" after a failed token exchange', () => {
  async function retrySignIn() {
    const { client } = await renderWelcome();
    await submitPhone();
    client.connection.injectFaults('signIn', 'request-lost');
    await enterCode('481907');
    await pressControl('Try again');
    return client;
  }

  test('signs in', async () => {
    await retrySignIn();

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  test('repeats the same verifyCode request', async () => {
    const client = await retrySignIn();

    const [firstRequest, secondRequest] = client.connection.listRequests('verifyCode');
    expect(secondRequest).toEqual(firstRequest);
  });
});
