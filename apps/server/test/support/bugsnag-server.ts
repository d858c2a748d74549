import Fastify from 'fastify';

export const BUGSNAG_API_KEY = '0123456789abcdef0123456789abcdef';

/** Accepts reports as Bugsnag's Error Reporting API does. With `certificate` the server uses HTTPS. */
export async function startBugsnagServer(certificate) {
  const reports = [];
  const server = Fastify({https: certificate, forceCloseConnections: true});
  server.post('/', ({headers, body}, reply) => {
    if (headers['bugsnag-api-key'] !== BUGSNAG_API_KEY || !headers['bugsnag-payload-version']) {
      return reply.code(400).send();
    }
    reports.push(body);
    return reply.code(202).send('OK');
  });
  const url = await server.listen({host: '127.0.0.1', port: 0});
  return {url, reports, stop: () => server.close()};
}
