import {randomUUID} from 'node:crypto';
import type {NoteContentInput} from '@viewing-notes/domain/notes/note-content';
import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import {afterAll, afterEach, beforeEach, vi} from 'vitest';
import {signInUser} from '../../../../server/test/support/api-client.ts';
import {startServerProcess} from '../../../../server/test/support/server-process.ts';
import {startDevice} from './test-device.ts';

/** Starts the real server for one test file. Retry and timeout timers fire only when a test advances them. */
export async function startBackend() {
  const server = await startServerProcess();
  afterAll(server.stop);
  beforeEach(() => void vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']}));
  afterEach(() => void vi.useRealTimers());

  /** A new user's phone. `owner` calls the API directly as the same user. */
  async function startPhone() {
    const subject = randomUUID();
    return {
      phone: await startDevice(server.baseUrl, subject),
      owner: await signInUser(server.baseUrl, subject),
      startOtherDevice: () => startDevice(server.baseUrl, subject),
    };
  }

  /** A new user's two devices, which have synced one note. */
  async function startWithSyncedNote(content?: Partial<NoteContentInput>, visibility?: Visibility) {
    const {phone, owner, startOtherDevice} = await startPhone();
    const noteId = phone.createNote(content, visibility);
    await phone.waitUntilIdle();
    phone.network.requests.length = 0;
    return {phone, owner, noteId, tablet: await startOtherDevice()};
  }

  return {runSql: server.runSql, signInOtherUser: () => signInUser(server.baseUrl), startPhone, startWithSyncedNote};
}
