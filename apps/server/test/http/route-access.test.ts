import {randomUUID} from 'node:crypto';
import mapValues from 'lodash/mapValues.js';
import {describe, expect, test} from 'vitest';
import {buildNoteWrite} from '../support/api-client.ts';
import {listApiOperations} from '../support/api-operations.ts';
import {createImage} from '../support/images.ts';
import {useTestServer} from '../support/use-test-server.ts';

const IMAGE = await createImage().png().toBuffer();
const NOTE_STATES = ['public', 'private', 'hidden', 'deleted'];

// Statuses for: the owner, the owner of a deleted note, a reader of a public note, and every other signed-in caller.
const NOTE_ROUTES = {
  'GET /v1/notes/:noteId': [200, 404, 200, 404],
  'PUT /v1/notes/:noteId': [200, 410, 403, 404],
  'DELETE /v1/notes/:noteId': [204, 204, 403, 404],
  'PUT /v1/notes/:noteId/visibility': [200, 410, 403, 404],
  'GET /v1/notes/:noteId/photos/:photoId': [200, 404, 200, 404],
  'PUT /v1/notes/:noteId/photos/:photoId': [200, 410, 403, 404],
  'PUT /v1/notes/:noteId/like': [403, 404, 200, 404],
  'DELETE /v1/notes/:noteId/like': [403, 404, 200, 404],
  'PUT /v1/notes/:noteId/save': [200, 404, 200, 404],
  'DELETE /v1/notes/:noteId/save': [204, 204, 204, 204],
  'GET /v1/notes/:noteId/comments': [200, 404, 200, 404],
  'PUT /v1/notes/:noteId/comments/:commentId': [200, 404, 200, 404],
  'DELETE /v1/notes/:noteId/comments/:commentId': [204, 404, 403, 404],
  'PUT /v1/notes/:noteId/comment-read-marker': [204, 410, 403, 404],
  'PUT /v1/reports/:reportId': [403, 404, 200, 404],
};

// Statuses for: the owner, a reader, and a user on either side of a block. `:userId` and `:jobId` are the owner's.
const ACCOUNT_ROUTES = {
  'DELETE /v1/sessions/current': [204, 204, 204],
  'GET /v1/me': [200, 200, 200],
  'PATCH /v1/me': [200, 200, 200],
  'DELETE /v1/me': [204, 204, 204],
  'PUT /v1/me/avatar': [200, 200, 200],
  'DELETE /v1/me/avatar': [200, 200, 200],
  'GET /v1/users/:userId/avatar': [200, 200, 404],
  'GET /v1/me/changes': [200, 200, 200],
  'GET /v1/me/saves': [200, 200, 200],
  'GET /v1/me/blocks': [200, 200, 200],
  'PUT /v1/me/blocks/:userId': [400, 204, 204],
  'DELETE /v1/me/blocks/:userId': [204, 204, 204],
  'GET /v1/feed': [200, 200, 200],
  'PUT /v1/imports/:jobId': [200, 404, 404],
  'GET /v1/imports/:jobId': [200, 404, 404],
  'DELETE /v1/imports/:jobId': [204, 404, 404],
  'GET /v1/prices/reference': [200, 200, 200],
};

const SESSIONLESS_ROUTES = {
  'GET /health': 200,
  'GET /v1/config': 200,
  'GET /v1/openapi.json': 200,
  'POST /v1/sessions': 200,
  'POST /v1/auth/apple/return': 204,
  'GET /terms': 200,
  'GET /privacy': 200,
  'GET /support': 200,
  'GET /delete-account': 200,
};

const NOTE_LIST_ROUTES = ['GET /v1/feed', 'GET /v1/me/saves', 'GET /v1/me/changes'];

const REQUEST_BUILDERS = {
  'PUT /v1/notes/:noteId': () => ({body: buildNoteWrite({}, 1)}),
  'PUT /v1/notes/:noteId/visibility': () => ({body: {visibility: 'private', baseVisibilityRevision: 1}}),
  'PUT /v1/notes/:noteId/photos/:photoId': () => ({body: IMAGE}),
  'PUT /v1/notes/:noteId/save': () => ({body: {mutationId: randomUUID(), baseRevision: 0}}),
  'PUT /v1/notes/:noteId/comments/:commentId': () => ({commentId: randomUUID(), body: {text: '請問'}}),
  'PUT /v1/notes/:noteId/comment-read-marker': ({commentId}) => ({body: {commentId}}),
  'PUT /v1/reports/:reportId': ({noteId}) => ({
    reportId: randomUUID(),
    body: {targetType: 'note', targetId: noteId, reason: 'spam'},
  }),
  'PATCH /v1/me': () => ({body: {displayName: '採光控'}}),
  'PUT /v1/me/avatar': () => ({body: IMAGE}),
  'PUT /v1/imports/:jobId': () => ({body: IMAGE}),
  'GET /v1/prices/reference': () => ({query: '?dealType=buy&city=臺北市&district=大安區'}),
  'POST /v1/sessions': () => ({body: {provider: 'apple', identityToken: 'test-token:new-user'}}),
};

