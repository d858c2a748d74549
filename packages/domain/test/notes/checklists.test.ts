import union from 'lodash/union.js';
import {expect, test} from 'vitest';
import {ESSENTIAL_CHECKLIST_KEYS, listChecklistKeys, listRedFlags} from '../../src/notes/checklists.ts';
import {CHECKLIST_KEYS, DEAL_TYPES} from '../../src/notes/note-enums.ts';

test.each(DEAL_TYPES)('the %s checklist has 22 items, of which 8 are essential', (dealType) => {
  const keys = listChecklistKeys(dealType);

  expect(keys).toHaveLength(22);
  expect(keys.filter((key) => ESSENTIAL_CHECKLIST_KEYS[dealType].includes(key))).toHaveLength(8);
});

test('the note schema accepts exactly the keys of the two checklists', () => {
  expect(union(...DEAL_TYPES.map(listChecklistKeys)).sort()).toEqual(CHECKLIST_KEYS);
});

test('a red flag is a problem with a critical item of the current deal type', () => {
  const answers = {water_leaks: 'problem', fire_safety: 'ok', daylight: 'problem', concrete_condition: 'problem'};

  expect(listRedFlags('rent', answers)).toEqual(['water_leaks']);
});
