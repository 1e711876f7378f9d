import type { UserSeed } from './factories';

export const PEOPLE = {
  aisyah: { phone: '+60123456789', displayName: 'Aisyah Rahman', language: 'en' },
  hafiz: { phone: '+60123456701', displayName: 'Hafiz Ismail', language: 'en' },
  weiLing: { phone: '+60123456702', displayName: 'Wei Ling', language: 'zh' },
  rohana: { phone: '+60123456703', displayName: 'Rohana', language: 'ms' },
  arun: { phone: '+60123456704', displayName: 'Arun Kumar', language: 'en' },
  daniel: { phone: '+60123456705', displayName: 'Daniel Lim', language: 'en' },
  dewi: { phone: '+6281234567890', displayName: 'Dewi Putri', language: 'id' },
  budi: { phone: '+6281234567801', displayName: 'Budi Santoso', language: 'id' },
} satisfies Record<string, Required<UserSeed>>;

export type PersonKey = keyof typeof PEOPLE;

export const TEST_LOGINS = [
  { ...PEOPLE.aisyah, description: 'a seeker with family and provider chats' },
  { ...PEOPLE.hafiz, description: 'the owner of Hafiz Plumbing' },
  { ...PEOPLE.weiLing, description: 'who uses the app in Chinese' },
  { ...PEOPLE.dewi, description: 'who uses the app in Indonesian' },
];
