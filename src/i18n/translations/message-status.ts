import { defineTranslations } from '../define-translations';

export const messageStatus = defineTranslations({
  en: {
    sending: 'Sending',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Failed',
  },
  ms: {
    sending: 'Sedang dihantar',
    sent: 'Dihantar',
    delivered: 'Sampai',
    read: 'Dibaca',
    failed: 'Gagal',
  },
  zh: {
    sending: '发送中',
    sent: '已发送',
    delivered: '已送达',
    read: '已读',
    failed: '发送失败',
  },
  id: {
    sending: 'Mengirim',
    sent: 'Terkirim',
    delivered: 'Tersampaikan',
    read: 'Dibaca',
    failed: 'Gagal',
  },
});
