import {defineMessages} from '../define-messages.ts';

export const noteDetail = defineMessages({
  en: {title: 'Note'},
  'zh-TW': {title: '筆記'},
});
