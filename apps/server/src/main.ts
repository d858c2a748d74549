import closeWithGrace from 'close-with-grace';
import type {FastifyRequest} from 'fastify';
import {buildApp} from './app.ts';
import {HttpError} from './http/http-error.ts';
import {createBugsnagReporter} from './providers/bugsnag-reporter.ts';
import {createProductionDependencies} from './settings/production-dependencies.ts';
import {loadSettings} from './settings/settings.ts';

/** Longer than the 30 s that a running import can take. */
const SHUTDOWN_TIMEOUT_MS = 40_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Behind a proxy, `protocol` is its X-Forwarded-Proto header. The proxy's own health check has no such header. */
async function requireTls(request: FastifyRequest): Promise<void> {
  if (request.protocol !== 'https' && request.routeOptions.url !== '/health') {
    throw new HttpError('forbidden', 'The request must use HTTPS');
  }
}

async function startServer(): Promise<void> {
  const settings = loadSettings(process.env);
  const errorReporter = createBugsnagReporter({
    apiKey: settings.BUGSNAG_SERVER_API_KEY,
    notifyUrl: settings.BUGSNAG_NOTIFY_URL,
  });
  const dependencies = createProductionDependencies(settings, errorReporter);
  const app = await buildApp(dependencies).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot open or migrate the database at DATABASE_URL: ${cause.message || cause.code}`, {cause});
  });
  app.addHook('onRequest', requireTls);

  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: app.log}, async ({err}) => {
    if (err) {
      app.log.fatal({err}, 'Uncaught error');
      errorReporter.reportError(err, {operation: 'process'});
    }
    // app.close() would wait for the keep-alive timeout of each connection that is serving a request right now.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    await app.close();
    await errorReporter.flushReports();
  });

  await app.listen({host: settings.LISTEN_HOST, port: settings.PORT});
}

await startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
