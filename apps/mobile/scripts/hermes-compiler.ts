import {fileURLToPath} from 'node:url';

const COMPILER_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const HERMES_COMPILER_PATH = fileURLToPath(
  import.meta.resolve(`hermes-compiler/hermesc/${COMPILER_BY_HOST[process.platform]}`),
);
