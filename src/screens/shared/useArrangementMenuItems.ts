import type { Membership } from '@domain/conversation';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from './useMenu';

/** The entries of the composer's "+" menu that send a location and, in an enquiry, a visit. */
export function useArrangementMenuItems(membership: Membership | undefined): MenuItem[] {
  const { t } = useTranslation();
  if (membership === undefined) return [];

  const params = { conversationId: membership.conversationId };
  const locationItem: MenuItem = {
    value: 'location',
    icon: 'map-marker-outline',
    label: t('location.title'),
    onSelect: () => router.navigate({ pathname: '/send-location', params }),
  };
  const visitItem: MenuItem = {
    value: 'visit',
    icon: 'calendar-clock-outline',
    label: t('visits.requestVisit'),
    onSelect: () => router.navigate({ pathname: '/request-visit', params }),
  };
  return membership.providerId === null ? [locationItem] : [locationItem, visitItem];
}
