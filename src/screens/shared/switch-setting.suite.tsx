import { act, renderHook } from '@testing-library/react-native';
import { createContactsFixture } from '@tests/support/contacts-fixture';
import type { FakeDevice } from '@tests/support/fake-device';

import { ApplicationProvider } from '@/state/application/application.context';
import { SessionContext } from '@/state/session/session.context';

import type { SwitchSetting } from './switch-setting';
import { useContactSyncSetting } from './useContactSyncSetting';
import { useNotificationsSetting } from './useNotificationsSetting';

async function renderSetting(
  useSetting: () => SwitchSetting,
  prepareDevice?: (device: FakeDevice) => void,
) {
  const fixture = await createContactsFixture(prepareDevice);
  const { application, session } = fixture.client;
  const { result } = renderHook(useSetting, {
    wrapper: ({ children }) => (
      <ApplicationProvider application={application}>
        <SessionContext value={session}>{children}</SessionContext>
      </ApplicationProvider>
    ),
  });
  return {
    ...fixture,
    isEnabled: () => result.current.isEnabled,
    setEnabled: (isEnabled: boolean) => act(async () => result.current.setEnabled(isEnabled)),
    getDialog: () => application.dialogs.getTopDialog()?.props,
  };
}

describe('Notifications', () => {
  test('turning it off updates the account', async () => {
    const { server, user, setEnabled } = await renderSetting(useNotificationsSetting);

    await setEnabled(false);

    expect(server.accounts.getDocument(user.userId).notificationsEnabled).toBe(false);
  });

  test('turning it on requests the permission again after a refusal', async () => {
    const { client, isEnabled, setEnabled } = await renderSetting(
      useNotificationsSetting,
      ({ notifications }) => {
        notifications.permission = 'requestable';
        notifications.promptResult = 'requestable';
      },
    );
    expect(isEnabled()).toBe(false);
    client.device.notifications.promptResult = 'granted';

    await setEnabled(true);

    expect(isEnabled()).toBe(true);
  });

  test('turning it on after a denial offers the system settings', async () => {
    const { getDialog, setEnabled } = await renderSetting(useNotificationsSetting, (device) => {
      device.notifications.permission = 'denied';
    });

    await setEnabled(true);

    expect(getDialog()).toMatchObject({ confirmLabel: 'Open Settings' });
  });
});

describe('Contact sync', () => {
  test('turning it off and on syncs again', async () => {
    const { listMatchRequests, setEnabled } = await renderSetting(useContactSyncSetting);
    await setEnabled(false);

    await setEnabled(true);

    expect(listMatchRequests()).toHaveLength(2);
  });

  test('turning it on explains the upload before the first system prompt', async () => {
    const { getDialog, setEnabled } = await renderSetting(useContactSyncSetting, (device) => {
      device.addressBook.permission = 'undetermined';
    });

    await setEnabled(true);

    expect(getDialog()).toMatchObject({ confirmLabel: 'Find my contacts' });
  });

  test('turning it on after a denial offers the system settings', async () => {
    const { getDialog, setEnabled } = await renderSetting(useContactSyncSetting, (device) => {
      device.addressBook.permission = 'denied';
    });

    await setEnabled(true);

    expect(getDialog()).toMatchObject({ confirmLabel: 'Open Settings' });
  });
});
