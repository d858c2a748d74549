import round from 'lodash/round.js';

export interface Scores {
  scoreLayout: number;
  scoreBuild: number;
  scoreSurroundings: number;
}

export const SCORE_FIELDS = ['scoreLayout', 'scoreBuild', 'scoreSurroundings'] as const;

export function calculateOverallScore({scoreLayout, scoreBuild, scoreSurroundings}: Scores): number {
  return round((scoreLayout + scoreBuild + scoreSurroundings) / SCORE_FIELDS.length, 1);
}
