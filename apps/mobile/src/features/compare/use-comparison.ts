import {findNearbyFacilities, NEARBY_RADIUS_METERS} from '@viewing-notes/domain/facilities/find-nearby';
import {formatDistance, roundDistance} from '@viewing-notes/domain/format/format-home';
import {formatAmount} from '@viewing-notes/domain/format/format-price';
import {compareHomes, type ComparedHome} from '@viewing-notes/domain/notes/comparison';
import {calculateMedianDifference} from '@viewing-notes/domain/notes/median-difference';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {useLocalQuery} from '../account/account-context.ts';
import {usePriceReferences} from '../prices/use-price-references.ts';
import {formatValueCaption} from './cell-captions.ts';
import {getComparedNote, type ComparedNote} from './compared-note.ts';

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
  /** By row key. These are displayed even when the row's value is unknown. */
  captions: Record<string, string | undefined>;
}

/** Compares the user's own and saved notes, from local data. A note that is no longer available is omitted. */
export function useComparison(noteIds: readonly string[]): Comparison {
  const {t} = useTranslation(['note', 'compare']);
  const language = useLanguage();
  const {facilities} = usePlatform();
  const notes = useLocalQuery((account) => compact(noteIds.map((noteId) => getComparedNote(account, noteId))));
  const costSettings = useLocalQuery(({settings}) => settings.getPreferences().costSettings);
  const priceReferences = usePriceReferences(notes.map(({home}) => home));

  const noStationCaption = t('compare:captions.noStation', {distance: formatDistance(NEARBY_RADIUS_METERS, language)});
  const columns = notes.map((note, index): ComparisonColumn => {
    const {home} = note;
    const nearbyFacilities =
      home.location === null ? [] : findNearbyFacilities(facilities.loadDataset(), home.location);
    const station = nearbyFacilities.find(({type}) => type === 'transit_station');
    const isFarFromStation = home.location !== null && station === undefined && facilities.isNationwide;
    return {
      ...home,
      note,
      stationDistanceMeters: station ? roundDistance(station.distanceMeters) : null,
      medianDifference: calculateMedianDifference(home, priceReferences[index] ?? null),
      captions: {
        stationDistance: isFarFromStation ? noStationCaption : station?.facility.name,
        floor: home.isRooftopAddition ? t('fields.isRooftopAddition') : undefined,
      },
    };
  });

  const [dealType, otherDealType] = uniq(notes.map(({home}) => home.dealType));
  const priceLabel = dealType && !otherDealType ? t(`price.${dealType}`) : t('fields.price');
  // Under the label "Monthly rent", a cell omits the monthly unit, which would wrap on a small phone.
  const isRentOnly = dealType === 'rent' && !otherDealType;
  const rows = compareHomes(columns, costSettings, language).map(({key, cells}) => ({
    label: key === 'price' ? priceLabel : t(`fields.${key}`),
    cells: cells.map(({home, text, isBest}) => ({
      note: home.note,
      text: key === 'price' && isRentOnly && home.price !== null ? formatAmount(home.price, language) : text,
      caption: home.captions[key] ?? (text === null ? null : formatValueCaption(key, home, columns, t)),
      isBest,
    })),
  }));
  return {notes, rows};
}
