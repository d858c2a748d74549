import {getTaiwanDate} from '@viewing-notes/domain/format/format-date';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../platform/platform-context.ts';
import {useAccount} from '../account/account-context.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';
import {buildCsvExport, buildJsonExport} from './build-export.ts';

const MIME_TYPES = {csv: 'text/csv', json: 'application/json'};

/** Returns a function that hands all notes and memos to the share sheet as one file. */
export function useExport(): (format: 'csv' | 'json') => void {
  const {t} = useTranslation(['note', 'checklist', 'community', 'common']);
  const {sharing} = usePlatform();
  const account = useAccount();
  const showError = useErrorToast();
  return (format) => {
    const content = format === 'csv' ? buildCsvExport(account, t) : buildJsonExport(account);
    const fileName = `viewing-notes-${getTaiwanDate()}.${format}`;
    sharing.shareFile({fileName, mimeType: MIME_TYPES[format], content}).catch(showError);
  };
}
