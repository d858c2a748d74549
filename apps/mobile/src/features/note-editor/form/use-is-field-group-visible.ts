import {isEmptyFormValue} from '@viewing-notes/domain/notes/note-form-changes';
import get from 'lodash/get.js';
import {useState} from 'react';
import type {NoteFieldPath} from './field-paths.ts';
import {useFormSelector} from './use-note-field.ts';

/**
 * Fields that do not apply, such as a deposit in a sale, are hidden only when they are empty, so no hidden value is
 * saved or blocks Save. They remain visible after the user empties them, because one of them has the focus.
 */
export function useIsFieldGroupVisible(isApplicable: boolean, paths: NoteFieldPath[]): boolean {
  const hasValue = useFormSelector((values) => paths.some((path) => !isEmptyFormValue(get(values, path))));
  const [hadValue, setHadValue] = useState(hasValue);
  if (hasValue && !hadValue) {
    setHadValue(true);
  }
  return isApplicable || hadValue;
}
