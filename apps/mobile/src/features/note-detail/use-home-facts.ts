import {formatDate} from '@viewing-notes/domain/format/format-date';
import {formatArea, formatFloors, formatRooms, joinFacts} from '@viewing-notes/domain/format/format-home';
import {formatNumber, formatPercent} from '@viewing-notes/domain/format/format-number';
import {formatAmount, formatPrice, formatPricePerPing} from '@viewing-notes/domain/format/format-price';
import {
  calculateCommonAreaRatio,
  calculateDeposit,
  calculateMonthlyCost,
  calculatePricePerPingWithoutParking,
} from '@viewing-notes/domain/notes/costs';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {createFact, omitUnknownFacts, type Fact} from '../../ui/fact-list.tsx';
import {useLocalQuery} from '../account/account-context.ts';

interface HomeFacts {
  /** One line: deal type, area, rooms, floor, age and viewing date. */
  summary: string;
  details: Fact[];
  costs: Fact[];
}

/** The home's known facts as text, for Note detail and for sharing. */
export function useHomeFacts(home: HomeDescription, formatViewingDate = formatDate): HomeFacts {
  const {t} = useTranslation(['note', 'noteDetail']);
  const language = useLanguage();
  const {buildingAgeYears} = home;
  const deposit = calculateDeposit(home);
  const monthlyCost = useLocalQuery(({settings}) => calculateMonthlyCost(home, settings.getPreferences().costSettings));

  const summary = joinFacts([
    t(`dealType.${home.dealType}`),
    home.areaPing !== null && formatArea(home.areaPing, language),
    formatRooms(home, language),
    formatFloors(home, language),
    home.isRooftopAddition === true && t('fields.isRooftopAddition'),
    buildingAgeYears !== null && t('noteDetail:buildingAge', {buildingAgeYears}),
    home.viewedOn !== null && t('noteDetail:viewedOn', {date: formatViewingDate(home.viewedOn)}),
  ]);
  const details = [
    createFact(t('fields.complexName'), home.complexName, String),
    createFact(t('fields.buildingType'), home.buildingType, (type) => t(`buildingType.${type}`)),
    createFact(t('fields.rentalType'), home.rentalType, (type) => t(`rentalType.${type}`)),
  ];
  const costs = [
    createFact(t('fields.monthlyCost'), monthlyCost, (cost) => formatPrice(cost, 'rent', language)),
    createFact(t('fields.pricePerPingWithoutParking'), calculatePricePerPingWithoutParking(home), (price) =>
      formatPricePerPing(price, 'buy', language),
    ),
    createFact(t('fields.commonAreaRatio'), calculateCommonAreaRatio(home), formatPercent),
    createFact(t('fields.interiorAreaPing'), home.interiorAreaPing, (area) => formatArea(area, language)),
    createFact(t('fields.parkingPrice'), home.parkingPrice, (price) => formatPrice(price, home.dealType, language)),
    createFact(t('fields.parkingAreaPing'), home.parkingAreaPing, (area) => formatArea(area, language)),
    createFact(t('fields.managementFee'), home.managementFee, (fee) => formatPrice(fee, 'rent', language)),
    createFact(t('fields.otherMonthlyFees'), home.otherMonthlyFees, (fee) => formatPrice(fee, 'rent', language)),
    createFact(t('fields.electricityPricePerKwh'), home.electricityPricePerKwh, (price) =>
      t('noteDetail:costs.electricityPrice', {price: formatNumber(price, 2)}),
    ),
    createFact(t('fields.depositMonths'), home.depositMonths, (monthCount) =>
      joinFacts([
        t('noteDetail:costs.depositMonths', {monthCount}),
        deposit !== null && formatAmount(deposit, language),
      ]),
    ),
  ];
  return {summary, details: omitUnknownFacts(details), costs: omitUnknownFacts(costs)};
}
