import { fireEvent, screen } from '@testing-library/react-native';

import { createBusinessFixture } from './business-fixture';
import { renderApp } from './render-app';

export async function openEditor(...options: Parameters<typeof createBusinessFixture>) {
  const fixture = await createBusinessFixture(...options);
  await renderApp(fixture.client, '/business');
  await screen.findByLabelText('Business name');
  return { ...fixture, getDraft: fixture.client.session.business.getDraft };
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
