const GLYPH_PITCH = 20;

/** Builds a recognized line from strings, which are certain, and `{reading: probability}` objects for single glyphs. */
export function createCharacters(...parts: (string | Record<string, number>)[]) {
  const glyphs = parts.flatMap((part) => (typeof part === 'string' ? [...part].map((text) => ({[text]: 1})) : [part]));
  return glyphs.map((probabilities, index) => {
    const candidates = Object.entries(probabilities)
      .map(([text, probability]) => ({text, probability}))
      .sort((left, right) => right.probability - left.probability);
    return {...candidates[0], candidates, offsetX: GLYPH_PITCH * (index + 0.5 - glyphs.length / 2)};
  });
}
