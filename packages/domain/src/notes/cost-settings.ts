import {parseQuantity} from '../text/parse-number.ts';
import type {FieldErrorCode} from '../validation/field-errors.ts';
import type {NumberRange} from './note-limits.ts';

export const COST_SETTING_NAMES = [
  'monthlyElectricityKwh',
  'downPaymentPercent',
  'annualInterestPercent',
  'loanYears',
  'graceYears',
] as const;
export type CostSettingName = (typeof COST_SETTING_NAMES)[number];

/** The user's assumptions behind the monthly cost and the mortgage estimate. */
export type CostSettings = Record<CostSettingName, number>;

export type CostSettingErrors = Partial<Record<CostSettingName, FieldErrorCode>>;

export const DEFAULT_COST_SETTINGS: CostSettings = {
  monthlyElectricityKwh: 250,
  downPaymentPercent: 20,
  annualInterestPercent: 2.5,
  loanYears: 30,
  graceYears: 0,
};

export const COST_SETTING_RANGES: Record<CostSettingName, NumberRange> = {
  monthlyElectricityKwh: {min: 0, max: 10_000},
  downPaymentPercent: {min: 0, max: 100},
  annualInterestPercent: {min: 0, max: 20},
  loanYears: {min: 1, max: 50},
  graceYears: {min: 0, max: 10},
};

export function parseCostSettings(
  texts: Record<CostSettingName, string>,
): {settings: CostSettings} | {errors: CostSettingErrors} {
  const settings = {...DEFAULT_COST_SETTINGS};
  const errors: CostSettingErrors = {};
  for (const name of COST_SETTING_NAMES) {
    const parsed = parseQuantity(texts[name]);
    const {min, max} = COST_SETTING_RANGES[name];
    if ('error' in parsed) {
      errors[name] = parsed.error;
    } else if (parsed.value < min || parsed.value > max) {
      errors[name] = 'out_of_range';
    } else {
      settings[name] = parsed.value;
    }
  }
  if (settings.graceYears >= settings.loanYears) {
    errors.graceYears = 'not_below_total';
  }
  return Object.keys(errors).length > 0 ? {errors} : {settings};
}
