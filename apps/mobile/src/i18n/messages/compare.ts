import {defineMessages} from '../define-messages.ts';

export const compare = defineMessages({
  en: {title: 'Compare'},
  'zh-TW': {title: '比較'},
});
