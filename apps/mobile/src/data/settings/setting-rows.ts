import type {RemoteConfig} from '@viewing-notes/domain/api/config';
import type {User} from '@viewing-notes/domain/api/users';
import type {Database} from '../database/database.ts';
import type {Preferences} from '../local-records.ts';

interface SettingValues {
  /** As the server last reported it, without the profile edits in the outbox. */
  user: User;
  preferences: Partial<Preferences>;
  remoteConfig: RemoteConfig;
  changeCursor: string;
}

export function readSetting<Key extends keyof SettingValues>(database: Database, key: Key): SettingValues[Key] | null {
  const [row] = database.selectRows<{value_json: string}>('SELECT value_json FROM settings WHERE key = ?', [key]);
  return row ? JSON.parse(row.value_json) : null;
}

export function writeSetting<Key extends keyof SettingValues>(
  database: Database,
  key: Key,
  value: SettingValues[Key],
): void {
  database.executeStatement('REPLACE INTO settings (key, value_json) VALUES (?, ?)', [key, JSON.stringify(value)]);
}
