import {randomUUID} from 'node:crypto';
import {glob} from 'node:fs/promises';
import {renderAdImage} from '@viewing-notes/ad-reader/test/support/render-ad-image';
import {runImport} from './import-client.ts';

/**
 * Gives `user` a record of every kind, and lets `otherUser` interact with them. Resolves with `markers`: the IDs and
 * the unique text by which `findTraces` recognizes the user's data.
 */
export async function populateAccount(user, otherUser) {
  const text = `text-${randomUUID().slice(0, 18)}`;
  const image = await renderAdImage();
  const photoId = randomUUID();

  await user.fetchBody('PATCH', '/v1/me', {displayName: text});
  await user.fetchBody('PUT', '/v1/me/avatar', image);
  const importJob = await runImport(user, image);
  const privateNote = await user.createNote({title: text, privateDetails: {privateRemarks: text}});
  const deletedNote = await user.createNote({title: text, photos: [{id: randomUUID()}]});
  await user.deleteNote(deletedNote.id);
  const publicNote = await user.createPublicNote({title: text, photos: [{id: photoId}]});
  await user.uploadPhoto(publicNote.id, photoId, image);

  const otherNote = await otherUser.createPublicNote();
  const comment = await engageWithNote(user, otherNote.id, text);
  await engageWithNote(otherUser, publicNote.id, text);
  await sendReport(otherUser, {targetType: 'comment', targetId: comment.id, reason: text});

  // The ID of publicNote is no marker: it stays in otherUser's change feed, which tells their phone to drop the save.
  const markers = [user.id, text, photoId, importJob.id, privateNote.id, deletedNote.id, comment.id];
  return {markers, publicNote, otherNote, photoId};
}

async function engageWithNote(user, noteId, text) {
  await user.likeNote(noteId);
  await user.saveNote(noteId, {memo: text});
  await sendReport(user, {targetType: 'note', targetId: noteId, reason: text});
  return user.postComment(noteId, text);
}

function sendReport(user, report) {
  return user.fetchBody('PUT', `/v1/reports/${randomUUID()}`, report);
}

/** Scans every table of every schema and the storage directory, and lists the tables and paths that hold a marker. */
export async function findTraces({runSql, storageDirectory}, markers) {
  const tables = await runSql(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const tableScans = tables.map(
    ({name}) => `SELECT '${name}' AS name FROM ${name} AS record WHERE record::text LIKE ANY ($1)`,
  );
  const matchingTables = await runSql(tableScans.join(' UNION '), [markers.map((marker) => `%${marker}%`)]);

  const paths = await listPaths(storageDirectory);
  return [
    ...matchingTables.map(({name}) => name),
    ...paths.filter((path) => markers.some((marker) => path.includes(marker))),
  ];
}

/** Unlike a recursive readdir, glob tolerates a directory that a job deletes during the scan. */
function listPaths(directory) {
  return Array.fromAsync(glob('**', {cwd: directory}));
}
