import {diff3Merge, diffComm} from 'node-diff3';

/** `base` is the common ancestor of the version on this device and the version from elsewhere. */
export interface MergeVersions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

/**
 * Merges line by line. Where both sides changed the same lines, the remote lines are followed by the local ones.
 * Unchanged lines appear once, so repeated merges do not multiply the text.
 */
export function mergeText({base, local, remote}: MergeVersions<string>): string {
  if (local === base) {
    return remote;
  }
  if (remote === base) {
    return local;
  }
  return diff3Merge(splitLines(remote), splitLines(base), splitLines(local))
    .flatMap((region) => region.ok ?? combineLines(region.conflict.a, region.conflict.b))
    .join('\n')
    .trim();
}

function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

function combineLines(remoteLines: string[], localLines: string[]): string[] {
  if (containsLines(remoteLines, localLines)) {
    return remoteLines;
  }
  return containsLines(localLines, remoteLines) ? localLines : [...remoteLines, ...localLines];
}

function containsLines(lines: string[], expectedLines: string[]): boolean {
  return diffComm(lines, expectedLines).every(({buffer2: missingLines = []}) => missingLines.length === 0);
}
