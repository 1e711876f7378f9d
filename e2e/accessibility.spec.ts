import { randomUUID } from 'node:crypto';

import { listAppRoutes } from '@tests/support/app-routes';
import { uniq } from 'es-toolkit/array';

import { createRandomPhone, type SeededUser } from '../dev/seed/factories';
import { createCall } from '../functions/src/calls/create-call';
import { suspendAccount } from '../functions/src/safety/moderation';
import type { BackendContext } from '../functions/src/shared/context';
import { findSeriousViolations } from './support/accessibility';
import { seedScreenContent } from './support/accessibility-content';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { openLink } from './support/links';
import { pressDialogButton } from './support/settings';
import { enterCode, readLatestCode, requestCode } from './support/sign-in';

interface ScreenCase<Fixture> {
  /** The path of a file under src/app without its groups, and then any query. */
  route: string;
  /** Text or a label that the screen has only after its content has loaded. */
  text: string;
  /** The default opens `route` as a link. */
  openScreen?: (fixture: Fixture) => Promise<unknown>;
}

type ScreenFixture = Device & { routeParameters: Record<string, string> };
type SignInFixture = ScreenFixture & { phone: string };
type SessionFixture = ScreenFixture & {
  backend: BackendContext;
  user: SeededUser;
  peer: SeededUser;
};

const SIGN_IN_SCREENS: ScreenCase<SignInFixture>[] = [
  { route: '/country', text: 'Indonesia' },
  { route: '/+not-found', text: 'This link doesn’t work' },
  { route: '/welcome', text: 'Send code' },
  {
    route: '/code',
    text: 'Enter the code',
    openScreen: (fixture) => requestCode(fixture, fixture.phone),
  },
  {
    route: '/profile-setup',
    text: 'Your name',
    openScreen: async (fixture) => enterCode(fixture, await readLatestCode(fixture.phone)),
  },
];

/** In order, because a screen can need the data that an earlier one has loaded. */
const SESSION_SCREENS: ScreenCase<SessionFixture>[] = [
  { route: '/', text: 'Our shop' },
  { route: '/conversation/[conversationId]', text: 'Can you come today?' },
  { route: '/media/[messageId]', text: 'Our shop' },
  { route: '/send-location?conversationId=[conversationId]', text: 'Hafiz Plumbing' },
  { route: '/quick-replies', text: 'Quick replies' },
  { route: '/quick-replies/[replyId]', text: 'Save' },

  { route: '/new-chat', text: 'Find my contacts' },
  {
    route: '/new-chat',
    text: 'Call Pak Hafiz',
    openScreen: ({ getButton }) => getButton('Find my contacts').click(),
  },
  { route: '/contacts', text: 'Invite Farah' },

  { route: '/directory', text: 'Hafiz Plumbing' },
  {
    route: '/directory',
    text: 'Hafiz Plumbing',
    openScreen: ({ getButton, t }) => getButton(t('directory.showMap')).click(),
  },
  { route: '/filters', text: 'Apply' },
  { route: '/choose-place', text: 'Choose on map' },
  { route: '/choose-on-map', text: 'Search here' },
  { route: '/saved', text: 'Hafiz Plumbing' },
  { route: '/provider/[providerId]', text: 'Leak repair' },
  { route: '/reviews/[providerId]', text: 'Neat work' },
  { route: '/reviews/[providerId]/write', text: 'Your review' },

  { route: '/business', text: 'Leak repair' },
  { route: '/business/location', text: 'Location' },
  { route: '/business/offering/[offeringId]', text: 'Remove' },
  { route: '/business/promotion/[promotionId]', text: '2099' },
  { route: '/business/preview', text: '1 review' },
  { route: '/review-reply/[reviewId]', text: 'Neat work' },

  { route: '/request-visit?conversationId=[conversationId]', text: 'Send request' },
  { route: '/visits', text: 'Fix the sink' },
  { route: '/visits/[visitId]', text: 'Fix the sink' },
  { route: '/visits/[visitId]/confirm', text: 'Fix the sink' },
  { route: '/visits/[visitId]/reschedule', text: 'Propose another time' },

  { route: '/edit-profile', text: 'Your name' },
  { route: '/help', text: 'Contact support' },
  { route: '/blocked', text: 'Unblock Fast Cash Loans' },
  { route: '/delete-account', text: 'Delete my account' },
  {
    route: '/delete-account',
    text: 'Delete forever',
    openScreen: ({ getButton }) => getButton('Delete my account').click(),
  },
  {
    route: '/settings',
    text: 'Contact sync',
    async openScreen(fixture) {
      await pressDialogButton(fixture, 'Cancel');
      await openLink(fixture, '/settings');
    },
  },
  {
    route: '/call',
    text: 'Accept',
    openScreen: ({ backend, user, peer }) =>
      createCall(backend, { callId: randomUUID(), peerId: user.userId, providerId: null }, peer),
  },
  {
    route: '/suspended',
    text: 'Your account is suspended',
    openScreen: ({ backend, user }) => suspendAccount(backend.firestore, user.userId, 'spam'),
  },
];

async function auditScreens<Fixture extends ScreenFixture>(
  fixture: Fixture,
  screens: ScreenCase<Fixture>[],
) {
  const { page, routeParameters } = fixture;
  for (const { route, text, openScreen } of screens) {
    await test.step(route, async () => {
      const path = route.replaceAll(/\[(\w+)\]/g, (_segment, name) => routeParameters[name]);
      await (openScreen ? openScreen(fixture) : openLink(fixture, path));

      const content = page.getByText(text).or(page.getByLabel(text)).filter({ visible: true });
      await expect(content.first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await expect(page).toHaveURL(path);
      expect.soft(await findSeriousViolations(page), `${route} with "${text}"`).toEqual([]);
    });
  }
}

test('the screen lists cover every route file', () => {
  const routes = [...SIGN_IN_SCREENS, ...SESSION_SCREENS].map(({ route }) => route.split('?')[0]);

  expect(uniq(routes).sort()).toEqual(listAppRoutes().sort());
});

test('the sign-in screens have no serious axe violation', async ({ openDevice }) => {
  const device = await openDevice();
  await device.getButton('Send code').waitFor();

  await auditScreens(
    { ...device, routeParameters: {}, phone: createRandomPhone() },
    SIGN_IN_SCREENS,
  );
});

test('the screens of a session have no serious axe violation', async ({ backend, signInAs }) => {
  const { user, peer, location, routeParameters } = await seedScreenContent(backend);
  const addressBook = { 'Pak Hafiz': peer.phone, Farah: '019-876 5432' };
  const device = await signInAs(user, { settings: { location, addressBook } });

  await auditScreens({ ...device, routeParameters, backend, peer }, SESSION_SCREENS);
});
