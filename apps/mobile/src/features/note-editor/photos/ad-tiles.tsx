import type {ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import {applyListingFields} from '@viewing-notes/domain/notes/note-form-changes';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import isEqual from 'lodash/isEqual.js';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../i18n/use-language.ts';
import {useIsOnline, usePlatform} from '../../../platform/platform-context.ts';
import {useLocalQuery} from '../../account/account-context.ts';
import {AdTextSheet} from '../../ad-import/ad-text-sheet.tsx';
import {useRootNavigation} from '../../navigation/routes.ts';
import {ActionTile} from './action-tile.tsx';

/** Fills the form from an ad: from its image through the server, or from its text on the phone. */
export function AdTiles({noteId}: {noteId: string}): ReactElement {
  const {t} = useTranslation(['adImport', 'noteEditor', 'common']);
  const language = useLanguage();
  const {toasts} = usePlatform();
  const navigation = useRootNavigation();
  const form = useFormContext<NoteFormValues>();
  const isOnline = useIsOnline();
  const isImportEnabled = useLocalQuery(({settings}) => settings.getRemoteConfig().import_enabled);
  const [isTextSheetOpen, setIsTextSheetOpen] = useState(false);

  function applyAdText(listing: ListingFields): void {
    const values = applyListingFields(form.getValues(), listing, {source: 'text', language});
    if (listing.dealType !== null && listing.dealType !== values.dealType) {
      toasts.showToast(t(`otherDealType.${listing.dealType}`), 'info');
    } else if (isEqual(values, form.getValues())) {
      toasts.showToast(t('paste.nothingNew'), 'info');
    } else {
      toasts.showToast(t('paste.applied'), 'success');
    }
    form.setValues(values);
  }

  return (
    <>
      {isImportEnabled && (
        <ActionTile
          icon={ScanText}
          label={t('noteEditor:photos.importAd')}
          accessibilityLabel={t('common:importFromAd')}
          disabledReason={isOnline ? undefined : t('common:offline')}
          onPress={() => navigation.navigate('AdImport', {noteId, values: form.getValues()})}
        />
      )}
      <ActionTile
        icon={ClipboardPaste}
        label={t('noteEditor:photos.pasteAd')}
        accessibilityLabel={t('paste.title')}
        onPress={() => setIsTextSheetOpen(true)}
      />
      {isTextSheetOpen && <AdTextSheet onExtract={applyAdText} onClose={() => setIsTextSheetOpen(false)} />}
    </>
  );
}
