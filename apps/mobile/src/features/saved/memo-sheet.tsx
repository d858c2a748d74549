import {memoSchema} from '@viewing-notes/domain/api/saves';
import {createContext, useContext, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalSave} from '../../data/local-records.ts';
import {BottomSheet} from '../../ui/bottom-sheet.tsx';
import {Button} from '../../ui/button.tsx';
import {TextField} from '../../ui/text-field.tsx';
import {useDiscardConfirmation} from '../dialogs/use-discard-confirmation.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';
import {useValidatedText} from '../errors/use-validated-text.ts';

const OpenMemoSheetContext = createContext<((save: LocalSave) => void) | null>(null);

/** Hosts the sheet for a whole screen, so that typed text outlives the view that opened it. */
export function MemoSheetProvider({children}: {children: ReactNode}): ReactElement {
  const [editedSave, setEditedSave] = useState<LocalSave | null>(null);
  return (
    <OpenMemoSheetContext value={setEditedSave}>
      {children}
      {editedSave !== null && <MemoSheet save={editedSave} onClose={() => setEditedSave(null)} />}
    </OpenMemoSheetContext>
  );
}

export function useOpenMemoSheet(): (save: LocalSave) => void {
  const openMemoSheet = useContext(OpenMemoSheetContext);
  if (openMemoSheet === null) {
    throw new Error('useOpenMemoSheet requires a MemoSheetProvider');
  }
  return openMemoSheet;
}

interface MemoSheetProps {
  /** The save as it was when the sheet opened. */
  save: LocalSave;
  onClose(): void;
}

function MemoSheet({save, onClose}: MemoSheetProps): ReactElement {
  const {t} = useTranslation(['community', 'note', 'common']);
  const runLocalWrite = useLocalWrite();
  const confirmDiscard = useDiscardConfirmation();
  const {fieldProps, isChanged, validateText} = useValidatedText(memoSchema, save.memo);

  function saveMemo(): void {
    const memo = validateText();
    if (memo !== null && runLocalWrite(({saves}) => saves.setMemo(save.noteId, memo, save.memo))) {
      onClose();
    }
  }

  return (
    <BottomSheet title={t('memo.title')} onClose={() => confirmDiscard(isChanged, onClose)}>
      <TextField {...fieldProps} label={t('memo.label')} hint={t('note:ownerOnly')} multiline autoFocus />
      <Button label={t('memo.save')} onPress={saveMemo} />
    </BottomSheet>
  );
}
