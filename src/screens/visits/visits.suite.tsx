import { act, fireEvent, screen } from '@testing-library/react-native';
import { denyLocation } from '@tests/support/directory';
import { pressControl } from '@tests/support/press-control';
import { advanceTime, layOutLists, renderApp } from '@tests/support/render-app';
import { createUnsyncedClient } from '@tests/support/unsynced-client';
import { createLocalTimeWindow, createVisitFixture } from '@tests/support/visit-fixture';

import { SYNC_TIMEOUT_MS } from '@/state/shared/first-sync';

import { PETALING_JAYA } from '../../../dev/seed/locations';

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('the request form', () => {
  async function renderForm(earlierVisitFields?: object) {
    const fixture = await createVisitFixture('customer');
    if (earlierVisitFields) fixture.createRequest(earlierVisitFields);
    await renderApp(fixture.client, `/conversation/${fixture.conversationId}`);
    await pressControl('Attach');
    await pressControl('Request a visit');
    await screen.findByLabelText('Job');
    return fixture;
  }

  function fillForm() {
    enterText('Job', ' Fix the  sink ');
    enterText('Address', 'B-12-3');
  }

  test('names the missing fields', async () => {
    await renderForm();

    await pressControl('Send request');

    expect(screen.getByText('Describe the job.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the address.')).toBeOnTheScreen();
  });

  test('sends the selected time and pin', async () => {
    const { server } = await renderForm();
    fillForm();
    await pressControl(/^From, /);
    fireEvent(screen.UNSAFE_getByType('TimePicker'), 'change', '15:00');
    await pressControl(/^Map pin/);
    await pressControl('Use this pin');

    await pressControl('Send request');

    expect(server.visits.documents.listDocuments()).toMatchObject([
      { job: 'Fix the sink', timeWindow: createLocalTimeWindow(1, 15), point: PETALING_JAYA },
    ]);
  });

  test('creates one visit when the user repeats a request whose response was lost', async () => {
    const { server, client } = await renderForm();
    fillForm();
    client.connection.injectFaults('requestVisit', 'response-lost');

    await pressControl('Send request');
    await pressControl('Send request');

    expect(client.connection.listRequests('requestVisit')).toHaveLength(2);
    expect(server.visits.documents.listDocuments()).toHaveLength(1);
  });

  test('reports an edit that was not applied because the first response was lost', async () => {
    const { client } = await renderForm();
    fillForm();
    client.connection.injectFaults('requestVisit', 'response-lost');
    await pressControl('Send request');
    enterText('Address', 'B-12-4');

    await pressControl('Send request');

    expect(screen.getByText(/already sent/)).toBeOnTheScreen();
  });

  test('returns from the map to the form on Back', async () => {
    await renderForm();
    fillForm();
    await pressControl(/^Map pin/);

    await pressControl('Back');

    expect(screen.getByDisplayValue('B-12-3')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test("starts the map at the Directory's place when location is denied", async () => {
    const { client } = await renderForm();
    const place = { lat: -6.2, lng: 106.8, label: 'Menteng' };
    denyLocation(client);
    client.session.directory.filters$.place.set(place);

    await pressControl(/^Map pin/);

    expect(client.device.map.getCamera()?.center).toEqual(place);
  });

  test('asks before it discards text', async () => {
    await renderForm();
    fillForm();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test("starts with the address of the user's last visit", async () => {
    await renderForm({ address: '8 Jalan Bangsar' });

    expect(screen.getByDisplayValue('8 Jalan Bangsar')).toBeOnTheScreen();
  });

  test("drops the last visit's pin when the address changes", async () => {
    await renderForm({ point: PETALING_JAYA });

    enterText('Address', '8 Jalan Bangsar');

    expect(screen.getByText('Add a pin for directions')).toBeOnTheScreen();
  });
});

test('the thread has one card for a visit that has changed', async () => {
  const { client, conversationId, providerId, createRequest, applyServerChange } =
    await createVisitFixture('customer');
  applyServerChange(createRequest(), { action: 'confirm' }, providerId);

  await renderApp(client, `/conversation/${conversationId}`);
  await layOutLists();

  expect(screen.getAllByRole('button', { name: 'View details' })).toHaveLength(1);
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

describe('a proposal that arrives while the provider is confirming', () => {
  async function renderOutdatedForm() {
    const fixture = await createVisitFixture('provider');
    const visit = fixture.createRequest();
    await renderApp(fixture.client, `/visits/${visit.id}/confirm`);
    await screen.findByText(/, 10:00–/);
    const proposal = { action: 'reschedule', timeWindow: createLocalTimeWindow(2, 15) } as const;
    fixture.applyServerChange(visit, proposal, fixture.customerId);
    await advanceTime();
  }

  test('disables the confirmation', async () => {
    await renderOutdatedForm();

    expect(screen.getByRole('button', { name: 'Confirm visit' })).toBeDisabled();
  });

  test('appears on "Show the latest"', async () => {
    await renderOutdatedForm();

    await pressControl('Show the latest');

    expect(screen.getByText(/, 15:00–/)).toBeOnTheScreen();
  });

  test('can be confirmed after "Show the latest"', async () => {
    await renderOutdatedForm();

    await pressControl('Show the latest');

    expect(screen.getByRole('button', { name: 'Confirm visit' })).toBeEnabled();
  });
});

test('closes the form when a confirmation is applied but its response is lost', async () => {
  const { client, createRequest } = await createVisitFixture('provider');
  const { id } = createRequest();
  await renderApp(client, `/visits/${id}`);
  await pressControl('Confirm');
  client.connection.injectFaults('changeVisit', 'response-lost');

  await pressControl('Confirm visit');

  expect(screen).toHavePathname(`/visits/${id}`);
});

test('keeps the form open when an earlier confirmation was applied with another price', async () => {
  const { client, createRequest } = await createVisitFixture('provider');
  const { id } = createRequest();
  await renderApp(client, `/visits/${id}`);
  await pressControl('Confirm');
  client.connection.stallListeners();
  client.connection.injectFaults('changeVisit', 'response-lost');
  await pressControl('Confirm visit');
  fireEvent.changeText(screen.getByLabelText(/Price/), 'RM 90');
  await pressControl('Confirm visit');

  await act(client.connection.reconnect);
  await advanceTime();

  expect(screen).toHavePathname(`/visits/${id}/confirm`);
});

test.each([
  ['provider', 'Decline visit', 'Declined'],
  ['customer', 'Cancel visit', 'Cancelled'],
] as const)('the %s ends a request with "%s"', async (role, label, expectedStatus) => {
  const { client, createRequest } = await createVisitFixture(role);
  await renderApp(client, `/visits/${createRequest().id}`);

  await pressControl(label);
  await pressControl(label);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test.each([
  ['provider', 1],
  ['customer', 0],
] as const)('shows the %s %i button for directions to the job', async (role, expectedCount) => {
  const { client, createRequest } = await createVisitFixture(role);

  await renderApp(client, `/visits/${createRequest().id}`);
  await screen.findByText('Fix the sink');

  expect(screen.queryAllByRole('button', { name: 'Directions' })).toHaveLength(expectedCount);
});

describe('the Visits list', () => {
  async function renderList() {
    const { client, createRequest } = await createVisitFixture('provider');
    for (const dayOffset of [3, -2, 1, -1]) {
      createRequest({ job: `Day ${dayOffset}`, timeWindow: createLocalTimeWindow(dayOffset) });
    }
    await renderApp(client);
    await pressControl('Visits');
  }

  async function listJobs() {
    await layOutLists();
    return screen.getAllByText(/^Day /).map(({ props }) => props.children);
  }

  test('shows upcoming visits, soonest first', async () => {
    await renderList();

    expect(await listJobs()).toEqual(['Day 1', 'Day 3']);
  });

  test('shows past visits, latest first', async () => {
    await renderList();

    await pressControl('Past', 'radio');

    expect(await listJobs()).toEqual(['Day -1', 'Day -2']);
  });
});

describe('a first sync that times out', () => {
  async function renderUnsyncedList() {
    const client = await createUnsyncedClient('Hafiz');
    await renderApp(client, '/visits');
    await advanceTime(SYNC_TIMEOUT_MS);
  }

  test('shows an error, and not the empty state', async () => {
    await renderUnsyncedList();

    expect(screen.getByText('Couldn’t load your visits')).toBeOnTheScreen();
  });

  test('completes on a retry', async () => {
    await renderUnsyncedList();

    await pressControl('Try again');

    expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
  });
});
