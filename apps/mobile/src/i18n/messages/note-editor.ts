import {defineMessages} from '../define-messages.ts';

export const noteEditor = defineMessages({
  en: {title: 'New note'},
  'zh-TW': {title: '新增筆記'},
});
