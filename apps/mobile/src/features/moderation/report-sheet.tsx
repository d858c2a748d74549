import {useMutation} from '@tanstack/react-query';
import {REPORT_REASONS, type ReportReason, type ReportWrite} from '@viewing-notes/domain/api/reports';
import type {Author} from '@viewing-notes/domain/api/users';
import Ban from 'lucide-react-native/icons/ban';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createId} from '../../data/create-id.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {Button} from '../../ui/button.tsx';
import {OptionList} from '../../ui/option-sheet.tsx';
import {useAccount} from '../account/account-context.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';
import {useBlock} from './use-block.ts';

interface ReportSheetProps {
  target: Omit<ReportWrite, 'reason'>;
  author: Author;
  onClose(): void;
}

/** Reports a note or a comment, or blocks its author. */
export function ReportSheet({target, author, onClose}: ReportSheetProps): ReactElement {
  const {t} = useTranslation(['community', 'profile', 'common']);
  const {api} = useAccount();
  const {dialogs, toasts} = usePlatform();
  const [reportId] = useState(createId);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const block = useBlock(author.id);
  const name = author.displayName ?? t('profile:anonymous');

  function closeWithToast(message: string): void {
    toasts.showToast(message, 'success');
    onClose();
  }

  const report = useMutation({
    mutationFn: (selectedReason: ReportReason) => api.putReport(reportId, {...target, reason: selectedReason}),
    onSuccess: ({isDuplicate}) => closeWithToast(t(isDuplicate ? 'report.duplicate' : 'report.sent')),
    onError: useErrorToast(),
  });

  async function blockAuthor(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('block.title', {name}),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      block.mutate(true, {onSuccess: () => closeWithToast(t('block.done'))});
    }
  }

  return (
    <BottomSheet title={t(`report.title.${target.targetType}`)} onClose={onClose}>
      <OptionList
        options={REPORT_REASONS.map((value) => ({value, label: t(`report.reasons.${value}`)}))}
        value={reason}
        onSelect={setReason}
      />
      <Button
        label={t('report.send')}
        isDisabled={reason === null}
        isBusy={report.isPending}
        onPress={() => reason !== null && report.mutate(reason)}
      />
      <Button variant="danger" icon={Ban} label={t('block.label')} isBusy={block.isPending} onPress={blockAuthor} />
    </BottomSheet>
  );
}
