import createFastify from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {createDatabase} from './database/connection.ts';
import {migrateDatabase} from './database/migrate.ts';
import type {Dependencies, Services} from './dependencies.ts';
import type {App} from './http/app-type.ts';
import {registerErrorHandlers, sendRouterError} from './http/error-handler.ts';
import {registerJsonParser} from './http/json-body.ts';
import {registerOpenApi} from './http/openapi.ts';
import {registerRateLimits} from './http/rate-limits.ts';
import {compileSerializer, compileValidator} from './http/schema-compilers.ts';
import {registerSecurityHeaders} from './http/security-headers.ts';
import {createImageDecoder} from './images/image-decoder.ts';
import {JOB_DEFINITIONS} from './jobs/job-definitions.ts';
import {createJobQueue} from './jobs/job-queue.ts';
import {registerAccountDeletionRoutes} from './modules/account-deletion/account-deletion-routes.ts';
import {registerSignInRoute, registerSignOutRoute, requireSession} from './modules/auth/auth-routes.ts';
import {registerChangeRoutes} from './modules/changes/change-routes.ts';
import {registerCommentRoutes} from './modules/comments/comment-routes.ts';
import {registerFeedRoutes} from './modules/feed/feed-routes.ts';
import {registerImportRoutes} from './modules/imports/import-routes.ts';
import {registerLikeRoutes} from './modules/likes/like-routes.ts';
import {registerBlockRoutes} from './modules/moderation/block-routes.ts';
import {registerReportRoutes} from './modules/moderation/report-routes.ts';
import {registerNoteRoutes} from './modules/notes/note-routes.ts';
import {registerPhotoRoutes} from './modules/photos/photo-routes.ts';
import {registerPriceRoutes} from './modules/prices/price-routes.ts';
import {registerSaveRoutes} from './modules/saves/save-routes.ts';
import {registerStatusRoutes} from './modules/status/status-routes.ts';
import {registerAvatarRoutes} from './modules/users/avatar-routes.ts';
import {registerProfileRoutes} from './modules/users/profile-routes.ts';
import {registerWebPageRoutes} from './modules/web-pages/web-page-routes.ts';

// The largest valid note is about 85 kB, when every character is an escaped surrogate pair.
const MAX_JSON_BYTE_LENGTH = 128 * 1024;
// Long enough to receive the largest image at 300 kbit/s.
const REQUEST_TIMEOUT_MS = 300_000;

const ROUTES_WITHOUT_SESSION = [registerStatusRoutes, registerSignInRoute, registerWebPageRoutes];

const ROUTES_WITH_SESSION = [
  registerSignOutRoute,
  registerProfileRoutes,
  registerAvatarRoutes,
  registerAccountDeletionRoutes,
  registerChangeRoutes,
  registerNoteRoutes,
  registerPhotoRoutes,
  registerFeedRoutes,
  registerLikeRoutes,
  registerSaveRoutes,
  registerCommentRoutes,
  registerReportRoutes,
  registerBlockRoutes,
  registerImportRoutes,
  registerPriceRoutes,
];

/** Migrates the database and starts the job workers. `app.close()` releases everything, `imageReader` included. */
export async function buildApp(dependencies: Dependencies): Promise<App> {
  const app: App = createFastify({
    bodyLimit: MAX_JSON_BYTE_LENGTH,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendRouterError,
    ...dependencies.serverOptions,
  }).withTypeProvider<ZodTypeProvider>();

  try {
    await registerRoutes(app, await startServices(app, dependencies));
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}

async function startServices(app: App, dependencies: Dependencies): Promise<Services> {
  const database = createDatabase(dependencies.databaseConnection);
  const imageDecoder = createImageDecoder();
  const jobQueue = createJobQueue(dependencies.databaseConnection, (error, operation) => {
    app.log.error({err: error, operation}, 'Job failed');
    dependencies.errorReporter.reportError(error, {operation});
  });
  app.addHook('onClose', async () => {
    await jobQueue.close();
    await Promise.all([imageDecoder.close(), dependencies.imageReader.close(), database.destroy()]);
  });

  const services: Services = {...dependencies, database, imageDecoder, jobQueue, logger: app.log};
  app.decorate('services', services);
  await migrateDatabase(database);
  await jobQueue.start();
  await jobQueue.startWorkers(JOB_DEFINITIONS, services);
  return services;
}

async function registerRoutes(app: App, services: Services): Promise<void> {
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  registerJsonParser(app);
  app.decorateRequest('userId', '');
  registerErrorHandlers(app, services.errorReporter);
  registerSecurityHeaders(app);
  if (services.isRateLimitEnabled) {
    await registerRateLimits(app);
  }
  await registerOpenApi(app);

  for (const registerModuleRoutes of ROUTES_WITHOUT_SESSION) {
    registerModuleRoutes(app, services);
  }
  app.register(async (sessionScope: App) => {
    requireSession(sessionScope, services);
    for (const registerModuleRoutes of ROUTES_WITH_SESSION) {
      registerModuleRoutes(sessionScope, services);
    }
  });
}
