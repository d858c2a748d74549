import {defineMessages} from '../define-messages.ts';

export const adImport = defineMessages({
  en: {title: 'Import from ad'},
  'zh-TW': {title: '從廣告圖片匯入'},
});
