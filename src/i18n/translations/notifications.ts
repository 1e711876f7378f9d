import { defineTranslations } from '../define-translations';

export const notifications = defineTranslations({
  en: {
    messageChannel: 'Messages',
    incomingCallChannel: 'Incoming calls',
    signedOutChannel: 'After sign-out',
    deniedTitle: 'Notifications are off',
    deniedMessage:
      'To hear about new messages and calls, allow notifications for Dekat in your phone’s settings.',
  },
  ms: {
    messageChannel: 'Mesej',
    incomingCallChannel: 'Panggilan masuk',
    signedOutChannel: 'Selepas log keluar',
    deniedTitle: 'Pemberitahuan dimatikan',
    deniedMessage:
      'Untuk dimaklumkan tentang mesej dan panggilan baharu, benarkan pemberitahuan Dekat dalam tetapan telefon anda.',
  },
  zh: {
    messageChannel: '消息',
    incomingCallChannel: '来电',
    signedOutChannel: '退出登录后',
    deniedTitle: '通知已关闭',
    deniedMessage: '如需接收新消息和来电提醒，请在手机设置中允许 Dekat 发送通知。',
  },
  id: {
    messageChannel: 'Pesan',
    incomingCallChannel: 'Panggilan masuk',
    signedOutChannel: 'Setelah keluar',
    deniedTitle: 'Notifikasi nonaktif',
    deniedMessage:
      'Agar tahu saat ada pesan dan panggilan baru, izinkan notifikasi Dekat di pengaturan ponsel Anda.',
  },
});
