import type {CostSettings} from './cost-settings.ts';
import type {HomeDescription} from './note-content.ts';

const MONTHS_PER_YEAR = 12;

/** The fields that the monthly cost adds to the rent. */
export const FEE_FIELDS = ['electricityPricePerKwh', 'managementFee', 'otherMonthlyFees'] as const;
export type FeeField = (typeof FEE_FIELDS)[number];

interface MortgageEstimate {
  downPayment: number;
  loanAmount: number;
  /** The interest-only payment; null without a grace period. */
  graceMonthlyPayment: number | null;
  monthlyPayment: number;
}

export function calculatePricePerPing({price, areaPing}: Pick<HomeDescription, 'price' | 'areaPing'>): number | null {
  return price !== null && areaPing !== null && price > 0 && areaPing > 0 ? price / areaPing : null;
}

export function hasParking({parkingPrice, parkingAreaPing}: HomeDescription): boolean {
  return parkingPrice !== null || parkingAreaPing !== null;
}

/** The basis of registered sale prices. Null unless the parking price and the parking area are both known. */
export function calculatePricePerPingWithoutParking(
  home: Pick<HomeDescription, 'dealType' | 'price' | 'areaPing' | 'parkingPrice' | 'parkingAreaPing'>,
): number | null {
  const {dealType, price, areaPing, parkingPrice, parkingAreaPing} = home;
  if (dealType !== 'buy' || price === null || areaPing === null || parkingPrice === null || parkingAreaPing === null) {
    return null;
  }
  return calculatePricePerPing({price: price - parkingPrice, areaPing: areaPing - parkingAreaPing});
}

/** A fraction from 0 to 1. Null for a parking space of unknown area, which would count as common area. */
export function calculateCommonAreaRatio(home: HomeDescription): number | null {
  const {dealType, areaPing, interiorAreaPing, parkingPrice, parkingAreaPing} = home;
  const isParkingAreaMissing = parkingPrice !== null && parkingAreaPing === null;
  if (dealType !== 'buy' || areaPing === null || interiorAreaPing === null || isParkingAreaMissing) {
    return null;
  }
  return Math.max(0, 1 - interiorAreaPing / (areaPing - (parkingAreaPing ?? 0)));
}

/** Null when only the rent is known, so that a rental with unrecorded fees does not look like the cheapest. */
export function calculateMonthlyCost(home: HomeDescription, settings: CostSettings): number | null {
  const {dealType, price, managementFee, otherMonthlyFees, electricityPricePerKwh} = home;
  const hasKnownFee = FEE_FIELDS.some((field) => home[field] !== null);
  if (dealType !== 'rent' || price === null || !hasKnownFee) {
    return null;
  }
  const electricityCost = (electricityPricePerKwh ?? 0) * settings.monthlyElectricityKwh;
  return Math.round(price + (managementFee ?? 0) + (otherMonthlyFees ?? 0) + electricityCost);
}

export function calculateDeposit({dealType, price, depositMonths}: HomeDescription): number | null {
  return dealType === 'rent' && price !== null && depositMonths !== null ? Math.round(price * depositMonths) : null;
}

/** Requires `settings.graceYears` to be less than `settings.loanYears`. */
export function estimateMortgage({dealType, price}: HomeDescription, settings: CostSettings): MortgageEstimate | null {
  if (dealType !== 'buy' || price === null) {
    return null;
  }
  const downPayment = Math.round((price * settings.downPaymentPercent) / 100);
  const loanAmount = price - downPayment;
  const monthlyRate = settings.annualInterestPercent / 100 / MONTHS_PER_YEAR;
  const paymentCount = (settings.loanYears - settings.graceYears) * MONTHS_PER_YEAR;
  return {
    downPayment,
    loanAmount,
    graceMonthlyPayment: settings.graceYears > 0 ? Math.round(loanAmount * monthlyRate) : null,
    monthlyPayment: Math.round(calculateLevelPayment(loanAmount, monthlyRate, paymentCount)),
  };
}

function calculateLevelPayment(loanAmount: number, monthlyRate: number, paymentCount: number): number {
  if (monthlyRate === 0) {
    return loanAmount / paymentCount;
  }
  return (loanAmount * monthlyRate) / (1 - (1 + monthlyRate) ** -paymentCount);
}
