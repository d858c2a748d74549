import {defineMessages} from '../define-messages.ts';

export const signIn = defineMessages({
  en: {
    tagline: 'Remember every home you view',
    benefits: {
      record: 'Take notes and photos on the spot, even with no signal',
      import: 'Fill in a note from a screenshot of the ad',
      compare: 'Compare homes side by side',
      privacy: 'Notes stay private until you publish them',
    },
    provider: {apple: 'Sign in with Apple', google: 'Sign in with Google'},
    terms: 'By signing in you accept the Terms, which forbid abusive content, and the Privacy policy.',
    failed: 'Sign-in failed, try again',
    signedOutReason: {
      expired: 'Your sign-in has expired. Sign in to the same account to continue; your notes are still on this phone.',
      account_deleted: 'Your account has been deleted.',
    },
  },
  'zh-TW': {
    tagline: '看過的每一間，都記得清清楚楚',
    benefits: {
      record: '現場記錄、拍照，沒有訊號也能用',
      import: '廣告截圖一鍵帶入價格和坪數',
      compare: '多個物件並排比較',
      privacy: '筆記預設私人，公不公開由你決定',
    },
    provider: {apple: '使用 Apple 登入', google: '使用 Google 帳戶登入'},
    terms: '登入即表示你同意服務條款（禁止發布不當內容）與隱私權政策。',
    failed: '登入失敗，請再試一次',
    signedOutReason: {
      expired: '登入已過期。請用同一個帳號重新登入，筆記都還在這支手機上。',
      account_deleted: '你的帳號已刪除。',
    },
  },
});
