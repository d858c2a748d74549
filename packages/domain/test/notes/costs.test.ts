import {describe, expect, test} from 'vitest';
import {formatPercent} from '../../src/format/format-number.ts';
import {formatPricePerPing} from '../../src/format/format-price.ts';
import {DEFAULT_COST_SETTINGS, parseCostSettings} from '../../src/notes/cost-settings.ts';
import {
  calculateCommonAreaRatio,
  calculateDeposit,
  calculateMonthlyCost,
  calculatePricePerPing,
  calculatePricePerPingWithoutParking,
  estimateMortgage,
} from '../../src/notes/costs.ts';
import {buildHome} from '../support/build-home.ts';

const SALE = {dealType: 'buy', price: 29_800_000, areaPing: 35.2, parkingPrice: 2_500_000, parkingAreaPing: 8};

describe('price per ping', () => {
  test('divides the price by the area', () => {
    expect(formatPricePerPing(calculatePricePerPing(SALE), 'buy', 'zh-TW')).toBe('84.7萬/坪');
  });

  test.each(['price', 'areaPing'])('is null without %s', (field) => {
    expect(calculatePricePerPing({...SALE, [field]: null})).toBeNull();
  });

  test('deducts the parking price and area', () => {
    expect(formatPricePerPing(calculatePricePerPingWithoutParking(SALE), 'buy', 'zh-TW')).toBe('100.4萬/坪');
  });

  test.each(['parkingPrice', 'parkingAreaPing'])('deducts nothing without %s', (field) => {
    expect(calculatePricePerPingWithoutParking({...SALE, [field]: null})).toBeNull();
  });
});

describe('common-area ratio', () => {
  test('excludes the parking area', () => {
    expect(formatPercent(calculateCommonAreaRatio(buildHome({...SALE, interiorAreaPing: 18.5})))).toBe('32.0%');
  });

  test('is null for a parking space of unknown area', () => {
    expect(calculateCommonAreaRatio(buildHome({...SALE, interiorAreaPing: 18.5, parkingAreaPing: null}))).toBeNull();
  });
});

describe('monthly cost', () => {
  test.each([
    [{price: 14_000, managementFee: 1200, otherMonthlyFees: 500, electricityPricePerKwh: 6}, 17_200],
    [{price: 15_500, electricityPricePerKwh: 3}, 16_250],
    [{price: 15_500, managementFee: 0}, 15_500],
    [{price: 15_500}, null],
    [{dealType: 'buy', price: 9_000_000, managementFee: 2000}, null],
  ])('of %j is %s', (fields, expectedCost) => {
    expect(calculateMonthlyCost(buildHome(fields), DEFAULT_COST_SETTINGS)).toBe(expectedCost);
  });
});

test('the deposit is the rent times the months', () => {
  expect(calculateDeposit(buildHome({price: 14_000, depositMonths: 2}))).toBe(28_000);
});

describe('mortgage', () => {
  const home = buildHome({dealType: 'buy', price: 12_500_000});

  test('has level payments', () => {
    expect(estimateMortgage(home, DEFAULT_COST_SETTINGS)).toEqual({
      downPayment: 2_500_000,
      loanAmount: 10_000_000,
      graceMonthlyPayment: null,
      monthlyPayment: 39_512,
    });
  });

  test('is interest only during the grace period', () => {
    expect(estimateMortgage(home, {...DEFAULT_COST_SETTINGS, graceYears: 5})).toMatchObject({
      graceMonthlyPayment: 20_833,
      monthlyPayment: 44_862,
    });
  });

  test('divides the loan evenly at 0% interest', () => {
    expect(estimateMortgage(home, {...DEFAULT_COST_SETTINGS, annualInterestPercent: 0}).monthlyPayment).toBe(27_778);
  });
});

describe('parseCostSettings', () => {
  const texts = {
    monthlyElectricityKwh: '２５０度',
    downPaymentPercent: '20%',
    annualInterestPercent: ' 2.5',
    loanYears: '30年',
    graceYears: '0',
  };

  test('accepts full-width digits and units', () => {
    expect(parseCostSettings(texts)).toEqual({settings: DEFAULT_COST_SETTINGS});
  });

  test.each([
    ['annualInterestPercent', '25', 'out_of_range'],
    ['loanYears', 'long', 'not_a_number'],
  ])('rejects %s %s', (name, text, expectedCode) => {
    expect(parseCostSettings({...texts, [name]: text})).toEqual({errors: {[name]: expectedCode}});
  });

  test('rejects a grace period as long as the loan', () => {
    expect(parseCostSettings({...texts, loanYears: '5', graceYears: '5'})).toEqual({
      errors: {graceYears: 'not_below_total'},
    });
  });
});
