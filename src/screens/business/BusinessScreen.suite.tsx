import { AppError } from '@domain/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, openEditor } from '@tests/support/business-editor';
import { createBusinessFixture } from '@tests/support/business-fixture';
import { pressControl } from '@tests/support/press-control';
import { createOffering, createPromotion } from '@tests/support/provider-drafts';
import { renderApp } from '@tests/support/render-app';
import { ScrollView } from 'react-native';

describe('publishing', () => {
  test('names each missing field', async () => {
    await openEditor();

    await pressControl('Publish');

    expect(
      screen.getByText(
        'Add your business name, category, location and description before you publish.',
      ),
    ).toBeOnTheScreen();
  });

  test('scrolls to the first missing field', async () => {
    await openEditor('draft', { lat: null, lng: null, description: '' });
    fireEvent(screen.getByText('Location'), 'layout', { nativeEvent: { layout: { y: 300 } } });
    fireEvent(screen.getByText('Description'), 'layout', { nativeEvent: { layout: { y: 400 } } });

    await pressControl('Publish');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 300, animated: true });
  });

  test('removes the error when its field is corrected', async () => {
    await openEditor('draft', { name: '' });
    await pressControl('Publish');

    enterText('Business name', 'Hafiz Plumbing');

    expect(screen.queryByText(/before you publish/)).toBeNull();
  });

  test('names a field that the server rejects', async () => {
    const { server } = await openEditor('draft');
    server.callables.publishProvider = () => {
      throw new AppError('profile-incomplete', 'Invalid fields', { invalidFields: ['photoPaths'] });
    };

    await pressControl('Publish');

    expect(screen.getByText('Check your photos.')).toBeOnTheScreen();
  });

  test('shows "Unpublished changes" after Save draft on a published profile', async () => {
    await openEditor('published');
    enterText('Contact hours', 'Weekends');

    await pressControl('Save draft');

    expect(screen.getByText('Unpublished changes')).toBeOnTheScreen();
  });

  test('keeps a notice on screen after a failed request', async () => {
    const { client } = await openEditor('draft');
    client.connection.injectFaults('publishProvider', 'request-lost');

    await pressControl('Publish');

    expect(screen.getByText(/Couldn’t publish/)).toBeOnTheScreen();
  });

  test('removes the failure notice when a refresh shows that the request succeeded', async () => {
    const { client } = await openEditor('draft');
    client.connection.injectFaults('publishProvider', 'response-lost');
    await pressControl('Publish');

    await act(client.session.business.refreshProfile);

    expect(screen.queryByText(/Couldn’t publish/)).toBeNull();
  });

  test('includes unsaved edits', async () => {
    const { getServerProfile } = await openEditor('published');
    enterText('Contact hours', 'Weekends');

    await pressControl('Publish changes');

    expect(getServerProfile()).toMatchObject({
      draft: { hours: 'Weekends' },
      hasUnpublishedChanges: false,
    });
  });
});

describe('the menu', () => {
  test('unpublishes after a confirmation', async () => {
    await openEditor('published');

    await pressControl('More options');
    await pressControl(/Unpublish/);
    await pressControl('Unpublish');

    expect(screen.getByText('Unpublished')).toBeOnTheScreen();
  });

  test('keeps the profile when its deletion is cancelled', async () => {
    const { getServerProfile } = await openEditor('published');

    await pressControl('More options');
    await pressControl(/Delete profile/);
    await pressControl('Cancel');

    expect(getServerProfile()).not.toBeNull();
  });
});

describe('leaving with unsaved edits', () => {
  test('closes the editor on "Finish later"', async () => {
    await openEditor();
    enterText('Business name', 'Hafiz');

    await pressControl('Back');
    await pressControl(/Finish later/);

    expect(screen.queryByLabelText('Business name')).toBeNull();
  });

  test('keeps the edits on "Finish later"', async () => {
    const { getDraft } = await openEditor();
    enterText('Business name', 'Hafiz');

    await pressControl('Back');
    await pressControl(/Finish later/);

    expect(getDraft().name).toBe('Hafiz');
  });

  test('restores the saved draft on "Discard changes"', async () => {
    const { getDraft } = await openEditor('draft');
    enterText('Business name', 'Hafiz');

    await pressControl('Back');
    await pressControl(/Discard changes/);

    expect(getDraft().name).toBe('Hafiz Plumbing');
  });
});

