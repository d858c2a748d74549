import {parseNoteForm} from '@viewing-notes/domain/notes/note-form';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {FieldErrors} from '@viewing-notes/domain/validation/field-errors';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {VALIDATED_FIELD_PATHS, type NoteFieldPath} from './field-paths.ts';

export type NoteForm = UseFormReturn<NoteFormValues>;

/**
 * Errors appear on blur and on Save. A change only revalidates the fields that already have an error, so that a
 * half-typed number such as `2,9` is never flagged.
 */
export function useNoteForm(defaultValues: NoteFormValues): NoteForm {
  const form = useForm({defaultValues});
  useEffect(
    () => form.subscribe({formState: {values: true}, callback: ({name}) => revalidateInvalidFields(form, name)}),
    [form],
  );
  return form;
}

export function validateFields(form: NoteForm, paths: NoteFieldPath[]): void {
  const result = parseNoteForm(form.getValues());
  setFieldErrors(form, result.success ? {} : result.fieldErrors, paths);
}

/** Sets or clears the error of each of `paths`. A field whose error is unchanged does not re-render. */
export function setFieldErrors(form: NoteForm, fieldErrors: FieldErrors, paths = VALIDATED_FIELD_PATHS): void {
  const changedPaths = paths.filter((path) => fieldErrors[path] !== form.getFieldState(path).error?.type);
  for (const path of changedPaths) {
    const code = fieldErrors[path];
    if (code === undefined) {
      form.clearErrors(path);
    } else {
      form.setError(path, {type: code});
    }
  }
}

function revalidateInvalidFields(form: NoteForm, changedPath: string | undefined): void {
  const invalidPaths = VALIDATED_FIELD_PATHS.filter((path) => {
    const code = form.getFieldState(path).error?.type;
    // Only the server knows the blocked terms, so that error remains until its own field changes.
    return code === 'blocked_term' ? path === changedPath : code !== undefined;
  });
  if (invalidPaths.length > 0) {
    validateFields(form, invalidPaths);
  }
}
