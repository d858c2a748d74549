import type {AdSource, NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {FieldErrorCode} from '@viewing-notes/domain/validation/field-errors';
import get from 'lodash/get.js';
import omit from 'lodash/omit.js';
import {useController, useFormContext, useWatch, type FieldPathValue} from 'react-hook-form';
import type {NoteFieldPath} from './field-paths.ts';

interface NoteField<Value> {
  value: Value;
  /** Stores the user's input, and removes the mark that the value came from an ad. */
  setValue(value: Value): void;
  errorCode: FieldErrorCode | undefined;
  adSource: AdSource | undefined;
}

export function useNoteField<Path extends NoteFieldPath>(path: Path): NoteField<FieldPathValue<NoteFormValues, Path>> {
  const form = useFormContext<NoteFormValues>();
  const {field, fieldState} = useController<NoteFormValues, Path>({name: path});
  const adSource = useFormSelector<AdSource | undefined>(({importedFields}) => get(importedFields, [path]));

  function setValue(value: FieldPathValue<NoteFormValues, Path>): void {
    field.onChange(value);
    if (adSource !== undefined) {
      form.setValue('importedFields', omit(form.getValues('importedFields'), path));
    }
  }

  return {value: field.value, setValue, errorCode: fieldState.error?.type as FieldErrorCode | undefined, adSource};
}

/** Derives a result from the form's values, and re-renders only when a change of the values changes the result. */
export function useFormSelector<Result>(selectResult: (values: NoteFormValues) => Result): Result {
  return useWatch({compute: selectResult});
}
