import {collectFieldErrors, type FieldErrorCode} from '@viewing-notes/domain/validation/field-errors';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ZodString} from 'zod';

interface ValidatedText {
  /** Spread these onto a TextField. */
  fieldProps: {value: string; error: string | undefined; onChangeText(text: string): void};
  isChanged: boolean;
  /** Returns the parsed text, or shows the error on the field and returns null. */
  validateText(): string | null;
}

/** The state of a form with one text field, validated by the schema that the server applies. */
export function useValidatedText(schema: ZodString, initialText: string): ValidatedText {
  const {t} = useTranslation('errors');
  const [text, setText] = useState(initialText);
  const [errorCode, setErrorCode] = useState<FieldErrorCode>();

  function changeText(changedText: string): void {
    setText(changedText);
    setErrorCode(undefined);
  }

  function validateText(): string | null {
    const result = schema.safeParse(text);
    if (!result.success) {
      setErrorCode(Object.values(collectFieldErrors(result.error.issues))[0]);
    }
    return result.data ?? null;
  }

  const error = errorCode && t(`field.${errorCode}`, {min: schema.minLength, max: schema.maxLength});
  return {fieldProps: {value: text, error, onChangeText: changeText}, isChanged: text !== initialText, validateText};
}
