import {useTranslation} from 'react-i18next';
import type {ImagePickerRequest, ImagePickerResult} from '../../platform/device-services.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {usePermissionExplanation} from '../dialogs/use-permission-explanation.ts';

/** Returns a function that resolves with the picked files' URIs, or with none after telling the user why. */
export function useImagePicker(): (request: ImagePickerRequest) => Promise<string[]> {
  const {t} = useTranslation('errors');
  const {crashReports, imagePicker, toasts} = usePlatform();
  const explainPermission = usePermissionExplanation();
  return async (request) => {
    const result = await imagePicker.pickImages(request).catch((error): ImagePickerResult => {
      crashReports.reportError(error);
      return {status: 'unavailable'};
    });
    if (result.status === 'denied') {
      await explainPermission(request.source);
    }
    if (result.status === 'unavailable') {
      toasts.showToast(t('pickerUnavailable'), 'error');
    }
    // Android's fallback document picker ignores the selection limit.
    return result.status === 'picked' ? result.uris.slice(0, request.maxCount) : [];
  };
}
