import {defineMessages} from '../define-messages.ts';

export const compare = defineMessages({
  en: {title: 'Compare', best: 'Best', unknown: 'Not recorded'},
  'zh-TW': {title: '比較', best: '最佳', unknown: '未填寫'},
});
