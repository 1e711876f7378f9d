import { defineTranslations } from '../define-translations';

export const profile = defineTranslations({
  en: {
    setupTitle: 'Set up your profile',
    setupMessage: 'This is how people see you when you chat.',
    nameLabel: 'Your name',
    nameRequired: 'Enter your name.',
    editTitle: 'Edit profile',
    save: 'Save',
  },
  ms: {
    setupTitle: 'Sediakan profil anda',
    setupMessage: 'Beginilah orang lain melihat anda semasa bersembang.',
    nameLabel: 'Nama anda',
    nameRequired: 'Masukkan nama anda.',
    editTitle: 'Sunting profil',
    save: 'Simpan',
  },
  zh: {
    setupTitle: '设置个人资料',
    setupMessage: '聊天时，对方会看到这些资料。',
    nameLabel: '你的名字',
    nameRequired: '请输入你的名字。',
    editTitle: '编辑个人资料',
    save: '保存',
  },
  id: {
    setupTitle: 'Siapkan profil Anda',
    setupMessage: 'Beginilah orang lain melihat Anda saat chat.',
    nameLabel: 'Nama Anda',
    nameRequired: 'Masukkan nama Anda.',
    editTitle: 'Edit profil',
    save: 'Simpan',
  },
});
