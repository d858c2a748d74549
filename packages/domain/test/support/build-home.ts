import {noteContentSchema} from '../../src/notes/note-content.ts';

export function buildHome(fields = {}) {
  return noteContentSchema.parse({title: '兩房', scoreLayout: 3, scoreBuild: 3, scoreSurroundings: 3, ...fields});
}
