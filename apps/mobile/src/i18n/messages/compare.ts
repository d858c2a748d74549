import {defineMessages} from '../define-messages.ts';

export const compare = defineMessages({
  en: {
    title: 'Compare',
    best: 'Best',
    unknown: 'Not recorded',
    legend: '✓ marks the best value',
    captions: {
      missingFees: 'Excludes {{feeNames}}',
      feeSeparator: ', ',
      fees: {electricityPricePerKwh: 'electricity', managementFee: 'mgmt. fee', otherMonthlyFees: 'other fees'},
      parkingIncluded: 'With parking',
      noParking: 'No parking recorded',
      noStation: 'None within {{distance}}',
    },
  },
  'zh-TW': {
    title: '比較',
    best: '最佳',
    unknown: '未填寫',
    legend: '✓ 表示該項目最佳',
    captions: {
      missingFees: '未計{{feeNames}}',
      feeSeparator: '、',
      fees: {electricityPricePerKwh: '電費', managementFee: '管理費', otherMonthlyFees: '其他費用'},
      parkingIncluded: '含車位',
      noParking: '未填車位',
      noStation: '{{distance}}內沒有',
    },
  },
});
