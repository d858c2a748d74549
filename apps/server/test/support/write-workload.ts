import {randomBytes, randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {PHOTO_SIZES} from '@viewing-notes/domain/api/images';
import sharp from 'sharp';
import {onTestFinished} from 'vitest';
import {buildNoteWrite} from './api-client.ts';
import {waitUntil} from './wait-until.ts';

const FAILURE_DELAY_MS = 50;
const PROGRESS_NOTE_COUNT = 8;
const PHOTO_EDGE_LENGTH = 256;

function createNoiseImage() {
  const raw = {width: PHOTO_EDGE_LENGTH, height: PHOTO_EDGE_LENGTH, channels: 3};
  return sharp(randomBytes(raw.width * raw.height * raw.channels), {raw})
    .jpeg()
    .toBuffer();
}

/** Resolves with `complete`, `missing` or `damaged`. sharp rejects a truncated JPEG when it decodes the pixels. */
async function inspectPhoto(user, path) {
  const {status, body} = await user.request('GET', path);
  if (status === 404) {
    return 'missing';
  }
  return Promise.try(() => sharp(body).raw().toBuffer()).then(
    () => 'complete',
    () => 'damaged',
  );
}

/** Lists the record's acknowledged writes that the server has lost, and the damaged photos that it serves. */
async function findRecordViolations({user, notePath, photoPath, noteId, acknowledgedWrites}, saves) {
  const photoStates = await Promise.all(PHOTO_SIZES.map((size) => inspectPhoto(user, `${photoPath}?size=${size}`)));
  const {body: note} = await user.request('GET', notePath);
  const isStored = {
    creation: note.id === noteId,
    edit: note.notes === noteId,
    save: saves.some((save) => save.memo === noteId),
    photo: photoStates.every((state) => state === 'complete'),
  };
  return [
    ...acknowledgedWrites.filter((write) => !isStored[write]).map((write) => `lost the ${write} of ${notePath}`),
    ...(photoStates.includes('damaged') ? [`served a damaged file at ${photoPath}`] : []),
  ];
}

/** Each user keeps creating, editing and saving notes and uploading their photos, and records what was acknowledged. */
export async function startWriteWorkload(users) {
  const image = await createNoiseImage();
  const records = [];
  const failureCodes = new Set();
  let completeNoteCount = 0;
  let isRunning = true;

  /** Resolves with the error code of the first write that fails, or with null. */
  async function writeNote(user) {
    const [noteId, photoId] = [randomUUID(), randomUUID()];
    const notePath = `/v1/notes/${noteId}`;
    const record = {user, noteId, notePath, photoPath: `${notePath}/photos/${photoId}`, acknowledgedWrites: []};
    records.push(record);
    const writes = {
      creation: [notePath, buildNoteWrite({photos: [{id: photoId}]})],
      edit: [notePath, buildNoteWrite({photos: [{id: photoId}], notes: noteId}, 1)],
      save: [`${notePath}/save`, {mutationId: randomUUID(), baseRevision: 0, memo: noteId}],
      photo: [record.photoPath, image],
    };
    for (const [name, [path, body]] of Object.entries(writes)) {
      const response = await user.request('PUT', path, body).catch(() => null);
      if (response?.status !== 200) {
        return response === null ? 'connection_failed' : response.body.error.code;
      }
      record.acknowledgedWrites.push(name);
    }
    return null;
  }

  const loops = users.map(async (user) => {
    while (isRunning) {
      const failureCode = await writeNote(user);
      if (failureCode === null) {
        completeNoteCount += 1;
      } else {
        failureCodes.add(failureCode);
        await sleep(FAILURE_DELAY_MS);
      }
    }
  });

  async function stopWriting() {
    isRunning = false;
    await Promise.all(loops);
  }
  onTestFinished(stopWriting);

  return {
    waitForFailure: () => waitUntil(() => failureCodes.size > 0),
    waitForProgress() {
      const expectedCount = completeNoteCount + PROGRESS_NOTE_COUNT;
      return waitUntil(() => completeNoteCount >= expectedCount);
    },
    /** Stops writing, and reads every acknowledged note back. */
    async finishAndVerify() {
      await stopWriting();
      const savesByUser = await Promise.all(users.map((user) => user.listSaves()));
      const saves = savesByUser.flat();
      const violations = [];
      for (const record of records.filter(({acknowledgedWrites}) => acknowledgedWrites.length > 0)) {
        violations.push(...(await findRecordViolations(record, saves)));
      }
      return {violations, failureCodes: [...failureCodes]};
    },
  };
}
