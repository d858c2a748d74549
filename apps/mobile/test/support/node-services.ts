import {copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {DatabaseSync} from 'node:sqlite';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {DataServices} from '../../src/data/data-services.ts';
import type {DatabaseService, FileService, SecretService, SqlValue} from '../../src/platform/storage-services.ts';
import {createTestNetwork, type TestNetwork} from './test-network.ts';

interface NodeServices extends Pick<DataServices, 'apiBaseUrl' | 'databases' | 'files' | 'secrets'> {
  network: TestNetwork;
}

/**
 * One device's storage and network. All of its state is in `databases/`, `files/` and `secrets/` under `directory`,
 * so a second call with the same directory simulates a restart. File URIs are `file:` URLs.
 */
export function createNodeServices({apiBaseUrl, directory}: {apiBaseUrl: string; directory: string}): NodeServices {
  return {
    apiBaseUrl,
    databases: createDatabaseService(join(directory, 'databases')),
    files: createFileService(join(directory, 'files')),
    secrets: createSecretService(join(directory, 'secrets')),
    network: createTestNetwork(apiBaseUrl),
  };
}

function prepareOutputPath(directory: string, relativePath: string): string {
  const path = join(directory, relativePath);
  mkdirSync(dirname(path), {recursive: true});
  return path;
}

function createDatabaseService(directory: string): DatabaseService {
  return {
    async openDatabase(fileName) {
      const database = new DatabaseSync(prepareOutputPath(directory, fileName));
      return {
        execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
          database.prepare(sql).all(...parameters) as Row[],
        close: () => database.close(),
      };
    },
    async deleteDatabase(fileName) {
      ['', '-wal', '-shm'].forEach((suffix) => rmSync(join(directory, `${fileName}${suffix}`), {force: true}));
    },
  };
}

function createFileService(directory: string): FileService {
  return {
    getFileUri: (path) => pathToFileURL(join(directory, path)).href,
    readFile: async (uri) => new Uint8Array(readFileSync(fileURLToPath(uri))),
    writeFile: async (path, content) => writeFileSync(prepareOutputPath(directory, path), content),
    copyFile: async (sourceUri, path) => copyFileSync(fileURLToPath(sourceUri), prepareOutputPath(directory, path)),
    deleteFile: async (path) => rmSync(join(directory, path), {force: true}),
    deleteDirectory: async (path) => rmSync(join(directory, path), {force: true, recursive: true}),
  };
}

function createSecretService(directory: string): SecretService {
  return {
    getSecret: async (key) => (existsSync(join(directory, key)) ? readFileSync(join(directory, key), 'utf8') : null),
    setSecret: async (key, value) => writeFileSync(prepareOutputPath(directory, key), value),
    deleteSecret: async (key) => rmSync(join(directory, key), {force: true}),
  };
}