describe('the location step', () => {
  test('stores the point under the pin with the approximate setting', async () => {
    const { client, getDraft } = await openEditor('draft');
    await pressControl(/^Location/);

    act(() => client.device.map.moveCamera({ center: { lat: 3.2, lng: 101.7 }, zoom: 15 }));
    fireEvent.press(screen.getByRole('switch'));
    await pressControl('Use this location');

    expect(getDraft()).toMatchObject({ lat: 3.2, lng: 101.7, isLocationApproximate: true });
  });

  test('keeps the approximate setting when the user goes back', async () => {
    const { getDraft } = await openEditor('draft');
    await pressControl(/^Location/);

    fireEvent.press(screen.getByRole('switch'));
    await pressControl('Back');

    expect(getDraft().isLocationApproximate).toBe(true);
  });

  test('takes the point and the area name from a searched place', async () => {
    const { server, getDraft } = await openEditor();
    const place = { id: 'tebet', label: 'Tebet', lat: -6.2265, lng: 106.8525, providerCount: 2 };
    server.callables.places = () => ({ places: [place] });
    await pressControl(/^Location/);

    await pressControl('Search address');
    await pressControl(/Tebet/);
    await pressControl('Use this location');

    expect(getDraft()).toMatchObject({ lat: place.lat, lng: place.lng, areaLabel: 'Tebet' });
  });

  test('asks for a pin when the location permission is denied', async () => {
    const { client } = await openEditor();
    client.device.location.requestPermission = async () => false;
    await pressControl(/^Location/);

    await pressControl('Use this location');

    expect(screen.getByText('Move the map to put the pin on your location.')).toBeOnTheScreen();
  });
});

describe('offerings and promotions', () => {
  test('stores an offering while it is being typed', async () => {
    const { getDraft } = await openEditor();
    await pressControl('Add a product or service');

    enterText('Title', 'Leak repair');
    enterText('Price', 'RM 80');

    expect(getDraft().offerings).toMatchObject([{ title: 'Leak repair', priceText: 'RM 80' }]);
  });

  test('does not save an offering without a title', async () => {
    await openEditor();
    await pressControl('Add a product or service');
    enterText('Price', 'RM 80');
    await pressControl('Back');

    await pressControl('Save draft');

    expect(screen.getByText('Check your products and services.')).toBeOnTheScreen();
  });

  test('adds no offering that has only a kind', async () => {
    const { getDraft } = await openEditor();
    await pressControl('Add a product or service');

    fireEvent.press(screen.getByRole('radio', { name: 'Product' }));

    expect(getDraft().offerings).toEqual([]);
  });

  test('keeps the position of an edited offering', async () => {
    const offerings = [
      createOffering(),
      createOffering({ id: 'offering-2', title: 'Water filter' }),
    ];
    const { getDraft } = await openEditor('draft', { offerings });
    await pressControl(/Leak repair/);

    enterText('Title', 'Pipe repair');

    expect(getDraft().offerings).toMatchObject([
      { title: 'Pipe repair' },
      { title: 'Water filter' },
    ]);
  });

  test('removes an offering after a confirmation', async () => {
    const { getDraft } = await openEditor('draft', { offerings: [createOffering()] });
    await pressControl(/Leak repair/);

    await pressControl('Remove');
    await pressControl('Remove');

    expect(getDraft().offerings).toEqual([]);
  });

  test.each([
    ['Expired', { endsOn: '2020-01-31' }],
    ['Scheduled', { startsOn: '2099-01-01' }],
  ])('labels a promotion "%s"', async (label, dates) => {
    await openEditor('published', { promotions: [createPromotion(dates)] });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('moves the last day when the first day passes it', async () => {
    const { getDraft } = await openEditor();
    await pressControl('Add a promotion');
    enterText('Title', '15% off repairs');

    await pressControl(/^First day/);
    fireEvent(screen.UNSAFE_getByType('DatePicker'), 'change', '2099-06-01');

    expect(getDraft().promotions).toMatchObject([{ startsOn: '2099-06-01', endsOn: '2099-06-01' }]);
  });
});

test('previews unsaved edits', async () => {
  await openEditor('draft');
  enterText('Business name', 'Hafiz & Sons');

  await pressControl('Preview');

  expect(screen.getByRole('heading', { name: 'Hafiz & Sons' })).toBeOnTheScreen();
});

test('shows an error, and not an empty form, when the first load fails', async () => {
  const { client } = await createBusinessFixture('published');
  client.device.connectivity.setOnline(false);

  await renderApp(client, '/business');

  expect(await screen.findByText('Couldn’t load your business')).toBeOnTheScreen();
});
