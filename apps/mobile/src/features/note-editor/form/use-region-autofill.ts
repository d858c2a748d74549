import {fillEmptyRegion, type Region} from '@viewing-notes/domain/notes/note-form-changes';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import isEqual from 'lodash/isEqual.js';
import {useRef} from 'react';
import {useFormContext} from 'react-hook-form';

/**
 * Returns a function that fills an empty city and district. Each call replaces the result of the previous one,
 * because half-typed text can name another region than the complete text does.
 */
export function useRegionAutofill(): (candidate: Region | null) => void {
  const form = useFormContext<NoteFormValues>();
  const previousAutofill = useRef<{original: Region; filled: Region}>(null);
  return (candidate) => {
    const current = {city: form.getValues('city'), district: form.getValues('district')};
    const previous = previousAutofill.current;
    const original = previous !== null && isEqual(previous.filled, current) ? previous.original : current;
    const filled = candidate === null ? original : fillEmptyRegion(original, candidate);
    previousAutofill.current = {original, filled};
    if (!isEqual(filled, current)) {
      form.setValue('city', filled.city);
      form.setValue('district', filled.district);
    }
  };
}
