import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import uniq from 'lodash/uniq.js';
import {expect} from 'vitest';
import type {TestDevice} from '../support/test-device.ts';

/**
 * Follows the values of one field from the device that saved them to the server. Each saved value is unique, so the
 * ledger detects a lost, repeated or reverted edit without a merge algorithm of its own.
 */
export function createValueLedger(fieldName: string, {isSingleValued = false} = {}) {
  const authorByUnsentValue = new Map<string, TestDevice>();
  const deletionMutationIds = new Set<string>();
  let removedValues: string[] = [];
  let serverValues: string[] = [];
  let formerServerValues: string[] = [];

  return {
    recordEdit(device: TestDevice, oldValues: string[], newValues: string[]) {
      difference(newValues, oldValues).forEach((value) => authorByUnsentValue.set(value, device));
      for (const value of difference(oldValues, newValues)) {
        authorByUnsentValue.delete(value);
        removedValues.push(value);
      }
    },
    /** The user of `device` deleted the whole record, with the edits that it had not sent. */
    recordDeletion(device: TestDevice) {
      authorByUnsentValue.forEach((author, value) => author === device && authorByUnsentValue.delete(value));
    },
    observeServerValues(values: string[]) {
      const departedValues = difference(serverValues, values);
      if (!isSingleValued) {
        expect(difference(departedValues, removedValues), `${fieldName} that no user removed`).toEqual([]);
      }
      expect(intersection(values, formerServerValues), `${fieldName} that returned`).toEqual([]);
      expect(values, `${fieldName} with duplicates`).toEqual(uniq(values));
      values.forEach((value) => authorByUnsentValue.delete(value));
      formerServerValues.push(...departedValues);
      serverValues = values;
    },
    /** A replay of `mutationId` deletes nothing. The deletion of a note may discard values that its user never saw. */
    observeServerDeletion(mutationId: string, {isNoteDeleted}) {
      if (deletionMutationIds.has(mutationId)) {
        return;
      }
      deletionMutationIds.add(mutationId);
      if (!isNoteDeleted) {
        expect(difference(serverValues, removedValues), `${fieldName} that no user removed`).toEqual([]);
      }
      serverValues = [];
      formerServerValues = [];
    },
    /** `listKeptValues` returns what a device keeps for its user outside the synced record. */
    expectNothingLost(listKeptValues: (device: TestDevice) => string[]) {
      for (const [value, author] of authorByUnsentValue) {
        expect(listKeptValues(author), `${fieldName} that never reached the server`).toContain(value);
      }
      authorByUnsentValue.clear();
    },
    expectRemovalsApplied() {
      expect(intersection(serverValues, removedValues), `${fieldName} that a user removed`).toEqual([]);
    },
    clearRemovals() {
      removedValues = [];
    },
  };
}
