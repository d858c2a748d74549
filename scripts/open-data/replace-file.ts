import {mkdir, rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';

/** Atomically replaces `filePath` with the file that `writeTemporaryFile` creates, unless that function throws. */
export async function replaceFile(
  filePath: string,
  writeTemporaryFile: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(dirname(filePath), {recursive: true});
  try {
    await writeTemporaryFile(temporaryPath);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, {force: true});
  }
}
