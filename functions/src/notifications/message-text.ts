import type { Language } from '@domain/language';
import { createSnippet, type RawContent } from '@domain/message-content';

import { getVisitLabel } from '../visits/visit-labels';

type Label = Record<Language, string>;

interface KindText {
  /** Names the kind. The message's body, such as a caption, follows it. */
  label?: Label | ((content: RawContent) => Label);
  /** Without this, every message of the kind notifies. */
  shouldNotify?: (content: RawContent) => boolean;
}

/** A kind without an entry sends no notification. */
const TEXT_BY_KIND: Record<string, KindText> = {
  text: {},
  image: { label: { en: 'Photo', ms: 'Foto', zh: '照片', id: 'Foto' } },
  video: { label: { en: 'Video', ms: 'Video', zh: '视频', id: 'Video' } },
  document: { label: { en: 'Document', ms: 'Dokumen', zh: '文件', id: 'Dokumen' } },
  voice: { label: { en: 'Voice message', ms: 'Mesej suara', zh: '语音消息', id: 'Pesan suara' } },
  call: {
    label: {
      en: 'Missed call',
      ms: 'Panggilan tidak dijawab',
      zh: '未接来电',
      id: 'Panggilan tak terjawab',
    },
    shouldNotify: ({ outcome }) => outcome === 'missed',
  },
  location: { label: { en: 'Location', ms: 'Lokasi', zh: '位置', id: 'Lokasi' } },
  visit: { label: getVisitLabel },
};

export function shouldNotify(content: RawContent): boolean {
  const kindText = TEXT_BY_KIND[content.kind];
  return kindText !== undefined && (kindText.shouldNotify?.(content) ?? true);
}

export function describeMessage(content: RawContent, language: Language): string {
  const label = TEXT_BY_KIND[content.kind]?.label;
  const translations = typeof label === 'function' ? label(content) : label;
  return [translations?.[language], createSnippet(content).body].filter(Boolean).join(' · ');
}
