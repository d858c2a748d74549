import type {App} from './app-type.ts';

/** Treats an empty JSON body as a missing one, because many HTTP clients send that Content-Type on every request. */
export function registerJsonParser(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
