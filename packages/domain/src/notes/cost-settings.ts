import type {NumberRange} from './note-limits.ts';

/** The user's assumptions behind the monthly cost and the mortgage estimate. */
export interface CostSettings {
  monthlyElectricityKwh: number;
  downPaymentPercent: number;
  annualInterestPercent: number;
  loanYears: number;
  graceYears: number;
}

export const DEFAULT_COST_SETTINGS: CostSettings = {
  monthlyElectricityKwh: 250,
  downPaymentPercent: 20,
  annualInterestPercent: 2.5,
  loanYears: 30,
  graceYears: 0,
};

export const COST_SETTING_RANGES: Record<keyof CostSettings, NumberRange> = {
  monthlyElectricityKwh: {min: 0, max: 10_000},
  downPaymentPercent: {min: 0, max: 100},
  annualInterestPercent: {min: 0, max: 20},
  loanYears: {min: 1, max: 50},
  graceYears: {min: 0, max: 10},
};
