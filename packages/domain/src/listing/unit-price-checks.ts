const ROUNDING_TOLERANCE = 0.01;
// A price per ping without parking, or per interior ping, gives a product of up to about twice the price.
const MAX_PRODUCT_TO_PRICE_RATIO = 2.5;
const MAX_PLAUSIBLE_UNIT_PRICE = 2_000_000;

/** Tells whether a price per ping in `unitPrices` confirms the total price and area. */
export function isConsistentWithUnitPrice(price: number, areaPing: number, unitPrices: readonly number[]): boolean {
  return unitPrices.some((unitPrice) => Math.abs((unitPrice * areaPing) / price - 1) < ROUNDING_TOLERANCE);
}

/**
 * Tells whether `price` is far below the area times the ad's only price per ping. A factor that lost its decimal point
 * would explain that too, so the area must have one and the price per ping must be plausible.
 */
export function isLeadingDigitLost(price: number, areaPing: number | null, unitPrices: readonly number[]): boolean {
  const [unitPrice, ...otherUnitPrices] = unitPrices;
  if (unitPrice === undefined || otherUnitPrices.length > 0 || areaPing === null || Number.isInteger(areaPing)) {
    return false;
  }
  return (
    unitPrice < Math.min(price, MAX_PLAUSIBLE_UNIT_PRICE) && unitPrice * areaPing > MAX_PRODUCT_TO_PRICE_RATIO * price
  );
}
