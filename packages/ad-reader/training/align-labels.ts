/**
 * Assigns one frame to each label, in increasing order, so that the sum of `scores[labelIndex][frameIndex]` is
 * greatest (Viterbi). Returns the frame indexes, or null when there are fewer frames than labels.
 */
export function alignLabels(scores: number[][]): number[] | null {
  const totals: number[][] = [];
  for (const labelScores of scores) {
    const previousTotals = totals.at(-1);
    let bestEarlierTotal = previousTotals ? -Infinity : 0;
    totals.push(
      labelScores.map((score, frameIndex) => {
        bestEarlierTotal = Math.max(bestEarlierTotal, previousTotals?.[frameIndex - 1] ?? -Infinity);
        return bestEarlierTotal + score;
      }),
    );
  }

  const frameIndexes: number[] = [];
  for (const labelTotals of totals.toReversed()) {
    const candidates = labelTotals.slice(0, frameIndexes[0]);
    const bestTotal = Math.max(...candidates);
    if (bestTotal === -Infinity) {
      return null;
    }
    frameIndexes.unshift(candidates.indexOf(bestTotal));
  }
  return frameIndexes;
}
