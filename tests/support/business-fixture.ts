import type { ProviderDraft, ProviderStatus } from '@domain/provider-draft';

import { createFakeClient } from './fake-client';
import { createFakeServer } from './fake-server';
import { createCompleteDraft } from './provider-drafts';

/** A signed-in user who has a complete profile with `status`. A null `status` gives no profile. */
export async function createBusinessFixture(
  status: ProviderStatus | null = null,
  fields: Partial<ProviderDraft> = {},
) {
  const server = createFakeServer();
  const user = server.createUser('Hafiz');
  if (status !== null) {
    const draft = createCompleteDraft(fields);
    server.business.profiles.setDocument(user.userId, {
      draft,
      status,
      hasUnpublishedChanges: false,
    });
  }
  return {
    server,
    user,
    client: await createFakeClient(server, user),
    getServerProfile: () => server.business.profiles.getDocument(user.userId),
  };
}
