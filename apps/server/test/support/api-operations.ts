import type {App} from '../../src/http/app-type.ts';

/** Lists the OpenAPI operations, each with a `route` such as `GET /v1/notes/:noteId`. */
export function listApiOperations(app: App) {
  return Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      route: `${method.toUpperCase()} ${path.replaceAll(/\{(\w+)\}/g, ':$1')}`,
    })),
  );
}
