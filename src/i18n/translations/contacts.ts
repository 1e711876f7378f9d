import { defineTranslations } from '../define-translations';

export const contacts = defineTranslations({
  en: {
    newChatTitle: 'New chat',
    numberPlaceholder: 'Phone number',
    numberSearchTitle: 'Find someone by number',
    incompleteNumberTitle: 'That isn’t a complete number',
    numberSearchMessage:
      'Type their full phone number. For another country, start with its code, such as +65.',
    searchFailedTitle: 'Couldn’t search for that number',
    notMemberTitle: 'Not on Dekat yet',
    notMemberMessage: 'No one uses Dekat with {{phone}}.',
    ownNumberTitle: 'That’s your own number',
  },
  ms: {
    newChatTitle: 'Sembang baharu',
    numberPlaceholder: 'Nombor telefon',
    numberSearchTitle: 'Cari seseorang dengan nombor',
    incompleteNumberTitle: 'Nombor itu belum lengkap',
    numberSearchMessage:
      'Taip nombor telefon penuh. Untuk negara lain, mulakan dengan kodnya, seperti +65.',
    searchFailedTitle: 'Nombor itu tidak dapat dicari',
    notMemberTitle: 'Belum ada di Dekat',
    notMemberMessage: 'Tiada sesiapa menggunakan Dekat dengan {{phone}}.',
    ownNumberTitle: 'Itu nombor anda sendiri',
  },
  zh: {
    newChatTitle: '新聊天',
    numberPlaceholder: '手机号码',
    numberSearchTitle: '通过号码找人',
    incompleteNumberTitle: '号码还不完整',
    numberSearchMessage: '请输入完整的手机号码。其他国家的号码请加区号，例如 +65。',
    searchFailedTitle: '无法搜索该号码',
    notMemberTitle: '对方还未使用 Dekat',
    notMemberMessage: '{{phone}} 还没有注册 Dekat。',
    ownNumberTitle: '这是你自己的号码',
  },
  id: {
    newChatTitle: 'Chat baru',
    numberPlaceholder: 'Nomor telepon',
    numberSearchTitle: 'Cari orang lewat nomor',
    incompleteNumberTitle: 'Nomor belum lengkap',
    numberSearchMessage:
      'Ketik nomor telepon lengkap. Untuk negara lain, awali dengan kodenya, misalnya +65.',
    searchFailedTitle: 'Gagal mencari nomor itu',
    notMemberTitle: 'Belum ada di Dekat',
    notMemberMessage: 'Belum ada yang memakai Dekat dengan {{phone}}.',
    ownNumberTitle: 'Itu nomor Anda sendiri',
  },
});
