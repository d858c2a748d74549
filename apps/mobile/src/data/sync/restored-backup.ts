/** Revisions only increase, and pushes and pulls never overlap, so only a restored backup reports a lower one. */
export function isRestoredFromBackup(serverRecord: {revision: number}, knownRevision: number): boolean {
  return serverRecord.revision < knownRevision;
}