const {server, owner, reader} = useTestServer();

/** Resolves with the path parameters and the callers. The owner is last, since the owner's writes change the note. */
async function createScenario(route, noteState) {
  const users = {blocked: await server.signIn(), blocking: await server.signIn(), reader, owner};
  const photoId = randomUUID();
  const jobId = randomUUID();
  const {id: noteId} = await owner.createPublicNote({title: 'Scenario title', photos: [{id: photoId}]});
  const {id: commentId} = await owner.postComment(noteId, '補充');

  if (route.includes(':photoId')) {
    await owner.uploadPhoto(noteId, photoId, IMAGE);
  } else if (route.includes(':jobId')) {
    await owner.fetchBody('PUT', `/v1/imports/${jobId}`, IMAGE);
  } else if (route.includes(':userId/avatar')) {
    await owner.fetchBody('PUT', '/v1/me/avatar', IMAGE);
  } else if (NOTE_LIST_ROUTES.includes(route)) {
    await Promise.all(Object.values(users).map((user) => user.saveNote(noteId)));
  }
  await owner.blockUser(users.blocked.id);
  await users.blocking.blockUser(owner.id);

  if (noteState === 'private') {
    await owner.setVisibility(noteId, 'private');
  } else if (noteState === 'hidden') {
    await server.runSql('UPDATE notes SET hidden = true');
  } else if (noteState === 'deleted') {
    await owner.deleteNote(noteId);
  }
  return {parameters: {noteId, photoId, commentId, jobId, userId: owner.id}, callers: {signedOut: server, ...users}};
}

function sendRequest(caller, route, scenarioParameters) {
  const {body, query = '', ...parameters} = {...scenarioParameters, ...REQUEST_BUILDERS[route]?.(scenarioParameters)};
  const [method, path] = route.split(' ');
  return caller.request(method, path.replaceAll(/:(\w+)/g, (_match, name) => parameters[name]) + query, body);
}

async function collectResponses(route, noteState) {
  const {parameters, callers} = await createScenario(route, noteState);
  const responses = {};
  for (const [role, caller] of Object.entries(callers)) {
    responses[role] = await sendRequest(caller, route, parameters);
  }
  return responses;
}

async function collectStatuses(route, noteState = 'public') {
  return mapValues(await collectResponses(route, noteState), 'status');
}

test('every route has a row in one of the tables', () => {
  const tableRoutes = Object.keys({...NOTE_ROUTES, ...ACCOUNT_ROUTES, ...SESSIONLESS_ROUTES});

  expect(
    listApiOperations(server.app)
      .map(({route}) => route)
      .sort(),
  ).toEqual(tableRoutes.sort());
});

describe.for(NOTE_STATES)('with a %s note', (noteState) => {
  test.for(Object.entries(NOTE_ROUTES))(
    '%s',
    async ([route, [ownerStatus, deletedStatus, readerStatus, deniedStatus]]) => {
      expect(await collectStatuses(route, noteState)).toEqual({
        owner: noteState === 'deleted' ? deletedStatus : ownerStatus,
        reader: noteState === 'public' ? readerStatus : deniedStatus,
        blocked: deniedStatus,
        blocking: deniedStatus,
        signedOut: 401,
      });
    },
  );

  test.for(NOTE_LIST_ROUTES)('%s lists it only for callers who may read it', async (route) => {
    const responses = await collectResponses(route, noteState);

    expect(mapValues(responses, ({body}) => JSON.stringify(body).includes('Scenario title'))).toEqual({
      owner: route === 'GET /v1/feed' ? noteState === 'public' : noteState !== 'deleted',
      reader: noteState === 'public',
      blocked: false,
      blocking: false,
      signedOut: false,
    });
  });
});

test.for(Object.keys(NOTE_ROUTES))('%s answers for a private note exactly as for a missing one', async (route) => {
  const {parameters} = await createScenario(route, 'private');

  const privateResponse = await sendRequest(reader, route, parameters);
  const missingResponse = await sendRequest(reader, route, {...parameters, noteId: randomUUID()});

  expect([privateResponse.status, privateResponse.body]).toEqual([missingResponse.status, missingResponse.body]);
});

test.for(Object.entries(ACCOUNT_ROUTES))('%s', async ([route, [ownerStatus, readerStatus, blockedStatus]]) => {
  expect(await collectStatuses(route)).toEqual({
    owner: ownerStatus,
    reader: readerStatus,
    blocked: blockedStatus,
    blocking: blockedStatus,
    signedOut: 401,
  });
});

test.for(Object.entries(SESSIONLESS_ROUTES))('%s answers every caller with %i', async ([route, expectedStatus]) => {
  expect(new Set(Object.values(await collectStatuses(route)))).toEqual(new Set([expectedStatus]));
});
