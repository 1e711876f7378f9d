import { when } from '@legendapp/state';
import { createVisitFixture } from '@tests/support/visit-fixture';

describe('after an offline restart', () => {
  async function createRestartedFixture() {
    const { client, conversationId, createRequest } = await createVisitFixture('customer');
    const { id } = createRequest();
    await when(() => client.session.visits.getVisit(id));
    client.device.connectivity.setOnline(false);
    await client.restart();
    const { visits } = client.session;
    await when(visits.hasSynced);
    return { visits, visitId: id, conversationId };
  }

  test('lists the visits', async () => {
    const { visits, visitId } = await createRestartedFixture();

    expect(visits.listVisits()).toMatchObject([{ id: visitId, job: 'Fix the sink' }]);
  });

  test("has the membership of a visit's conversation", async () => {
    const { visits, conversationId } = await createRestartedFixture();

    expect(visits.getMembership(conversationId)?.business?.name).toBe('Hafiz Plumbing');
  });
});

test("shows the user's change before the listener delivers it", async () => {
  const { client, createRequest } = await createVisitFixture('provider');
  const visit = createRequest();
  client.connection.stallListeners();

  await client.session.visits.changeVisit(visit, { action: 'confirm' });

  expect(client.session.visits.getVisit(visit.id)?.status).toBe('confirmed');
});

test('keeps a later version when the response to an earlier change arrives after it', async () => {
  const { server, client, customerId, providerId, createRequest, applyServerChange } =
    await createVisitFixture('provider');
  const { visits } = client.session;
  const visit = createRequest();
  server.callables.changeVisit = async () => {
    const confirmedVisit = applyServerChange(visit, { action: 'confirm' }, providerId);
    applyServerChange(confirmedVisit, { action: 'cancel' }, customerId);
    await when(() => visits.getVisit(visit.id)?.status === 'cancelled');
    return confirmedVisit;
  };

  await visits.changeVisit(visit, { action: 'confirm' });

  expect(visits.getVisit(visit.id)?.status).toBe('cancelled');
});
