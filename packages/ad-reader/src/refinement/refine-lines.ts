import meanBy from 'lodash/meanBy.js';
import {calculateQuantile} from '../quantile.ts';
import {findMatches, joinCharacters, type RecognizedCharacter} from '../recognition/decode-frames.ts';
import type {RecognizedLine, RecognizeRegion} from '../recognition/text-recognizer.ts';
import {containsCenter, moveRegion, type TextRegion} from '../text-region.ts';
import {completeNumber} from './complete-number.ts';
import {readSmallUnit} from './read-small-unit.ts';

/** Relative to the lower quartile of the page's line heights. */
const MIN_HEADLINE_HEIGHT_RATIO = 1.3;
/** The size of the square in which two readings are the same glyph, relative to the lower of their lines. */
const GLYPH_SIZE_RATIO = 0.6;
const MAX_SHARED_END_DISTANCE = 0.5;
const MIN_LABEL_PROBABILITY = 0.6;

/** Returns the distance from `character` to the nearer end of its line, in line heights. */
function getEndDistance({offsetX}: RecognizedCharacter, region: TextRegion): number {
  return (region.width / 2 - Math.abs(offsetX)) / region.height;
}

/** Adjacent regions can overlap. A glyph that both contain stays in the one whose end does not cut it off. */
function removeSharedGlyphs({region, characters}: RecognizedLine, lines: RecognizedLine[]): RecognizedLine {
  function belongsToLine(character: RecognizedCharacter, other: RecognizedLine): boolean {
    const size = GLYPH_SIZE_RATIO * Math.min(region.height, other.region.height);
    const glyphRegion = {...moveRegion(region, character.offsetX, 0), width: size, height: size};
    return (
      containsCenter(other.region, glyphRegion) &&
      other.characters.some(
        (otherCharacter) =>
          containsCenter(glyphRegion, moveRegion(other.region, otherCharacter.offsetX, 0)) &&
          getEndDistance(otherCharacter, other.region) > getEndDistance(character, region),
      )
    );
  }
  const adjacentLines = lines.filter((line) => !containsCenter(region, line.region));
  const ownCharacters = characters.filter(
    (character) =>
      getEndDistance(character, region) > MAX_SHARED_END_DISTANCE ||
      !adjacentLines.some((other) => belongsToLine(character, other)),
  );
  return {region, characters: ownCharacters};
}

/** A tiny label before a large number is read as arbitrary characters, which would make the number part of a phrase. */
function removeIllegibleLabel({region, characters}: RecognizedLine): RecognizedLine {
  const [label] = findMatches(characters, /^\D{1,4}(?=\d[\d,]{2})/g);
  const isIllegible = label !== undefined && meanBy(label, 'probability') < MIN_LABEL_PROBABILITY;
  return {region, characters: isIllegible ? characters.slice(label.length) : characters};
}

function isFragmentOf(fragment: RecognizedLine, line: RecognizedLine): boolean {
  const isInside = fragment.region.width < line.region.width && containsCenter(line.region, fragment.region);
  return (
    isInside && /^[\d,.]+$/.test(joinCharacters(fragment.characters)) && /\d/.test(joinCharacters(line.characters))
  );
}

/** Corrects the faults that come from the detector's choice of where lines start and end. */
export async function refineLines(
  recognizeRegion: RecognizeRegion,
  detectedLines: RecognizedLine[],
): Promise<RecognizedLine[]> {
  const wholeLines = detectedLines.filter((line) => !detectedLines.some((other) => isFragmentOf(line, other)));
  let lines = wholeLines
    .map((line) => removeSharedGlyphs(line, wholeLines))
    .filter(({characters}) => characters.length > 0);
  const bodyHeight = calculateQuantile(
    lines.map(({region}) => region.height),
    0.25,
  );
  const headlines = lines.filter(
    ({region}) => region.height >= MIN_HEADLINE_HEIGHT_RATIO * bodyHeight || lines.length === 1,
  );

  for (const headline of headlines) {
    if (lines.includes(headline)) {
      const completedLine = removeIllegibleLabel(await completeNumber(recognizeRegion, headline));
      const otherLines = lines.filter((line) => line !== headline && !isFragmentOf(line, completedLine));
      lines = [...otherLines, await readSmallUnit(recognizeRegion, completedLine, otherLines)];
    }
  }
  return lines;
}
