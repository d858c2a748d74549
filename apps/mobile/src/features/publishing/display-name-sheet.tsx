import {displayNameSchema} from '@viewing-notes/domain/api/users';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {Button} from '../../ui/button.tsx';
import {TextField} from '../../ui/text-field.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {useDiscardConfirmation} from '../dialogs/use-discard-confirmation.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';
import {useValidatedText} from '../errors/use-validated-text.ts';

interface DisplayNameSheetProps {
  title?: string;
  confirmLabel?: string;
  /** Called after the name is stored, which also marks it as confirmed. */
  onConfirm(): void;
  onClose(): void;
  /** Displayed above the field. */
  children?: ReactNode;
}

export function DisplayNameSheet({
  title,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: DisplayNameSheetProps): ReactElement {
  const {t} = useTranslation('profile');
  const runLocalWrite = useLocalWrite();
  const confirmDiscard = useDiscardConfirmation();
  const storedName = useLocalQuery(({settings}) => settings.getProfile().displayName);
  const {fieldProps, isChanged, validateText} = useValidatedText(displayNameSchema, storedName);

  function submitName(): void {
    const displayName = validateText();
    if (displayName !== null && runLocalWrite(({settings}) => settings.updateProfile({displayName}))) {
      onConfirm();
    }
  }

  return (
    <BottomSheet title={title ?? t('displayName.edit')} onClose={() => confirmDiscard(isChanged, onClose)}>
      {children}
      <TextField
        {...fieldProps}
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        textContentType="nickname"
        enterKeyHint="done"
      />
      <Button label={confirmLabel ?? t('displayName.confirm')} onPress={submitName} />
    </BottomSheet>
  );
}
