import {execFile} from 'node:child_process';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../../..');

/** Runs a script with a working directory outside the repository, as Xcode and Gradle may. */
export function runScript([scriptPath, ...scriptArguments], environment) {
  const nodeArguments = [join(REPOSITORY_DIRECTORY, scriptPath), ...scriptArguments];
  const options = {cwd: tmpdir(), env: {...process.env, ...environment}};
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, options, (error, stdout, stderr) =>
      resolve({exitCode: error ? error.code : 0, stdout, stderr}),
    );
  });
}
