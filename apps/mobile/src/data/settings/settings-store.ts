import {DEFAULT_REMOTE_CONFIG, remoteConfigSchema} from '@viewing-notes/domain/api/config';
import {profileUpdateSchema, type Profile, type User} from '@viewing-notes/domain/api/users';
import {DEFAULT_COST_SETTINGS} from '@viewing-notes/domain/notes/cost-settings';
import type {SettingsStore} from '../account.ts';
import type {AccountContext} from '../account-context.ts';
import type {Database} from '../database/database.ts';
import type {Preferences} from '../local-records.ts';
import {countNotes} from '../notes/note-summary-rows.ts';
import {deleteEntries, findEntry, insertEntry} from '../outbox/outbox-rows.ts';
import {readSetting, writeSetting} from './setting-rows.ts';

const DEFAULT_PREFERENCES: Preferences = {lastDealType: 'rent', costSettings: DEFAULT_COST_SETTINGS};

/** Each field has its own outbox entry, so a refused name does not block a change of the default visibility. */
const PROFILE_FIELDS = profileUpdateSchema.keyof().options;

/** `initialUser` answers `getProfile` once the database is closed. */
export function createSettingsStore(
  {database, http}: AccountContext,
  requestSync: () => void,
  initialUser: User,
): SettingsStore {
  return {
    getProfile: () => buildProfile(database, readSetting(database, 'user') ?? initialUser),
    updateProfile(update) {
      const validUpdate = profileUpdateSchema.parse(update);
      database.runTransaction(() => {
        for (const field of PROFILE_FIELDS.filter((name) => validUpdate[name] !== undefined)) {
          deleteEntries(database, field, ['profile']);
          insertEntry(database, field, 'profile', {[field]: validUpdate[field]});
        }
      });
      requestSync();
    },
    getPreferences: () => ({...DEFAULT_PREFERENCES, ...readSetting(database, 'preferences')}),
    updatePreferences(update) {
      const preferences = {...readSetting(database, 'preferences'), ...update};
      database.runTransaction(() => writeSetting(database, 'preferences', preferences));
    },
    getRemoteConfig: () => readSetting(database, 'remoteConfig') ?? DEFAULT_REMOTE_CONFIG,
    async refreshRemoteConfig() {
      try {
        const config = await http.requestJson({method: 'GET', path: '/v1/config'}, remoteConfigSchema);
        database.runTransaction(() => writeSetting(database, 'remoteConfig', config));
      } catch {
        // The stored config, or the bundled one, stays in effect.
      }
    },
  };
}

function buildProfile(database: Database, user: User): Profile {
  const displayName = findEntry(database, 'displayName', 'profile')?.data.displayName;
  const defaultVisibility = findEntry(database, 'defaultVisibility', 'profile')?.data.defaultVisibility;
  return {
    ...user,
    ...countNotes(database),
    defaultVisibility: defaultVisibility ?? user.defaultVisibility,
    displayName: displayName ?? user.displayName,
    isDisplayNameConfirmed: user.isDisplayNameConfirmed || displayName !== undefined,
  };
}
