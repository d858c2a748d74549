import {buildFullAddress} from '@viewing-notes/domain/geography/address';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Card} from '../../ui/card.tsx';
import {FactList} from '../../ui/fact-list.tsx';
import {ListRow} from '../../ui/list-row.tsx';
import {useOpenUrl} from '../device/use-open-url.ts';
import {useRootNavigation} from '../navigation/routes.ts';
import {useHomeFacts} from './use-home-facts.ts';

export interface HomeSectionProps {
  noteId: string;
  home: HomeDescription;
  isPublic: boolean;
}

export function HomeDetailsCard({noteId, home, isPublic}: HomeSectionProps): ReactElement | null {
  const {t} = useTranslation(['noteDetail', 'note']);
  const navigation = useRootNavigation();
  const openUrl = useOpenUrl();
  const {details} = useHomeFacts(home);
  const {city, district, complexName} = home;
  const mapUrl = buildMapUrl(home);
  if (details.length === 0 && mapUrl === null) {
    return null;
  }
  return (
    <Card title={t('details.title')}>
      <FactList facts={[{label: t('note:fields.address'), value: buildFullAddress(home)}, ...details]} />
      {mapUrl !== null && (
        <ListRow icon={MapPin} label={t('details.openMap')} hasChevron onPress={() => openUrl(mapUrl)} />
      )}
      {isPublic && city !== null && district !== null && complexName !== null && (
        <ListRow
          icon={Building}
          label={t('details.complexNotes')}
          hasChevron
          onPress={() => navigation.navigate('ComplexNotes', {city, district, complexName, excludedNoteId: noteId})}
        />
      )}
    </Card>
  );
}

/** Searches for the typed address, or else the coordinates, or else the district. */
function buildMapUrl(home: HomeDescription): string | null {
  const {address, location} = home;
  const searchText =
    address === null && location !== null ? `${location.latitude},${location.longitude}` : buildFullAddress(home);
  const baseUrl = Platform.OS === 'android' ? 'geo:0,0' : 'https://maps.apple.com/';
  return searchText === null ? null : `${baseUrl}?q=${encodeURIComponent(searchText)}`;
}
