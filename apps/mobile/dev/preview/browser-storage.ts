import {createStore, del, entries, get, set} from 'idb-keyval';
import debounce from 'lodash/debounce.js';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {DatabaseService, FileService, SecretService, SqlValue} from '../../src/platform/storage-services.ts';

const databaseStore = createStore('preview-databases', 'entries');
const fileStore = createStore('preview-files', 'entries');

/** sql.js in memory, copied to IndexedDB after each burst of writes. */
export async function createBrowserDatabases(): Promise<DatabaseService> {
  const {Database} = await initSqlJs({locateFile: () => wasmUrl});
  return {
    async openDatabase(fileName) {
      const database = new Database(await get<Uint8Array>(fileName, databaseStore));
      const persistDatabase = debounce(() => {
        void set(fileName, database.export(), databaseStore);
        // export() reopens the connection, which resets its pragmas.
        database.run('PRAGMA foreign_keys = ON');
      });
      return {
        execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
          const rows: Row[] = [];
          database.each(
            sql,
            [...parameters],
            (row) => rows.push(row as Row),
            () => {},
          );
          if (!/^\s*SELECT/i.test(sql)) {
            persistDatabase();
          }
          return rows;
        },
        close(): void {
          persistDatabase.flush();
          database.close();
        },
      };
    },
    deleteDatabase: (fileName) => del(fileName, databaseStore),
  };
}

/** Blobs in IndexedDB, addressed by object URLs. */
export async function createBrowserFiles(): Promise<FileService> {
  const storedFiles = await entries<string, Blob>(fileStore);
  const urlByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  async function writeFile(path: string, content: BlobPart): Promise<void> {
    const blob = new Blob([content]);
    await set(path, blob, fileStore);
    urlByPath.set(path, URL.createObjectURL(blob));
  }

  async function readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    return (await fetch(uri)).bytes();
  }

  async function deleteFile(path: string): Promise<void> {
    urlByPath.delete(path);
    await del(path, fileStore);
  }

  function listPaths(directory: string): string[] {
    return [...urlByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getFileUri: (path) => urlByPath.get(path) ?? 'blob:missing',
    readFile,
    writeFile,
    deleteFile,
    copyFile: async (sourceUri, path) => writeFile(path, await readFile(sourceUri)),
    deleteDirectory: async (directory) => void (await Promise.all(listPaths(directory).map(deleteFile))),
  };
}

export const browserSecrets: SecretService = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};
