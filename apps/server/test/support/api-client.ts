import {randomUUID} from 'node:crypto';
import type {OwnNote} from '@viewing-notes/domain/api/notes';
import type {SaveWrite} from '@viewing-notes/domain/api/saves';
import type {SessionRequest} from '@viewing-notes/domain/api/users';
import type {NoteContentInput} from '@viewing-notes/domain/notes/note-content';
import type {Visibility} from '@viewing-notes/domain/notes/note-enums';

export const MINIMAL_CONTENT = {title: '大安區兩房', scoreLayout: 4, scoreBuild: 3, scoreSurroundings: 4};

type Query = Record<string, string>;
type Content = Partial<NoteContentInput>;

interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, text, or a Buffer. Undefined when empty. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Each test knows the shape of its response.
  body: any;
}

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

/** The returned function sends bytes as they are, and any other body as JSON. */
export function createRequestSender(baseUrl: string, sessionToken?: string) {
  return async (
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse> => {
    const isBinary = body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      body: isBinary ? body : JSON.stringify(body),
      redirect: 'manual',
      headers: {
        ...(sessionToken && {authorization: `Bearer ${sessionToken}`}),
        ...(body !== undefined && {'content-type': isBinary ? 'application/octet-stream' : 'application/json'}),
        ...headers,
      },
    });
    return {status: response.status, headers: response.headers, body: await readBody(response)};
  };
}

async function readBody(response: Response) {
  const contentType = response.headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  if (bytes.length === 0) {
    return undefined;
  }
  if (contentType.startsWith('application/json')) {
    return JSON.parse(bytes.toString());
  }
  return contentType.startsWith('text/') ? bytes.toString() : bytes;
}

export function buildNoteWrite(content: Content = {}, baseRevision = 0) {
  return {...MINIMAL_CONTENT, ...content, mutationId: randomUUID(), baseRevision};
}

function getSuccessBody({status, body}: ApiResponse) {
  if (status >= 300) {
    throw new Error(`Expected a successful response, received status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** `request` resolves with any response. The other methods resolve with the body, and reject on an error status. */
export async function signInUser(
  baseUrl: string,
  subject: string = randomUUID(),
  fields: Partial<SessionRequest> = {},
) {
  const credential = {provider: 'google', identityToken: `test-token:${subject}`, ...fields};
  const session = getSuccessBody(await createRequestSender(baseUrl)('POST', '/v1/sessions', credential));
  const request = createRequestSender(baseUrl, session.sessionToken);

  async function fetchBody(method: string, path: string, body?: unknown) {
    return getSuccessBody(await request(method, path, body));
  }

  function getPage(path: string, query: Query = {}) {
    return fetchBody('GET', `${path}?${new URLSearchParams(query)}`);
  }

  async function listItems(path: string, query: Query = {}) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await getPage(path, {...query, cursor});
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  function getNote(noteId: string) {
    return fetchBody('GET', `/v1/notes/${noteId}`);
  }

  function createNote(content: Content = {}): Promise<OwnNote> {
    return fetchBody('PUT', `/v1/notes/${randomUUID()}`, buildNoteWrite(content));
  }

  async function setVisibility(noteId: string, visibility: Visibility): Promise<OwnNote> {
    const {visibilityRevision} = await getNote(noteId);
    return fetchBody('PUT', `/v1/notes/${noteId}/visibility`, {visibility, baseVisibilityRevision: visibilityRevision});
  }

  return {
    id: session.user.id as string,
    sessionToken: session.sessionToken as string,
    request,
    fetchBody,
    getPage,
    getNote,
    createNote,
    setVisibility,
    createPublicNote: async (content: Content = {}) => setVisibility((await createNote(content)).id, 'public'),
    updateNote: (note: OwnNote, changes: Content): Promise<OwnNote> =>
      fetchBody('PUT', `/v1/notes/${note.id}`, buildNoteWrite({...note, ...changes}, note.revision)),
    deleteNote: (noteId: string) => fetchBody('DELETE', `/v1/notes/${noteId}`),
    uploadPhoto: (noteId: string, photoId: string, image: Uint8Array) =>
      fetchBody('PUT', `/v1/notes/${noteId}/photos/${photoId}`, image),
    likeNote: (noteId: string) => fetchBody('PUT', `/v1/notes/${noteId}/like`),
    unlikeNote: (noteId: string) => fetchBody('DELETE', `/v1/notes/${noteId}/like`),
    saveNote: (noteId: string, write: Partial<SaveWrite> = {}) =>
      fetchBody('PUT', `/v1/notes/${noteId}/save`, {mutationId: randomUUID(), baseRevision: 0, ...write}),
    removeSave: (noteId: string) => fetchBody('DELETE', `/v1/notes/${noteId}/save`),
    postComment: (noteId: string, text: string) =>
      fetchBody('PUT', `/v1/notes/${noteId}/comments/${randomUUID()}`, {text}),
    blockUser: (userId: string) => fetchBody('PUT', `/v1/me/blocks/${userId}`),
    unblockUser: (userId: string) => fetchBody('DELETE', `/v1/me/blocks/${userId}`),
    getProfile: () => fetchBody('GET', '/v1/me'),
    getChanges: (cursor = '') => getPage('/v1/me/changes', {cursor}),
    listFeed: (query?: Query) => listItems('/v1/feed', query),
    listSaves: (query?: Query) => listItems('/v1/me/saves', query),
    listBlocks: (query?: Query) => listItems('/v1/me/blocks', query),
    listComments: (noteId: string, query?: Query) => listItems(`/v1/notes/${noteId}/comments`, query),
  };
}
