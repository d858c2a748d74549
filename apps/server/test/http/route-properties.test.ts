// Generates requests from each route's OpenAPI description, so that a new route is covered without a change here.
import {randomUUID} from 'node:crypto';
import {errorResponseSchema} from '@viewing-notes/domain/api/errors';
import {noteContentSchema} from '@viewing-notes/domain/notes/note-content';
import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import {afterAll, expect, test} from 'vitest';
import {listApiOperations} from '../support/api-operations.ts';
import {createImage} from '../support/images.ts';
import {startTestServer} from '../support/test-server.ts';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
};
const IMAGES = [await createImage().png().toBuffer(), await createImage().jpeg().toBuffer()];
const CURSOR_ID = '00000000-0000-4000-8000-000000000000';

const boundaryText = fc.constantFrom(
  '',
  ' ',
  '\0',
  '\uD800',
  '\u200B',
  '%',
  "'",
  '\\',
  '{}',
  'null',
  '__proto__',
  '-1',
  '1e400',
  '9'.repeat(15),
  '9'.repeat(30),
  '臺北市',
  '大安區',
  '0000-01-01',
  '9999-12-31',
  'a'.repeat(2100),
  ...['0', '0.5', '5e-324', '2e14', '1e30'].map((sortKey) => `${sortKey}_${CURSOR_ID}`),
);
const anyText = fc.oneof(boundaryText, fc.string({unit: 'binary'}), fc.string({minLength: 1}));
const anyValue = fc.oneof(anyText, fc.jsonValue({maxDepth: 2}), fc.constantFrom(-1, 0.5, 2 ** 31, 2 ** 53, 1e308));

const server = await startTestServer();
afterAll(() => server.stop());

/** Mostly follows `schema`, so that requests get past validation and reach the database. */
function createValueArbitrary(schema, knownIds) {
  return fc.oneof(
    {weight: 14, arbitrary: createConformingArbitrary(schema, knownIds)},
    {weight: 1, arbitrary: anyValue},
  );
}

function createConformingArbitrary(schema, knownIds) {
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map((option) => createConformingArbitrary(option, knownIds)));
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  const {minimum: min = -1e9, maximum: max = 1e9} = schema;
  switch (schema.format ?? [schema.type].flat()[0]) {
    case 'object':
      return createObjectArbitrary(schema, knownIds);
    case 'array':
      return fc.array(createValueArbitrary(schema.items, knownIds), {maxLength: 3});
    case 'integer':
      return fc.oneof(fc.constantFrom(min, min + 1, max), fc.integer({min, max}));
    case 'number':
      return fc.double({min, max, noNaN: true});
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'uuid':
      return fc.oneof(fc.constantFrom(...Object.values(knownIds)), fc.uuid({version: 4}));
    default:
      return anyText;
  }
}

/** Sets few optional fields at a time, because one invalid field refuses the whole request. */
function createObjectArbitrary({properties = {}, required = []}, knownIds) {
  const fields = mapValues(properties, (property) => createValueArbitrary(property, knownIds));
  const names = Object.keys(fields);
  return fc
    .subarray(names, {maxLength: Math.min(names.length, 4)})
    .chain((optionalNames) =>
      fc.record(Object.fromEntries([...required, ...optionalNames].map((name) => [name, fields[name]]))),
    );
}

function createBodyArbitrary(requestBody, knownIds) {
  const jsonSchema = requestBody?.content['application/json']?.schema;
  if (jsonSchema) {
    return createValueArbitrary(jsonSchema, knownIds);
  }
  const image = fc.constantFrom(...IMAGES);
  const truncatedImage = fc.tuple(image, fc.nat(300)).map(([bytes, byteLength]) => bytes.subarray(0, byteLength));
  const damagedImage = fc
    .tuple(image, fc.nat(), fc.nat(255))
    .map(([bytes, index, byte]) => new Uint8Array(bytes).with(index % bytes.length, byte));
  return requestBody ? fc.oneof(truncatedImage, damagedImage, fc.uint8Array(), anyValue) : fc.constant(undefined);
}

function createRequestArbitrary({route, parameters = [], requestBody}, knownIds) {
  const [method, pathPattern] = route.split(' ');
  const {path: pathParameters = [], query: queryParameters = []} = Object.groupBy(
    parameters,
    (parameter) => parameter.in,
  );
  const pathFields = pathParameters.map(({name}) => [
    name,
    fc.oneof(
      {weight: 4, arbitrary: fc.constant(knownIds[name])},
      {weight: 2, arbitrary: fc.uuid({version: 4})},
      anyText,
    ),
  ]);
  const querySchema = {
    properties: Object.fromEntries(queryParameters.map(({name, schema}) => [name, schema])),
    required: queryParameters.filter(({required}) => required).map(({name}) => name),
  };
  return fc
    .tuple(
      fc.record(Object.fromEntries(pathFields)),
      createObjectArbitrary(querySchema, knownIds),
      createBodyArbitrary(requestBody, knownIds),
    )
    .map(([pathValues, query, body]) => {
      const path = pathPattern.replaceAll(/:(\w+)/g, (_match, name) => encodeURIComponent(toText(pathValues[name])));
      return {method, url: `${path}?${new URLSearchParams(mapValues(query, toText))}`, body};
    });
}

function toText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

async function createScenario() {
  const owner = await server.signIn();
  const reader = await server.signIn();
  const photoId = randomUUID();
  const {id: noteId} = await owner.createPublicNote({photos: [{id: photoId}]});
  const {id: commentId} = await reader.postComment(noteId, '請問');
  return {
    callers: [owner, reader],
    knownIds: {noteId, photoId, commentId, userId: owner.id, reportId: randomUUID(), jobId: randomUUID()},
  };
}

const operationsWithInput = listApiOperations(server.app).filter(
  ({parameters, requestBody}) => parameters || requestBody,
);

test.for(operationsWithInput.map((operation) => [operation.route, operation]))(
  '%s answers any input with success or a well-formed client error',
  async ([, operation]) => {
    const {callers, knownIds} = await createScenario();

    const property = fc.property(
      createRequestArbitrary(operation, knownIds),
      fc.nat(1),
      async ({method, url, body}, callerIndex) => {
        const response = await callers[callerIndex].request(method, url, body);

        expect(response.status).toBeLessThan(500);
        if (response.status >= 400) {
          expect(errorResponseSchema.safeParse(response.body).error).toBeUndefined();
        }
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test('stores and returns any content that the note schema accepts', async () => {
  const owner = await server.signIn();
  const {requestBody} = operationsWithInput.find(({route}) => route === 'PUT /v1/notes/:noteId');
  const validContent = createObjectArbitrary(requestBody.content['application/json'].schema, {photoId: randomUUID()})
    // JSON has no negative zero, so the expected value is taken after a round trip too.
    .map((body) => noteContentSchema.safeParse(JSON.parse(JSON.stringify(body))).data)
    .filter((content) => content !== undefined);

  const property = fc.property(validContent, async (content) => {
    expect(await owner.createNote(content)).toMatchObject(content);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
