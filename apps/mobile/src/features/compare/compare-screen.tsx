import {joinFacts} from '@viewing-notes/domain/format/format-home';
import {buildPublicAddress} from '@viewing-notes/domain/geography/address';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../ui/empty-state.tsx';
import {IconButton} from '../../ui/icon-button.tsx';
import {useShareFacts} from '../device/use-share-facts.ts';
import {HeaderActions} from '../navigation/header-actions.tsx';
import type {ScreenProps} from '../navigation/routes.ts';
import {ComparisonTable} from './comparison-table.tsx';
import {useComparison, type ComparisonCell} from './use-comparison.ts';

export function CompareScreen({route}: ScreenProps<'Compare'>): ReactElement {
  const {t} = useTranslation(['common', 'note', 'compare']);
  const shareFacts = useShareFacts();
  const {notes, rows} = useComparison(route.params.noteIds);

  // The rows hold no private details: the table adds the red flags by itself.
  function shareComparison(): void {
    const sections = notes.map(({home}, index) => ({
      heading: `${index + 1}. ${home.title}`,
      facts: [
        {label: t('note:fields.address'), value: buildPublicAddress(home)},
        ...rows.map(({label, cells}) => ({label, value: describeCell(cells[index])})),
      ],
    }));
    shareFacts([...sections, {heading: t('compare:legend'), facts: []}]);
  }

  if (notes.length === 0) {
    return <EmptyState icon={EyeOff} title={t('note:unavailable')} />;
  }
  return (
    <>
      <HeaderActions>
        <IconButton icon={Share} label={t('share')} onPress={shareComparison} />
      </HeaderActions>
      <ComparisonTable notes={notes} rows={rows} />
    </>
  );
}

function describeCell(cell: ComparisonCell | undefined): string | null {
  if (cell === undefined || (cell.text === null && cell.caption === null)) {
    return null;
  }
  return joinFacts([cell.isBest ? `${cell.text} ✓` : cell.text, cell.caption]);
}
