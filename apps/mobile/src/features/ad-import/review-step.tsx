import {usePreventRemove} from '@react-navigation/native';
import type {ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import {applyListingFields} from '@viewing-notes/domain/notes/note-form-changes';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState, type ReactElement} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../../i18n/use-language.ts';
import {Banner} from '../../ui/banner.tsx';
import {Button} from '../../ui/button.tsx';
import {Card} from '../../ui/card.tsx';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useDiscardConfirmation} from '../dialogs/use-discard-confirmation.ts';
import {useRootNavigation} from '../navigation/routes.ts';
import {AddressFields} from '../note-editor/fields/address-fields.tsx';
import {useNoteForm} from '../note-editor/form/use-note-form.ts';
import {BasicsSection} from '../note-editor/sections/basics-section.tsx';
import {AdImage} from './ad-image.tsx';
import {OtherFieldsCard} from './other-fields-card.tsx';

interface ReviewStepProps {
  editorValues: NoteFormValues;
  listing: ListingFields;
  /** Null for pasted text. */
  imageUri: string | null;
  /** Receives the values that differ from `editorValues`. */
  onConfirm(changes: Partial<NoteFormValues>): void;
}

/** Displays the editor's main fields as the ad fills them, for the user to correct and confirm. */
export function ReviewStep({editorValues, listing, imageUri, onConfirm}: ReviewStepProps): ReactElement {
  const {t} = useTranslation('adImport');
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const source = imageUri === null ? 'text' : 'image';
  const [filledValues] = useState(() => applyListingFields(editorValues, listing, {source, language}));
  const form = useNoteForm(filledValues);
  const hasCorrections = useWatch({control: form.control, compute: (values) => !isEqual(values, filledValues)});
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(hasCorrections, ({data: {action}}) => {
    const isLeavingWithoutConfirmation = action.type !== 'POP_TO';
    void confirmDiscard(isLeavingWithoutConfirmation, () => navigation.dispatch(action));
  });

  function pickChanges(values: NoteFormValues): Partial<NoteFormValues> {
    return pickBy(values, (value, name) => !isEqual(value, editorValues[name as keyof NoteFormValues]));
  }

  function confirmValues(): void {
    setIsConfirmed(true);
    onConfirm(pickChanges(form.getValues()));
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen>
        {imageUri !== null && (
          <Touchable aria-label={t('review.enlarge')} onPress={() => navigation.navigate('AdViewer', {imageUri})}>
            <AdImage uri={imageUri} style={styles.image} />
          </Touchable>
        )}
        <Text variant="callout" color="textSecondary">
          {t(`review.hint.${source}`)}
        </Text>
        {listing.dealType !== null && listing.dealType !== filledValues.dealType && (
          <Banner icon={CircleAlert} message={t(`otherDealType.${listing.dealType}`)} />
        )}
        <BasicsSection />
        <Card>
          <AddressFields />
        </Card>
        <OtherFieldsCard listing={listing} filledFieldNames={Object.keys(pickChanges(filledValues))} source={source} />
      </ScrollScreen>
      <View style={[styles.footer, {paddingBottom: insets.bottom + spacing.sm}]}>
        <Button label={t('review.confirm')} isBusy={isConfirmed} onPress={confirmValues} />
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  image: {height: 160},
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
