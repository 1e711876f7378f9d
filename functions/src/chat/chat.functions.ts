import { membershipSchema, toBusinessProfile } from '@domain/conversation';
import { HOUR_MS } from '@domain/time';
import { isEqual } from 'es-toolkit';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';

import { parseListing } from '../directory/listings';
import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { dropMalformedEvents, getTriggerOptions } from '../shared/trigger';
import { handleMembershipUpdate } from './handle-membership-update';
import { openConversation } from './open-conversation';
import { refreshBusinessProfile, refreshPeerProfile } from './refresh-profiles';
import { refreshSummary } from './refresh-summary';

export function createChatFunctions(context: BackendContext): FunctionGroup {
  const { firestore } = context;
  const triggerOptions = getTriggerOptions(context);

  return {
    ...defineCallable(context, {
      name: 'openConversation',
      handler: openConversation,
      rateLimit: { limit: 120, windowMs: HOUR_MS },
    }),

    refreshSummaryOnMessage: onDocumentWritten(
      { ...triggerOptions, document: 'messages/{messageId}' },
      dropMalformedEvents(async ({ data }) => {
        if (!data?.after.exists) return;
        await refreshSummary(firestore, String(data.after.get('conversationId')));
      }),
    ),

    forwardReceiptsOnMembership: onDocumentUpdated(
      { ...triggerOptions, document: 'memberships/{membershipId}' },
      dropMalformedEvents(async ({ data }) => {
        if (!data) return;
        const before = membershipSchema.parse(data.before.data());
        await handleMembershipUpdate(firestore, before, membershipSchema.parse(data.after.data()));
      }),
    ),

    refreshPeerProfileOnUser: onDocumentUpdated(
      { ...triggerOptions, document: 'users/{userId}' },
      dropMalformedEvents(async ({ data, params }) => {
        const hasProfileChanged = ['displayName', 'photoPath', 'status'].some(
          (field) => data?.before.get(field) !== data?.after.get(field),
        );
        if (hasProfileChanged) await refreshPeerProfile(firestore, params.userId);
      }),
    ),

    refreshBusinessProfileOnListing: onDocumentWritten(
      { ...triggerOptions, document: 'providerListings/{providerId}' },
      dropMalformedEvents(async ({ data, params }) => {
        const [before, after] = [data?.before, data?.after].map((snapshot) => {
          const listing = snapshot && parseListing(snapshot);
          return listing && toBusinessProfile(listing);
        });
        if (!isEqual(before, after)) await refreshBusinessProfile(firestore, params.providerId);
      }),
    ),
  };
}
