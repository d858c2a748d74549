import {extractListingFromText, MAX_AD_TEXT_LENGTH} from '@viewing-notes/domain/listing/extract-listing';
import {isListingFound, type ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {Button} from '../../ui/button.tsx';
import {TextField} from '../../ui/text-field.tsx';
import {useDiscardConfirmation} from '../dialogs/use-discard-confirmation.ts';

interface AdTextSheetProps {
  onExtract(listing: ListingFields): void;
  onClose(): void;
}

/** Extracts a listing from pasted text, without a request. Closes itself after `onExtract`. */
export function AdTextSheet({onExtract, onClose}: AdTextSheetProps): ReactElement {
  const {t} = useTranslation(['adImport', 'errors']);
  const confirmDiscard = useDiscardConfirmation();
  const [adText, setAdText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(text: string): void {
    setAdText(text);
    setErrorMessage(undefined);
  }

  function submitText(): void {
    const listing = extractListingFromText(adText);
    if (adText.length > MAX_AD_TEXT_LENGTH) {
      setErrorMessage(t('errors:field.too_long', {max: MAX_AD_TEXT_LENGTH}));
    } else if (isListingFound(listing)) {
      onExtract(listing);
      onClose();
    } else {
      setErrorMessage(t('paste.notFound'));
    }
  }

  return (
    <BottomSheet title={t('paste.title')} onClose={() => confirmDiscard(adText.trim() !== '', onClose)}>
      <TextField
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        error={errorMessage}
        value={adText}
        onChangeText={changeText}
        multiline
        autoFocus
      />
      <Button label={t('paste.confirm')} isDisabled={adText.trim() === ''} onPress={submitText} />
    </BottomSheet>
  );
}
