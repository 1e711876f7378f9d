import { defineTranslations } from '../define-translations';

export const profile = defineTranslations({
  en: {
    setupTitle: 'Set up your profile',
    setupMessage: 'This is how people see you when you chat.',
    nameLabel: 'Your name',
    nameRequired: 'Enter your name.',
  },
  ms: {
    setupTitle: 'Sediakan profil anda',
    setupMessage: 'Beginilah orang lain melihat anda semasa bersembang.',
    nameLabel: 'Nama anda',
    nameRequired: 'Masukkan nama anda.',
  },
  zh: {
    setupTitle: '设置个人资料',
    setupMessage: '聊天时，对方会看到这些资料。',
    nameLabel: '你的名字',
    nameRequired: '请输入你的名字。',
  },
  id: {
    setupTitle: 'Siapkan profil Anda',
    setupMessage: 'Beginilah orang lain melihat Anda saat chat.',
    nameLabel: 'Nama Anda',
    nameRequired: 'Masukkan nama Anda.',
  },
});
