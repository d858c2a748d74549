import {formatAmount, formatPrice} from '@viewing-notes/domain/format/format-price';
import type {DealType} from '@viewing-notes/domain/notes/note-enums';
import {
  formatNumberField,
  NUMBER_FIELDS,
  readNumberField,
  type NumberFieldPath,
} from '@viewing-notes/domain/notes/note-form-numbers';
import {NOTE_RANGES} from '@viewing-notes/domain/notes/note-limits';
import get from 'lodash/get.js';
import mapValues from 'lodash/mapValues.js';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {useFormSelector} from '../form/use-note-field.ts';
import {FormTextField, type FormTextFieldProps} from './form-text-field.tsx';

const BARE_NUMBER_PATTERN = /^[\d\s,.]*$/;

interface NumberFieldProps extends FormTextFieldProps {
  path: NumberFieldPath;
}

/** The keypad suffices because `unit` is implied. Pasted text may bring its own unit, which then hides `unit`. */
export function NumberField({path, unit, ...fieldProps}: NumberFieldProps): ReactElement {
  const {isBareNumber, limits} = useFormSelector((values) => ({
    isBareNumber: BARE_NUMBER_PATTERN.test(get(values, path).normalize('NFKC')),
    limits: mapValues(NUMBER_FIELDS[path].range, (limit) => formatNumberField(path, limit, values.dealType)),
  }));
  return (
    <FormTextField
      path={path}
      unit={isBareNumber ? unit : undefined}
      limits={limits}
      keyboardType="decimal-pad"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

/** Shows the parsed amount back in whole TWD. `dealType` selects the implied unit. */
export function PriceField({dealType, ...fieldProps}: NumberFieldProps & {dealType: DealType}): ReactElement {
  const {t} = useTranslation('noteEditor');
  const language = useLanguage();
  const price = useFormSelector((values) => readNumberField(values, fieldProps.path));
  return (
    <NumberField
      unit={t(`units.${dealType}`)}
      hint={price === null ? undefined : formatAmount(price, language)}
      limits={mapValues(NOTE_RANGES.price, (limit) => formatPrice(limit, 'buy', language))}
      {...fieldProps}
    />
  );
}
