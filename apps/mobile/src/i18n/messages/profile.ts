import {defineMessages} from '../define-messages.ts';

export const profile = defineMessages({
  en: {
    anonymous: 'House hunter',
    counts: {noteCount: 'Notes', publicNoteCount: 'Public notes', likesReceivedCount: 'Likes received'},
    avatar: {title: 'Avatar', change: 'Change avatar', remove: 'Remove avatar'},
    displayName: {
      label: 'Display name',
      edit: 'Edit display name',
      hint: "Shown on your public notes and comments. It needn't be your real name.",
      confirm: 'Use this name',
    },
    signedInWith: {apple: 'Signed in with Apple', google: 'Signed in with Google'},
    publish: {
      title: 'Make this note public?',
      visible:
        'Everyone can see its photos, price, scores, notes, agent rating and comments, with the road and approximate location.',
      hidden: 'The house number in the address, the ad image, the checklist and private details stay yours alone.',
      confirm: 'Make public',
    },
    defaultVisibility: 'Default visibility for new notes',
    blockedUsers: 'Blocked users',
    export: {csv: 'Export for Excel (CSV)', json: 'Export as JSON'},
    costSettings: {
      title: 'Cost estimates',
      fields: {
        monthlyElectricityKwh: 'Electricity use a month',
        downPaymentPercent: 'Down payment',
        annualInterestPercent: 'Annual interest rate',
        loanYears: 'Loan term',
        graceYears: 'Grace period',
      },
      units: {
        monthlyElectricityKwh: 'kWh',
        downPaymentPercent: '%',
        annualInterestPercent: '%',
        loanYears: 'years',
        graceYears: 'years',
      },
      graceTooLong: 'Must be shorter than the loan term',
    },
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      message: 'Your notes are removed from this phone and come back when you sign in again.',
      pendingWarning: 'Changes not yet synced: {{pendingCount}}. Signing out erases them.',
      draftWarning: 'Drafts on this phone only: {{draftCount}}. Signing out erases them.',
    },
    deleteAccount: {
      label: 'Delete account',
      warning: "This can't be undone.",
      explanation:
        'Your notes, photos, likes, comments, saves and memos are deleted for good, and every device is signed out. To keep a copy, export your notes first.',
      details: 'What is deleted, and when',
      prompt: 'Type DELETE to confirm',
    },
  },
  'zh-TW': {
    anonymous: '看房的人',
    counts: {noteCount: '筆記', publicNoteCount: '公開筆記', likesReceivedCount: '獲得的讚'},
    avatar: {title: '大頭貼', change: '更換大頭貼', remove: '移除大頭貼'},
    displayName: {
      label: '暱稱',
      edit: '編輯暱稱',
      hint: '會顯示在你的公開筆記和留言上，不必使用本名。',
      confirm: '使用這個暱稱',
    },
    signedInWith: {apple: '以 Apple 帳號登入', google: '以 Google 帳戶登入'},
    publish: {
      title: '要公開這則筆記嗎？',
      visible: '所有人都看得到照片、價格、評分、心得、對房仲或房東的評價、留言，以及路名和大概位置。',
      hidden: '地址的門牌號碼、廣告圖片、看屋檢查表和私人資料，只有你看得到。',
      confirm: '公開筆記',
    },
    defaultVisibility: '新筆記預設誰可以看',
    blockedUsers: '封鎖名單',
    export: {csv: '匯出 Excel 試算表（CSV）', json: '匯出 JSON'},
    costSettings: {
      title: '費用試算設定',
      fields: {
        monthlyElectricityKwh: '每月用電',
        downPaymentPercent: '自備款',
        annualInterestPercent: '年利率',
        loanYears: '貸款年限',
        graceYears: '寬限期',
      },
      units: {
        monthlyElectricityKwh: '度',
        downPaymentPercent: '%',
        annualInterestPercent: '%',
        loanYears: '年',
        graceYears: '年',
      },
      graceTooLong: '必須短於貸款年限',
    },
    signOut: {
      label: '登出',
      title: '要登出嗎？',
      message: '筆記會從這支手機移除，下次登入時會再同步回來。',
      pendingWarning: '還有 {{pendingCount}} 項變更尚未同步，登出後會消失。',
      draftWarning: '有 {{draftCount}} 份草稿只存在這支手機，登出後會消失。',
    },
    deleteAccount: {
      label: '刪除帳號',
      warning: '刪除後無法復原。',
      explanation: '你的筆記、照片、讚、留言、收藏和私人備註都會永久刪除，所有裝置也會登出。想留下紀錄，請先匯出筆記。',
      details: '了解刪除的內容與時程',
      prompt: '請輸入「DELETE」確認刪除',
    },
  },
});
