import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {onTestFinished} from 'vitest';

/** Returns the path of a file in a new directory that is removed after the test. */
export function writeTemporaryFile(fileName: string, content: string | Buffer) {
  const directory = mkdtempSync(join(tmpdir(), 'ad-reader-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  writeFileSync(join(directory, fileName), content);
  return join(directory, fileName);
}
