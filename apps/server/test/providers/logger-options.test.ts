import Fastify from 'fastify';
import {expect, test} from 'vitest';
import {createLoggerOptions} from '../../src/providers/logger-options.ts';

function createLoggedServer() {
  const lines = [];
  const server = Fastify({logger: {...createLoggerOptions('info'), stream: {write: (line) => lines.push(line)}}});
  server.get('/notes/:noteId', () => 'ok');
  return {server, lines};
}

test('logs a request as its method and route pattern', async () => {
  const {server, lines} = createLoggedServer();

  await server.inject({url: '/notes/secret?road=secret', headers: {authorization: 'Bearer secret'}});

  expect(JSON.parse(lines[0]).req).toEqual({method: 'GET', route: '/notes/:noteId'});
  expect(lines.join()).not.toContain('secret');
});

test.each([
  ['alone', (error) => [error]],
  ['as a field', (error) => [{err: error}]],
  ['with its own message', (error) => [{err: error}, error.message]],
  ['with a fixed message', (error) => [{err: error}, 'job failed']],
])('redacts an error that is logged %s', (_description, buildArguments) => {
  const {server, lines} = createLoggedServer();

  server.log.error(...buildArguments(new TypeError('secret')));

  expect(JSON.parse(lines[0]).err.type).toBe('TypeError');
  expect(lines.join()).not.toContain('secret');
});
