import type { Language } from '@domain/language';
import type { RawContent } from '@domain/message-content';
import { type VisitStatus, visitStatusSchema } from '@domain/visit-content';

const LABEL_BY_STATUS: Record<VisitStatus, Record<Language, string>> = {
  requested: {
    en: 'Visit requested',
    ms: 'Lawatan diminta',
    zh: '已发起预约',
    id: 'Kunjungan diminta',
  },
  rescheduled: {
    en: 'New time proposed',
    ms: 'Masa baharu dicadangkan',
    zh: '已提议新时间',
    id: 'Waktu baru diusulkan',
  },
  confirmed: {
    en: 'Visit confirmed',
    ms: 'Lawatan disahkan',
    zh: '预约已确认',
    id: 'Kunjungan dikonfirmasi',
  },
  declined: {
    en: 'Visit declined',
    ms: 'Lawatan ditolak',
    zh: '预约已拒绝',
    id: 'Kunjungan ditolak',
  },
  cancelled: {
    en: 'Visit cancelled',
    ms: 'Lawatan dibatalkan',
    zh: '预约已取消',
    id: 'Kunjungan dibatalkan',
  },
};

/** Returns the notification label of a visit's entry, in each language. */
export function getVisitLabel({ status }: RawContent): Record<Language, string> {
  return LABEL_BY_STATUS[visitStatusSchema.parse(status)];
}
