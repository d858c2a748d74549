import {randomUUID} from 'node:crypto';
import {renderAdImage} from '@viewing-notes/ad-reader/test/support/render-ad-image';
import times from 'lodash/times.js';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {ERASE_ACCOUNT_JOB} from '../../src/modules/account-deletion/account-deletion-jobs.ts';
import {ProviderUnavailableError, RecipientRejectedError} from '../../src/providers/provider-types.ts';
import {runScript} from '../support/run-script.ts';
import {startTestServer} from '../support/test-server.ts';
import {findTraces, populateAccount} from '../support/user-traces.ts';
import {POLLING_OPTIONS, waitForBlockedQuery, waitUntil} from '../support/wait-until.ts';

const sendMail = vi.fn();
const revokeRefreshToken = vi.fn();
const reportError = vi.fn();

let server;
let subject;
let user;
let otherUser;

beforeAll(async () => {
  server = await startTestServer({
    mailer: {sendMail},
    appleTokenClient: {exchangeAuthorizationCode: async (code) => `refresh-${code}`, revokeRefreshToken},
    errorReporter: {reportError},
    serverOptions: {forceCloseConnections: true},
  });
});
afterAll(() => server.stop());
beforeEach(async () => {
  await waitForDeletionJobs();
  vi.resetAllMocks();
  subject = randomUUID();
  user = await signInWithApple('first-code');
  otherUser = await server.signIn();
});

function signInWithApple(authorizationCode) {
  return server.signIn(subject, {provider: 'apple', authorizationCode});
}

function deleteAccount(account = user) {
  return account.fetchBody('DELETE', '/v1/me');
}

function waitForDeletionJobs() {
  const jobNames = ['erase-account', 'send-deletion-mail', 'revoke-apple-token'];
  return waitUntil(
    async () => (await server.runSql('SELECT FROM pgboss.job WHERE name = ANY ($1)', [jobNames])).length === 0,
  );
}

function expectNoTraces(markers) {
  return expect.poll(() => findTraces(server, markers), POLLING_OPTIONS).toEqual([]);
}

/** Delays each call of a storage method until `release` is called or the test ends. */
function blockStorageMethod(methodName) {
  const {storage} = server.services;
  const callOriginal = storage[methodName];
  const {promise, resolve: release} = Promise.withResolvers();
  const spy = vi.spyOn(storage, methodName).mockImplementation((...args) => promise.then(() => callOriginal(...args)));
  onTestFinished(() => {
    release();
    spy.mockRestore();
  });
  return {spy, release};
}

describe('before the job runs', () => {
  beforeEach(() => {
    blockStorageMethod('deletePath');
  });

  test('every session has ended', async () => {
    const secondDevice = await signInWithApple();

    await deleteAccount();

    for (const device of [user, secondDevice]) {
      expect(await device.request('GET', '/v1/feed')).toMatchObject({
        status: 401,
        body: {error: {code: 'account_deleted'}},
      });
    }
  });

  test("other users cannot read the user's note, photo, avatar or comment", async () => {
    const {publicNote, otherNote, photoId} = await populateAccount(user, otherUser);
    const {avatarUrl} = await user.getProfile();

    await deleteAccount();

    for (const path of [`/v1/notes/${publicNote.id}`, `/v1/notes/${publicNote.id}/photos/${photoId}`, avatarUrl]) {
      expect((await otherUser.request('GET', path)).status).toBe(404);
    }
    expect(await otherUser.listFeed()).not.toContainEqual(expect.objectContaining({ownerId: user.id}));
    expect(await otherUser.listComments(otherNote.id)).toEqual([]);
  });

  test('signing in again gives an empty account', async () => {
    await user.createNote();
    await deleteAccount();

    const newUser = await signInWithApple('second-code');

    expect(newUser.id).not.toBe(user.id);
    expect(await newUser.getProfile()).toMatchObject({noteCount: 0});
  });
});

