import dropWhile from 'lodash/dropWhile.js';
import range from 'lodash/range.js';
import {diffIndices} from 'node-diff3';

/** `base` is the common ancestor of the version on this device and the version from elsewhere. */
export interface MergeVersions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

/** One side's changes, by line index in the base text. A rewritten line is a removal and an insertion. */
interface LineChanges {
  insertedLinesByIndex: Map<number, string[]>;
  removedIndexes: Set<number>;
}

/**
 * Merges line by line, applying both sides' insertions and removals. Where both sides wrote at one position, the
 * remote lines precede the local ones. Unchanged lines appear once, so repeated merges do not multiply the text.
 */
export function mergeText({base, local, remote}: MergeVersions<string>): string {
  if (local === base) {
    return remote;
  }
  if (remote === base) {
    return local;
  }
  const baseLines = splitLines(base);
  const localChanges = findLineChanges(baseLines, splitLines(local));
  const remoteChanges = findLineChanges(baseLines, splitLines(remote));

  function getInsertedLines(index: number): string[] {
    return combineInsertions(
      remoteChanges.insertedLinesByIndex.get(index),
      localChanges.insertedLinesByIndex.get(index),
    );
  }

  const mergedLines = baseLines.flatMap((line, index) => {
    const isRemoved = localChanges.removedIndexes.has(index) || remoteChanges.removedIndexes.has(index);
    return isRemoved ? getInsertedLines(index) : [...getInsertedLines(index), line];
  });
  return [...mergedLines, ...getInsertedLines(baseLines.length)].join('\n').trim();
}

function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

function findLineChanges(baseLines: string[], lines: string[]): LineChanges {
  const hunks = diffIndices(baseLines, lines);
  return {
    insertedLinesByIndex: new Map(hunks.map(({buffer1: [start], buffer2Content}) => [start, buffer2Content])),
    removedIndexes: new Set(hunks.flatMap(({buffer1: [start, length]}) => range(start, start + length))),
  };
}

function combineInsertions(remoteLines: string[] = [], localLines: string[] = []): string[] {
  if (containsLines(remoteLines, localLines)) {
    return remoteLines;
  }
  if (containsLines(localLines, remoteLines)) {
    return localLines;
  }
  return [...remoteLines, ...dropWhile(localLines, (line, index) => line === remoteLines[index])];
}

function containsLines(lines: string[], expectedLines: string[]): boolean {
  return findLineChanges(expectedLines, lines).removedIndexes.size === 0;
}
