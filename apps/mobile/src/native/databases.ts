import {open} from '@op-engineering/op-sqlite';
import {Directory, File, Paths} from 'expo-file-system';
import type {DatabaseService, SqlValue} from '../platform/storage-services.ts';
import {deleteIfExists} from './file-system.ts';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export function createDatabaseService(): DatabaseService {
  // expo-file-system cannot delete files in op-sqlite's default directory on Android.
  const directory = new Directory(Paths.document, 'databases');
  return {
    async openDatabase(fileName) {
      const database = open({name: fileName, location: decodeURIComponent(new URL(directory.uri).pathname)});
      return {
        execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
          database.executeSync(sql, [...parameters]).rows as Row[],
        close: () => database.close(),
      };
    },
    async deleteDatabase(fileName) {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        deleteIfExists(new File(directory, fileName + suffix));
      }
    },
  };
}
