import {defineMessages} from '../define-messages.ts';

export const community = defineMessages({
  en: {title: 'Explore'},
  'zh-TW': {title: '探索'},
});
