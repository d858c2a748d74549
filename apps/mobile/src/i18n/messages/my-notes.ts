import {defineMessages} from '../define-messages.ts';

export const myNotes = defineMessages({
  en: {
    search: 'Search titles, addresses, notes',
    sortTitle: 'Sort',
    sort: {
      newest: 'Newest',
      price: 'Lowest price',
      score: 'Highest score',
      pricePerPing: 'Lowest price per ping',
      viewedOn: 'Viewing date',
    },
    empty: {title: 'No notes yet', message: 'A title and three scores are enough to start.'},
    matchCount: 'Matching notes: {{noteCount}}',
    noMatches: 'No matching notes',
    syncFailure: {
      offline: 'Offline. Notes are saved on this phone and sync later.',
      network: 'Poor connection. Notes are saved on this phone and sync later.',
      server: 'The server is unavailable. Notes are saved on this phone and sync later.',
      device_storage: "Sync is paused. Your phone's storage may be full.",
    },
    drafts: {
      origin: {
        editor: 'Tap to continue',
        conflict: "Your edits didn't fit the changes from another device",
        deleted_elsewhere: 'Deleted on another device; your edits are kept here',
      },
      showAll: 'Show all {{draftCount}} drafts',
      showFewer: 'Show fewer drafts',
      delete: 'Delete draft: {{title}}',
      deleteTitle: 'Delete this draft?',
      deleteMessage: "What you entered in it can't be recovered.",
    },
  },
  'zh-TW': {
    search: '搜尋標題、地址、心得',
    sortTitle: '排序',
    sort: {newest: '最新', price: '價格最低', score: '評分最高', pricePerPing: '單價最低', viewedOn: '看屋日期'},
    empty: {title: '還沒有筆記', message: '只要標題和三項評分就能開始。'},
    matchCount: '{{noteCount}} 則符合的筆記',
    noMatches: '沒有符合的筆記',
    syncFailure: {
      offline: '離線中。筆記會先存在手機，連線後自動同步。',
      network: '連線不穩。筆記會先存在手機，稍後自動同步。',
      server: '伺服器暫時無法使用。筆記會先存在手機，稍後自動同步。',
      device_storage: '同步已暫停，手機的儲存空間可能不足。',
    },
    drafts: {
      origin: {
        editor: '點一下繼續填寫',
        conflict: '你的修改和其他裝置的變更無法合併',
        deleted_elsewhere: '筆記已在其他裝置刪除，你的修改留在這裡',
      },
      showAll: '顯示全部 {{draftCount}} 份草稿',
      showFewer: '收合草稿',
      delete: '刪除草稿：{{title}}',
      deleteTitle: '要刪除這份草稿嗎？',
      deleteMessage: '草稿的內容刪除後無法復原。',
    },
  },
});
