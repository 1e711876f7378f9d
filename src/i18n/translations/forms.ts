import { defineTranslations } from '../define-translations';

export const forms = defineTranslations({
  en: {
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered will be lost.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    invalid: 'Check the fields marked in red.',
  },
  ms: {
    discardTitle: 'Buang perubahan anda?',
    discardMessage: 'Apa yang anda isi akan hilang.',
    discard: 'Buang',
    keepEditing: 'Terus menyunting',
    invalid: 'Semak ruangan yang bertanda merah.',
  },
  zh: {
    discardTitle: '放弃更改？',
    discardMessage: '你填写的内容将不会保留。',
    discard: '放弃',
    keepEditing: '继续编辑',
    invalid: '请检查标红的项目。',
  },
  id: {
    discardTitle: 'Buang perubahan Anda?',
    discardMessage: 'Yang Anda isi akan hilang.',
    discard: 'Buang',
    keepEditing: 'Lanjut mengedit',
    invalid: 'Periksa kolom yang bertanda merah.',
  },
});
