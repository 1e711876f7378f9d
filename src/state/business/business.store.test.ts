import { createEmptyDraft } from '@domain/provider-draft';
import { createBusinessFixture } from '@tests/support/business-fixture';
import { createFakeClient } from '@tests/support/fake-client';
import { waitUntil } from '@tests/support/wait-until';

async function createLoadedFixture(...options: Parameters<typeof createBusinessFixture>) {
  const fixture = await createBusinessFixture(...options);
  const { business } = fixture.client.session;
  await business.refreshProfile();
  return { ...fixture, business };
}

test('keeps edits after a failed save', async () => {
  const { business, client } = await createLoadedFixture('draft');
  business.editDraft({ name: 'Hafiz & Sons' });
  client.connection.injectFaults('saveDraft', 'request-lost');

  await expect(business.saveDraft()).rejects.toMatchObject({ code: 'unavailable' });

  expect(business.getDraft().name).toBe('Hafiz & Sons');
  expect(business.hasUnsavedEdits()).toBe(true);
});

test('keeps edits after a restart', async () => {
  const { business, client } = await createLoadedFixture('draft');
  business.editDraft({ name: 'Hafiz & Sons' });

  await client.restart();
  await client.session.business.refreshProfile();

  expect(client.session.business.getDraft().name).toBe('Hafiz & Sons');
});

test('shows the stored profile after a restart without a connection', async () => {
  const { client } = await createLoadedFixture('published');
  client.device.connectivity.setOnline(false);

  await client.restart();

  expect(client.session.business.getDraft().name).toBe('Hafiz Plumbing');
});

describe('the retry of a save whose response was lost', () => {
  async function createLostResponseFixture() {
    const { business, client } = await createLoadedFixture();
    business.editDraft({ name: 'Hafiz Plumbing' });
    client.connection.injectFaults('saveDraft', 'response-lost');
    await business.saveDraft().catch(() => {});
    return { business, client };
  }

  test('sends no second request', async () => {
    const { business, client } = await createLostResponseFixture();

    await business.saveDraft();

    expect(client.connection.listRequests('saveDraft')).toHaveLength(1);
  });

  test('leaves no unsaved edits', async () => {
    const { business } = await createLostResponseFixture();

    await business.saveDraft();

    expect(business.hasUnsavedEdits()).toBe(false);
  });
});

test('saves text without its extra whitespace', async () => {
  const { business, getServerProfile } = await createLoadedFixture();
  business.editDraft({ name: ' Hafiz   Plumbing ' });

  await business.saveDraft();

  expect(getServerProfile()?.draft.name).toBe('Hafiz Plumbing');
});

test('has no unsaved edits after a save that removed whitespace', async () => {
  const { business } = await createLoadedFixture();
  business.editDraft({ name: ' Hafiz   Plumbing ' });

  await business.saveDraft();

  expect(business.hasUnsavedEdits()).toBe(false);
});

test('keeps an edit that is made during a save', async () => {
  const { business, server } = await createLoadedFixture();
  business.editDraft({ name: 'Hafiz' });
  server.business.profiles.subscribe(() => business.editDraft({ name: 'Hafiz Plumbing' }));

  await business.saveDraft();

  expect(business.getDraft().name).toBe('Hafiz Plumbing');
});

test('keeps an edit that restores the earlier value during a save', async () => {
  const { business, server } = await createLoadedFixture('draft', { radiusKm: 10 });
  business.editDraft({ radiusKm: 25 });
  server.business.profiles.subscribe(() => business.editDraft({ radiusKm: 10 }));

  await business.saveDraft();

  expect(business.getDraft().radiusKm).toBe(10);
});

test('keeps a field that another device saved', async () => {
  const { business, server, user, getServerProfile } = await createLoadedFixture('draft');
  const otherDevice = await createFakeClient(server, user);
  otherDevice.session.business.editDraft({ hours: 'Weekends' });
  await otherDevice.session.business.saveDraft();

  business.editDraft({ name: 'Hafiz & Sons' });
  await business.saveDraft();

  expect(getServerProfile()?.draft).toMatchObject({ name: 'Hafiz & Sons', hours: 'Weekends' });
});

test('has no unsaved edits after a field returns to its saved value', async () => {
  const { business } = await createLoadedFixture('draft');

  business.editDraft({ name: 'Hafiz' });
  business.editDraft({ name: 'Hafiz Plumbing' });

  expect(business.hasUnsavedEdits()).toBe(false);
});

test("publishes with the device's time zone", async () => {
  const { business, client } = await createLoadedFixture('draft');
  client.device.locale.timeZone = 'Asia/Jakarta';

  await business.publishProfile();

  expect(client.connection.listRequests('publishProvider')).toEqual([{ timeZone: 'Asia/Jakarta' }]);
});

test('keeps the status "draft" when publishing fails', async () => {
  const { business, client } = await createLoadedFixture('draft');
  client.connection.injectFaults('publishProvider', 'request-lost');

  await business.publishProfile().catch(() => {});

  expect(business.getStatus()).toBe('draft');
});

test('fetches the status on reconnection when the response to publishing was lost', async () => {
  const { business, client } = await createLoadedFixture('draft');
  client.connection.injectFaults('publishProvider', 'response-lost');
  await business.publishProfile().catch(() => {});

  client.device.connectivity.setOnline(false);
  client.device.connectivity.setOnline(true);

  await waitUntil(() => expect(business.getStatus()).toBe('published'));
});

test('removes unsaved edits with the profile', async () => {
  const { business } = await createLoadedFixture('published');
  business.editDraft({ hours: 'Weekends' });

  await business.deleteProfile();

  expect(business.getDraft()).toEqual(createEmptyDraft());
});
