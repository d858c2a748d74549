import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {FieldErrorCode} from '@viewing-notes/domain/validation/field-errors';
import type {ReactElement} from 'react';
import {useFormContext, type FieldPathByValue} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../../../ui/text-field.tsx';
import {useNoteField} from '../form/use-note-field.ts';
import {validateFields} from '../form/use-note-form.ts';
import {AdSourceOverlay} from './ad-source-badge.tsx';

export interface FormTextFieldProps extends TextFieldProps {
  path: FieldPathByValue<NoteFormValues, string>;
  /** The bounds that error messages state. Longer text is not truncated, so that pasting loses nothing. */
  limits?: {min?: string; max: string | number};
  /** Replaces the general message of an error code. */
  errorMessages?: Partial<Record<FieldErrorCode, string>>;
}

export function FormTextField(props: FormTextFieldProps): ReactElement {
  const {path, limits, errorMessages, onChangeText, ...textFieldProps} = props;
  const {t} = useTranslation('errors');
  const form = useFormContext<NoteFormValues>();
  const {value, setValue, errorCode, adSource} = useNoteField(path);

  function changeText(text: string): void {
    setValue(text);
    onChangeText?.(text);
  }

  function validateTypedText(): void {
    if (value !== '' && errorCode === undefined) {
      validateFields(form, [path]);
    }
  }

  return (
    <AdSourceOverlay adSource={adSource}>
      <TextField
        enterKeyHint={textFieldProps.multiline === true ? undefined : 'done'}
        {...textFieldProps}
        error={
          errorCode && (errorMessages?.[errorCode] ?? t(`field.${errorCode}`, {min: limits?.min, max: limits?.max}))
        }
        value={value}
        onChangeText={changeText}
        onBlur={validateTypedText}
      />
    </AdSourceOverlay>
  );
}
