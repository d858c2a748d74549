import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {onTestFinished} from 'vitest';

/** Creates a directory with `files`, keyed by relative path, and deletes it when the test ends. */
export function createTemporaryDirectory(files = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'viewing-notes-test-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  for (const [relativePath, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, relativePath)), {recursive: true});
    writeFileSync(join(directory, relativePath), content);
  }
  return directory;
}
