import {defineMessages} from '../define-messages.ts';

export const adImport = defineMessages({
  en: {
    source: {
      title: 'Start from the ad',
      message: 'Choose a screenshot, or photograph the listing sheet. Only you can see the image.',
      gallery: 'Choose image',
      manual: 'Fill in manually',
    },
    reading: 'Reading the ad…',
    adImage: 'Ad image',
    failed: "Couldn't read this image; fill in manually",
    review: {
      hint: {image: 'Check these against the ad. Tap it to enlarge.', text: 'Check these against the ad.'},
      enlarge: 'Enlarge the ad',
      otherFields: 'Also found',
      yes: 'Yes',
      confirm: 'Confirm',
    },
    otherDealType: {
      rent: 'This is a rental ad, so its price was left out',
      buy: 'This is a sale ad, so its price was left out',
    },
    paste: {
      title: 'Paste ad text',
      label: 'Ad text',
      placeholder: 'Copy the listing from a website or a chat, and paste it here. Works offline.',
      confirm: 'Fill in',
      notFound: 'No price, area or district found in this text',
      applied: 'Empty fields filled from the ad',
      nothingNew: 'These fields are already filled in',
    },
  },
  'zh-TW': {
    source: {
      title: '讓廣告幫你填好筆記',
      message: '選一張廣告截圖，或拍下物件資料表。圖片只有你看得到。',
      gallery: '從相簿選擇',
      manual: '手動填寫',
    },
    reading: '正在辨識廣告…',
    adImage: '廣告圖片',
    failed: '無法辨識這張圖片，請手動填寫',
    review: {
      hint: {image: '請對照廣告確認內容，點圖片可以放大。', text: '請對照廣告確認內容。'},
      enlarge: '放大廣告圖片',
      otherFields: '其他資料',
      yes: '是',
      confirm: '確認',
    },
    otherDealType: {rent: '這是出租廣告，所以沒有填入價格', buy: '這是售屋廣告，所以沒有填入價格'},
    paste: {
      title: '貼上廣告文字',
      label: '廣告文字',
      placeholder: '從網站或聊天室複製物件資訊，貼在這裡。離線也能用。',
      confirm: '填入',
      notFound: '這段文字裡找不到價格、坪數或行政區',
      applied: '已用廣告內容填入空白欄位',
      nothingNew: '這些欄位都已經填好了',
    },
  },
});
