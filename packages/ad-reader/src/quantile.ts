/** Returns the value that `share` of `values` are below, or 0 when there are none. */
export function calculateQuantile(values: number[], share: number): number {
  return values.toSorted((left, right) => left - right)[Math.floor((values.length - 1) * share)] ?? 0;
}