describe('the job', () => {
  test('leaves nothing of the user in any table or in the storage directory', async () => {
    const {markers} = await populateAccount(user, otherUser);
    await user.blockUser((await server.signIn()).id);
    await otherUser.blockUser(user.id);
    const [appleToken] = await server.runSql('SELECT * FROM apple_refresh_tokens WHERE user_id = $1', [user.id]);
    markers.push(subject, appleToken.encrypted_token);
    const userTables = await server.runSql(
      `SELECT 'public.' || conrelid::regclass AS name FROM pg_constraint WHERE confrelid = 'users'::regclass`,
    );
    const userDirectories = ['photos', 'avatars', 'imports'].map((directory) => `${directory}/${user.id}`);
    expect(await findTraces(server, markers)).toEqual(
      expect.arrayContaining([...userTables.map(({name}) => name), ...userDirectories]),
    );

    await deleteAccount();

    await expectNoTraces(markers);
  });

  test("corrects the counters and popularity of other users' notes", async () => {
    const {otherNote} = await populateAccount(user, otherUser);
    await otherUser.saveNote(otherNote.id);

    await deleteAccount();
    await waitForDeletionJobs();

    expect(await otherUser.getNote(otherNote.id)).toMatchObject({
      likeCount: 0,
      commentCount: 0,
      saveCount: 1,
      popularity: expect.closeTo(1),
    });
  });

  test("removes other users' saves through their change feeds", async () => {
    const note = await user.createPublicNote();
    await otherUser.saveNote(note.id);
    const {nextCursor} = await otherUser.getChanges();

    await deleteAccount();
    await waitForDeletionJobs();

    expect((await otherUser.getChanges(nextCursor)).items).toEqual([{type: 'save', noteId: note.id, save: null}]);
  });

  test('still tells a returning device that the account is deleted', async () => {
    await deleteAccount();
    await waitForDeletionJobs();

    expect((await user.request('GET', '/v1/me/changes')).body.error.code).toBe('account_deleted');
  });

  test('sends one confirmation, also when it runs twice', async () => {
    await deleteAccount();
    await server.runJob(ERASE_ACCOUNT_JOB, {userId: user.id});
    await waitForDeletionJobs();

    expect(sendMail).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({recipient: `${subject}@example.com`}));
  });

  test('revokes the Apple refresh token', async () => {
    await deleteAccount();
    await waitForDeletionJobs();

    expect(revokeRefreshToken).toHaveBeenCalledExactlyOnceWith('refresh-first-code', 'fake-client');
  });

  test.each(['mei@privaterelay.appleid.com', 'mei@private.icloud.com'])(
    'mails the relay address %s before it revokes the Apple token',
    async (email) => {
      await server.runSql('UPDATE users SET email = $1 WHERE id = $2', [email, user.id]);

      await deleteAccount();
      await waitUntil(() => sendMail.mock.calls.length > 0);
      await server.runSql(`UPDATE pgboss.job SET start_after = now() WHERE name = 'revoke-apple-token'`);
      await waitForDeletionJobs();

      expect(revokeRefreshToken).toHaveBeenCalledAfter(sendMail);
    },
  );

  test('contacts no provider for a Google account without an email address', async () => {
    await server.runSql('UPDATE users SET email = NULL WHERE id = $1', [otherUser.id]);

    await deleteAccount(otherUser);
    await waitForDeletionJobs();

    expect(sendMail).not.toHaveBeenCalled();
    expect(revokeRefreshToken).not.toHaveBeenCalled();
  });

  test("does not touch the same person's new account", async () => {
    const {release} = blockStorageMethod('deletePath');
    await deleteAccount();
    const newUser = await signInWithApple('second-code');
    await newUser.createNote();
    await newUser.fetchBody('PUT', '/v1/me/avatar', await renderAdImage());
    const expectedTraces = await findTraces(server, [newUser.id]);

    release();
    await waitForDeletionJobs();

    expect((await findTraces(server, [newUser.id])).sort()).toEqual(expectedTraces.sort());
  });

  test('removes a file whose upload was in progress at the deletion', async () => {
    const {spy, release} = blockStorageMethod('writeFile');
    const upload = user.request('PUT', `/v1/imports/${randomUUID()}`, await renderAdImage());
    await waitUntil(() => spy.mock.calls.length > 0);

    const deletion = deleteAccount();
    await waitForBlockedQuery(server);
    release();
    await Promise.all([upload, deletion]);

    await expectNoTraces([user.id]);
  });

  test("erases users who engaged with each other's notes, concurrently and without a deadlock", async () => {
    const users = await Promise.all(times(6, () => server.signIn()));
    for (const owner of users) {
      const {id} = await owner.createPublicNote();
      const readers = users.filter((reader) => reader !== owner);
      await Promise.all(
        readers.flatMap((reader) => [reader.likeNote(id), reader.saveNote(id), reader.postComment(id, 'Hi')]),
      );
    }

    await Promise.all(
      users.map((account) => deleteAccount(account).then(() => server.runJob(ERASE_ACCOUNT_JOB, {userId: account.id}))),
    );

    await expectNoTraces(users.map(({id}) => id));
    expect(reportError).not.toHaveBeenCalled();
  });
});

describe('provider failures', () => {
  test('an outage does not delay the erasure, and is retried', async () => {
    sendMail.mockRejectedValue(new ProviderUnavailableError('SMTP is unreachable'));
    revokeRefreshToken.mockRejectedValue(new ProviderUnavailableError('Apple is unreachable'));

    await deleteAccount();
    await expectNoTraces([user.id]);
    await waitUntil(() => sendMail.mock.calls.length > 0 && revokeRefreshToken.mock.calls.length > 0);
    vi.resetAllMocks();
    await waitForDeletionJobs();

    expect(sendMail).toHaveResolvedTimes(1);
    expect(revokeRefreshToken).toHaveResolvedTimes(1);
  });

  test("a retried revocation does not end the Apple authorization of the same person's new account", async () => {
    revokeRefreshToken.mockImplementationOnce(async () => {
      await signInWithApple('second-code');
      throw new ProviderUnavailableError('Apple is unreachable');
    });

    await deleteAccount();
    await waitForDeletionJobs();

    expect(revokeRefreshToken).not.toHaveResolved();
  });

  test('a rejected address is erased without a retry', async () => {
    sendMail.mockRejectedValue(new RecipientRejectedError('no such mailbox'));

    await deleteAccount();

    await expectNoTraces([subject]);
    expect(sendMail).toHaveBeenCalledOnce();
  });
});

describe('npm run account:delete', () => {
  function runCommand(userId) {
    return runScript(['apps/server/src/delete-account.ts', userId], {DATABASE_URL: server.databaseUrl});
  }

  test('deletes the account', async () => {
    expect(await runCommand(user.id)).toMatchObject({exitCode: 0});

    await expectNoTraces([user.id, subject]);
  });

  test('fails for an unknown user ID', async () => {
    expect(await runCommand(randomUUID())).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('names no account'),
    });
  });
});
