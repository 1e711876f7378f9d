import type { PromotionStatus } from '@domain/promotion';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';

export const PROMOTION_STATUS_STYLES: Record<PromotionStatus, { tone: Tone; icon: IconName }> = {
  scheduled: { tone: 'warning', icon: 'calendar-clock-outline' },
  active: { tone: 'promotion', icon: 'tag-outline' },
  expired: { tone: 'neutral', icon: 'tag-off-outline' },
};
