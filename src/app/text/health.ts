import { defineText } from '../../domain/text/define-text';

export const health = defineText({
  en: {
    tab: 'Health',
    editRecord: 'Edit: {{title}}, {{date}}',
  },
  fr: {
    tab: 'Santé',
    editRecord: 'Modifier\u00a0: {{title}}, {{date}}',
  },
});
