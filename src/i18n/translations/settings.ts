import { defineTranslations } from '../define-translations';

export const settings = defineTranslations({
  en: {
    signOut: 'Sign out',
    signOutTitle: 'Sign out of Dekat?',
    signOutMessage:
      'Your chats return when you sign in again. Drafts and unsent messages are removed from this phone.',
  },
  ms: {
    signOut: 'Log keluar',
    signOutTitle: 'Log keluar daripada Dekat?',
    signOutMessage:
      'Sembang anda akan kembali apabila anda log masuk semula. Draf dan mesej yang belum dihantar akan dibuang daripada telefon ini.',
  },
  zh: {
    signOut: '退出登录',
    signOutTitle: '退出 Dekat？',
    signOutMessage: '重新登录后聊天记录会恢复。草稿和未发送的消息将从这部手机上删除。',
  },
  id: {
    signOut: 'Keluar',
    signOutTitle: 'Keluar dari Dekat?',
    signOutMessage:
      'Chat Anda akan kembali saat Anda masuk lagi. Draf dan pesan yang belum terkirim dihapus dari ponsel ini.',
  },
});
