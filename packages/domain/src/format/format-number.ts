import round from 'lodash/round.js';

/** Four decimal places of 萬 represent every whole TWD amount. */
export const MAX_FRACTION_DIGITS = 4;
const groupedNumberFormat = new Intl.NumberFormat('en-US', {maximumFractionDigits: MAX_FRACTION_DIGITS});

/** Adds thousands separators and omits trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return groupedNumberFormat.format(round(value, maxFractionDigits));
}

/** Always has one decimal place, as scores and areas do. */
export function formatTenths(value: number): string {
  return round(value, 1).toFixed(1);
}

export function formatPercent(fraction: number): string {
  return `${formatTenths(fraction * 100)}%`;
}

export function formatSignedPercent(fraction: number): string {
  return (round(fraction * 100, 1) > 0 ? '+' : '') + formatPercent(fraction);
}
