import type {ListingFields} from '@viewing-notes/domain/listing/listing-fields';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError, isTransientError, NetworkError} from '../../data/api/api-errors.ts';
import type {ImageSource} from '../../platform/device-services.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {useAccount} from '../account/account-context.ts';
import {useImagePicker} from '../device/use-image-picker.ts';
import {readAdImage} from './read-ad-image.ts';

type ImportStep =
  /** `refusalMessage` says why the previous image was not read. `retryImageUri` is set when a retry can succeed. */
  | {name: 'source'; refusalMessage: string | null; retryImageUri?: string}
  | {name: 'reading'; imageUri: string}
  /** `imageUri` is null for pasted text. */
  | {name: 'review'; listing: ListingFields; imageUri: string | null};

interface AdReader {
  step: ImportStep;
  pickImage(source: ImageSource): Promise<void>;
  importImage(imageUri: string): Promise<void>;
  reviewPastedListing(listing: ListingFields): void;
  cancelReading(): void;
}

const FIRST_STEP: ImportStep = {name: 'source', refusalMessage: null};

/** Calls `onUnreadable` when the server accepted an image but gave no listing for it. */
export function useAdReader(onUnreadable: () => void): AdReader {
  const {t} = useTranslation('errors');
  const {crashReports} = usePlatform();
  const {api, settings} = useAccount();
  const pickImages = useImagePicker();
  const [step, setStep] = useState<ImportStep>(FIRST_STEP);
  const activeImport = useRef<AbortController>(null);
  useEffect(() => () => activeImport.current?.abort(), []);

  function startAttempt(): AbortSignal {
    activeImport.current = new AbortController();
    return activeImport.current.signal;
  }

  async function pickImage(source: ImageSource): Promise<void> {
    const signal = startAttempt();
    const [imageUri] = await pickImages({source, maxCount: 1, purpose: 'ad'});
    if (imageUri !== undefined && !signal.aborted) {
      await importImage(imageUri);
    }
  }

  async function importImage(imageUri: string): Promise<void> {
    const signal = startAttempt();
    setStep({name: 'reading', imageUri});
    const nextStep = await readImage(imageUri, signal).catch((error) =>
      signal.aborted ? null : handleRefusal(error, imageUri),
    );
    if (signal.aborted) {
      return;
    }
    if (nextStep === null) {
      onUnreadable();
    } else {
      setStep(nextStep);
    }
  }

  async function readImage(imageUri: string, signal: AbortSignal): Promise<ImportStep | null> {
    const {state, extracted, error} = await readAdImage(api, imageUri, signal);
    if (error === 'image_corrupt') {
      return {name: 'source', refusalMessage: t('api.image_corrupt')};
    }
    return state === 'done' && extracted !== null ? {name: 'review', listing: extracted, imageUri} : null;
  }

  function handleRefusal(error: unknown, imageUri: string): ImportStep {
    const retryImageUri = isTransientError(error) ? imageUri : undefined;
    if (error instanceof NetworkError) {
      return {name: 'source', refusalMessage: t('network'), retryImageUri};
    }
    if (!(error instanceof ApiError)) {
      crashReports.reportError(error);
      return {name: 'source', refusalMessage: t('unexpected')};
    }
    if (error.code === 'import_disabled') {
      void settings.refreshRemoteConfig();
    }
    return {name: 'source', refusalMessage: t([`api.${error.code}`, 'unexpected']), retryImageUri};
  }

  function cancelReading(): void {
    activeImport.current?.abort();
    setStep(FIRST_STEP);
  }

  return {
    step,
    pickImage,
    importImage,
    reviewPastedListing: (listing) => setStep({name: 'review', listing, imageUri: null}),
    cancelReading,
  };
}
