import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {createDeployment} from '../support/production-deployment.ts';
import {startProductionServer} from '../support/production-server.ts';
import {findTraces, populateAccount} from '../support/user-traces.ts';
import {POLLING_OPTIONS, waitForBlockedQuery, waitUntil} from '../support/wait-until.ts';

let deployment;
let server;

test('exits with one error that names the missing settings', async () => {
  await expect(startProductionServer({environment: {}})).rejects.toThrow(
    /exitCode 1: Invalid settings.*DATABASE_URL is required.*SMTP_HOST is required.*TLS_PROXY_ADDRESSES, are required\n$/s,
  );
});

describe('behind a TLS proxy', () => {
  function startProxiedServer(proxyAddresses) {
    return deployment.startServer({
      settings: {TLS_CERTIFICATE_FILE: '', TLS_PRIVATE_KEY_FILE: '', TLS_PROXY_ADDRESSES: proxyAddresses},
    });
  }

  function requestConfig({request}, headers) {
    return request('GET', '/v1/config', undefined, headers);
  }

  beforeAll(async () => {
    deployment = await createDeployment();
    server = await startProxiedServer('127.0.0.1');
  });
  afterAll(() => deployment.remove());

  test('serves a request that reached the proxy over HTTPS', async () => {
    expect((await requestConfig(server, {'x-forwarded-proto': 'https'})).status).toBe(200);
  });

  test.each([{'x-forwarded-proto': 'http'}, {}])('refuses a request with the headers %j', async (headers) => {
    expect((await requestConfig(server, headers)).status).toBe(403);
  });

  test('refuses cleartext on a route that needs a session', async () => {
    const credential = {provider: 'google', identityToken: await deployment.identityProvider.signToken('google')};
    const {body: session} = await server.request('POST', '/v1/sessions', credential, {'x-forwarded-proto': 'https'});

    const response = await server.request('GET', '/v1/me', undefined, {
      authorization: `Bearer ${session.sessionToken}`,
    });

    expect(response.status).toBe(403);
  });

  test('ignores the header from an undeclared proxy', async () => {
    const otherServer = await startProxiedServer('192.0.2.0/24');

    expect((await requestConfig(otherServer, {'x-forwarded-proto': 'https'})).status).toBe(403);
  });

  test("answers the proxy's own health check", async () => {
    expect((await server.request('GET', '/health')).status).toBe(200);
  });
});

describe('stopping', () => {
  beforeEach(async () => {
    deployment = await createDeployment();
    server = await deployment.startServer();
  });
  afterEach(() => deployment.remove());

  /** Any server transaction that writes the note waits until `runSteps` has finished. */
  async function runWithLockedNote(noteId, runSteps) {
    const client = await deployment.pool.connect();
    try {
      await client.query('BEGIN');
      await client.query('SELECT FROM notes WHERE id = $1 FOR UPDATE', [noteId]);
      return await runSteps();
    } finally {
      await client.query('ROLLBACK');
      client.release();
    }
  }

  test('finishes a running request on SIGTERM and exits with code 0', async () => {
    const user = await deployment.signIn(server);
    const note = await user.createNote();

    const {update, exitCode} = await runWithLockedNote(note.id, async () => {
      const update = user.updateNote(note, {title: 'Edited'});
      await waitForBlockedQuery(deployment);
      const exitCode = server.stop('SIGTERM');
      await waitUntil(() =>
        server.request('GET', '/health').then(
          () => false,
          () => true,
        ),
      );
      return {update, exitCode};
    });

    expect(await update).toMatchObject({title: 'Edited'});
    expect(await exitCode).toBe(0);
  });

  test('completes an account deletion that was killed between the files and the rows', async () => {
    const [user, otherUser] = [await deployment.signIn(server), await deployment.signIn(server)];
    const {markers} = await populateAccount(user, otherUser);
    const likedNote = await otherUser.createPublicNote();
    await user.likeNote(likedNote.id);
    await runWithLockedNote(likedNote.id, async () => {
      await user.fetchBody('DELETE', '/v1/me');
      await waitForBlockedQuery(deployment);
      await server.stop('SIGKILL');
    });
    expect(await findTraces(deployment, markers)).toContain('public.users');

    await deployment.startServer();

    await expect.poll(() => findTraces(deployment, [...markers, user.subject]), POLLING_OPTIONS).toEqual([]);
    expect(deployment.smtpServer.messages).toHaveLength(1);
  });
});
