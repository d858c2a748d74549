import type {OwnNote} from '@viewing-notes/domain/api/notes';
import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import {expect} from 'vitest';
import type {TestDevice} from '../support/test-device.ts';

interface Choice {
  device: TestDevice;
  visibility: Visibility;
  isApplied: boolean;
  /** The values that the same device saved after this choice. */
  laterValues: string[];
}

/** The owner's visibility choices for one note, in the order that they were made across all devices. */
export function createVisibilityModel() {
  const choices: Choice[] = [];
  let serverVisibility: Visibility | null = null;

  function findLatestChoice(device: TestDevice, visibility: Visibility) {
    return choices.findLast((choice) => choice.device === device && choice.visibility === visibility);
  }

  return {
    findLatestChoice,
    recordChoice(device: TestDevice, visibility: Visibility) {
      // The server creates a note as private, so a switch to private before that needs no request.
      const isApplied = visibility === 'private' && serverVisibility === null;
      choices.push({device, visibility, isApplied, laterValues: []});
    },
    recordSavedValues(device: TestDevice, values: string[]) {
      findLatestChoice(device, 'private')?.laterValues.push(...values);
    },
    /** `requestChoice` is the choice that the answered request carried, if any. */
    observeServerNote(note: OwnNote, requestChoice: Choice | undefined) {
      const requestIndex = choices.indexOf(requestChoice);
      if (requestChoice?.visibility === 'private') {
        const supersededChoices = choices
          .slice(0, requestIndex + 1)
          .filter(({device}) => device === requestChoice.device);
        supersededChoices.forEach((choice) => (choice.isApplied = true));
      }
      if (note.visibility === 'public' && serverVisibility !== 'public') {
        const isOverruled = choices
          .slice(requestIndex + 1)
          .some((choice) => choice.visibility === 'private' && choice.isApplied);
        expect(requestChoice?.isApplied, 'a publication needs an unused choice of the owner').toBe(false);
        expect(isOverruled, 'a publication reversed a later switch to private').toBe(false);
        requestChoice.isApplied = true;
      }
      if (note.visibility === 'public') {
        const privateValues = choices.filter(({isApplied}) => !isApplied).flatMap(({laterValues}) => laterValues);
        const leakedValues = privateValues.filter((value) => JSON.stringify(note).includes(value));
        expect(leakedValues, 'values that overtook a switch to private').toEqual([]);
      }
      serverVisibility = note.visibility;
    },
    expectLastPrivateChoiceApplied() {
      if (choices.at(-1)?.visibility !== 'public') {
        expect(serverVisibility, 'the visibility after a last choice of private').toBe('private');
      }
    },
  };
}
