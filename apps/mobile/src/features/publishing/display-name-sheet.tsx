import {displayNameSchema, MAX_DISPLAY_NAME_LENGTH} from '@viewing-notes/domain/api/users';
import {collectFieldErrors, type FieldErrorCode} from '@viewing-notes/domain/validation/field-errors';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {Button} from '../../ui/button.tsx';
import {TextField} from '../../ui/text-field.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {useDiscardConfirmation} from '../device/use-discard-confirmation.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';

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
  const {t} = useTranslation(['profile', 'errors']);
  const runLocalWrite = useLocalWrite();
  const confirmDiscard = useDiscardConfirmation();
  const storedName = useLocalQuery(({settings}) => settings.getProfile().displayName);
  const [typedName, setTypedName] = useState(storedName);
  const [errorCode, setErrorCode] = useState<FieldErrorCode>();

  function submitName(): void {
    const result = displayNameSchema.safeParse(typedName);
    if (!result.success) {
      setErrorCode(Object.values(collectFieldErrors(result.error.issues))[0]);
    } else if (runLocalWrite(({settings}) => settings.updateProfile({displayName: result.data}))) {
      onConfirm();
    }
  }

  return (
    <BottomSheet
      title={title ?? t('displayName.edit')}
      onClose={() => confirmDiscard(typedName !== storedName, onClose)}
    >
      {children}
      <TextField
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        error={errorCode && t(`errors:field.${errorCode}`, {min: 1, max: MAX_DISPLAY_NAME_LENGTH})}
        value={typedName}
        onChangeText={setTypedName}
        textContentType="nickname"
        enterKeyHint="done"
      />
      <Button label={confirmLabel ?? t('displayName.confirm')} onPress={submitName} />
    </BottomSheet>
  );
}
