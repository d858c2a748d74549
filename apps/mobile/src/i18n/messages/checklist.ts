import {defineMessages} from '../define-messages.ts';

export const checklist = defineMessages({
  en: {title: 'Checklist'},
  'zh-TW': {title: '看屋檢查表'},
});
