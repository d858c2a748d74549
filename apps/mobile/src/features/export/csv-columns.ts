import type {CsvCell} from '@viewing-notes/domain/export/spreadsheet-csv';
import {listChecklistKeys, listRedFlags} from '@viewing-notes/domain/notes/checklists';
import type {CostSettings} from '@viewing-notes/domain/notes/cost-settings';
import {
  calculateCommonAreaRatio,
  calculateMonthlyCost,
  calculatePricePerPing,
  calculatePricePerPingWithoutParking,
  estimateMortgage,
} from '@viewing-notes/domain/notes/costs';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {CHECKLIST_ANSWERS} from '@viewing-notes/domain/notes/note-enums';
import {getPartyName} from '@viewing-notes/domain/notes/party-name';
import {calculateOverallScore, SCORE_FIELDS} from '@viewing-notes/domain/notes/scores';
import type {TFunction} from 'i18next';
import round from 'lodash/round.js';
import type {LocalNote} from '../../data/local-records.ts';

const LOCATION_FIELDS = [
  'floor',
  'totalFloors',
  'buildingAgeYears',
  'city',
  'district',
  'address',
  'complexName',
  'viewedOn',
] as const;
const DETAIL_FIELDS = [
  'bedroomCount',
  'livingRoomCount',
  'bathroomCount',
  'interiorAreaPing',
  'parkingPrice',
  'parkingAreaPing',
  'managementFee',
  'otherMonthlyFees',
  'electricityPricePerKwh',
] as const;
const PRIVATE_FIELDS = ['contactDetails', 'listingUrl', 'offerPrice', 'privateRemarks'] as const;

type Translate = TFunction<['note', 'checklist', 'community', 'common']>;

export interface CsvColumn<Source> {
  heading: string;
  getCell(source: Source): CsvCell;
}

export function listHomeColumns(t: Translate, costSettings: CostSettings): CsvColumn<HomeDescription>[] {
  const fields = t('fields', {returnObjects: true});
  const dealTypes = t('dealType', {returnObjects: true});
  const partyTypes = t('partyType', {returnObjects: true});
  const buildingTypes = t('buildingType', {returnObjects: true});
  const rentalTypes = t('rentalType', {returnObjects: true});

  function createColumn<Name extends keyof typeof fields>(name: Name): CsvColumn<Record<Name, CsvCell>> {
    return {heading: fields[name], getCell: (home) => home[name]};
  }

  return [
    createColumn('title'),
    {heading: fields.dealType, getCell: (home) => dealTypes[home.dealType]},
    createColumn('price'),
    createColumn('areaPing'),
    {heading: fields.pricePerPing, getCell: (home) => roundAmount(calculatePricePerPing(home))},
    {
      heading: fields.pricePerPingWithoutParking,
      getCell: (home) => roundAmount(calculatePricePerPingWithoutParking(home)),
    },
    {heading: t('commonAreaPercentHeading'), getCell: (home) => toPercent(calculateCommonAreaRatio(home))},
    {heading: fields.monthlyCost, getCell: (home) => calculateMonthlyCost(home, costSettings)},
    {heading: fields.mortgagePayment, getCell: (home) => estimateMortgage(home, costSettings)?.monthlyPayment ?? null},
    ...LOCATION_FIELDS.map(createColumn),
    {heading: fields.location, getCell: ({location}) => location && `${location.latitude}, ${location.longitude}`},
    ...SCORE_FIELDS.map(createColumn),
    {heading: fields.overallScore, getCell: calculateOverallScore},
    createColumn('notes'),
    {heading: fields.partyType, getCell: (home) => partyTypes[getPartyName(home.agentRating.partyType, home.dealType)]},
    {heading: fields.agentRating, getCell: ({agentRating}) => agentRating.rating},
    {heading: fields.agentComment, getCell: ({agentRating}) => agentRating.comment},
    {heading: fields.buildingType, getCell: ({buildingType}) => buildingType && buildingTypes[buildingType]},
    {heading: fields.rentalType, getCell: ({rentalType}) => rentalType && rentalTypes[rentalType]},
    {heading: fields.isRooftopAddition, getCell: (home) => (home.isRooftopAddition ? fields.isRooftopAddition : null)},
    ...DETAIL_FIELDS.map(createColumn),
    {heading: t('depositMonthsHeading'), getCell: (home) => home.depositMonths},
  ];
}

export function listOwnerColumns(t: Translate): CsvColumn<LocalNote>[] {
  const visibilities = t('visibility', {returnObjects: true});
  const statuses = t('decisionStatus', {returnObjects: true});
  const redFlagNames = t('redFlag', {returnObjects: true});
  const checklistItems: Record<string, Record<string, string>> = t('checklist:items', {returnObjects: true});
  return [
    {heading: t('fields.visibility'), getCell: (note) => visibilities[note.visibility]},
    {
      heading: t('fields.decisionStatus'),
      getCell: ({content: {privateDetails}}) =>
        privateDetails.decisionStatus && statuses[privateDetails.decisionStatus],
    },
    ...PRIVATE_FIELDS.map((name): CsvColumn<LocalNote> => ({
      heading: t(`fields.${name}`),
      getCell: (note) => note.content.privateDetails[name],
    })),
    {
      heading: t('redFlags'),
      getCell: ({content: {dealType, privateDetails}}) =>
        listRedFlags(dealType, privateDetails.checklistAnswers)
          .map((key) => redFlagNames[key])
          .join('\n'),
    },
    ...CHECKLIST_ANSWERS.map((answer): CsvColumn<LocalNote> => ({
      heading: `${t('checklist:title')}: ${t(`checklist:answers.${answer}`)}`,
      getCell: ({content: {dealType, privateDetails}}) =>
        listChecklistKeys(dealType)
          .filter((key) => privateDetails.checklistAnswers[key] === answer)
          .map((key) => checklistItems[dealType]?.[key])
          .join('\n'),
    })),
  ];
}

function roundAmount(amount: number | null): number | null {
  return amount === null ? null : Math.round(amount);
}

function toPercent(fraction: number | null): number | null {
  return fraction === null ? null : round(fraction * 100, 1);
}
