import {findNearbyFacilities} from '@viewing-notes/domain/facilities/find-nearby';
import {roundDistance} from '@viewing-notes/domain/format/format-home';
import {compareHomes, type ComparedHome} from '@viewing-notes/domain/notes/comparison';
import {calculateMedianDifference} from '@viewing-notes/domain/notes/median-difference';
import type {HomeDescription, NoteContent} from '@viewing-notes/domain/notes/note-content';
import {formatComparisonValue} from '@viewing-notes/domain/format/format-comparison';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import {useTranslation} from 'react-i18next';
import type {Account} from '../../data/account.ts';
import {useLanguage} from '../../i18n/use-language.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {useLocalQuery} from '../account/account-context.ts';
import {usePriceReferences} from '../prices/use-price-references.ts';

export interface ComparedNote {
  id: string;
  home: HomeDescription;
  coverPhotoId: string | undefined;
  /** Null for another user's note. */
  ownContent: NoteContent | null;
}

export interface ComparisonCell {
  note: ComparedNote;
  text: string | null;
  /** A second line, such as the station's name. */
  caption: string | null;
  isBest: boolean;
}

export interface Comparison {
  notes: ComparedNote[];
  rows: {label: string; cells: ComparisonCell[]}[];
}

interface ComparisonColumn extends ComparedHome {
  note: ComparedNote;
  captions: Record<string, string | undefined>;
}

/** Compares the user's own and saved notes, from local data. A note that is no longer available is omitted. */
export function useComparison(noteIds: readonly string[]): Comparison {
  const {t} = useTranslation('note');
  const language = useLanguage();
  const {facilities} = usePlatform();
  const notes = useLocalQuery((account) => compact(noteIds.map((noteId) => getComparedNote(account, noteId))));
  const costSettings = useLocalQuery(({settings}) => settings.getPreferences().costSettings);
  const priceReferences = usePriceReferences(notes.map(({home}) => home));

  const columns = notes.map((note, index): ComparisonColumn => {
    const {home} = note;
    const nearbyFacilities =
      home.location === null ? [] : findNearbyFacilities(facilities.loadDataset(), home.location);
    const station = nearbyFacilities.find(({type}) => type === 'transit_station');
    return {
      ...home,
      note,
      stationDistanceMeters: station ? roundDistance(station.distanceMeters) : null,
      medianDifference: calculateMedianDifference(home, priceReferences[index] ?? null),
      captions: {
        stationDistance: station?.facility.name,
        floor: home.isRooftopAddition ? t('fields.isRooftopAddition') : undefined,
      },
    };
  });

  const [dealType, otherDealType] = uniq(notes.map(({home}) => home.dealType));
  const priceLabel = dealType && !otherDealType ? t(`price.${dealType}`) : t('fields.price');
  const rows = compareHomes(columns, costSettings).map(({key, cells}) => ({
    label: key === 'price' ? priceLabel : t(`fields.${key}`),
    cells: cells.map(({home, value, isBest}) => ({
      note: home.note,
      text: value === null ? null : formatComparisonValue(key, value, home, language),
      caption: home.captions[key] ?? null,
      isBest,
    })),
  }));
  return {notes, rows};
}

function getComparedNote({notes, saves}: Account, noteId: string): ComparedNote | null {
  const ownContent = notes.getNote(noteId)?.content ?? null;
  const home = ownContent ?? saves.getSave(noteId)?.note;
  return home ? {id: noteId, home, coverPhotoId: home.photos[0]?.id, ownContent} : null;
}
