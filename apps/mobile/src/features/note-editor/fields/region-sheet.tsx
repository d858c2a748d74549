import {formatCity, formatDistrict, formatRegion} from '@viewing-notes/domain/format/format-home';
import {parseAddress} from '@viewing-notes/domain/geography/address';
import {searchDistricts} from '@viewing-notes/domain/geography/district-search';
import {CITIES, findCity} from '@viewing-notes/domain/geography/districts';
import type {Region} from '@viewing-notes/domain/notes/note-form-changes';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../../i18n/use-language.ts';
import {removeZhuyin} from '../../../i18n/zhuyin.ts';
import {BottomSheet} from '../../../ui/bottom-sheet.tsx';
import {Button} from '../../../ui/button.tsx';
import {ListRow} from '../../../ui/list-row.tsx';
import {SearchField} from '../../../ui/search-field.tsx';
import {Text} from '../../../ui/text.tsx';
import {ChipGroup} from './choice-field.tsx';

const MAX_SEARCH_TEXT_LENGTH = 60;

interface RegionSelection {
  region: Region;
  onSelect(region: Region): void;
}

interface RegionSheetProps extends RegionSelection {
  address: string;
  onClose(): void;
}

/** Starts with a search for the district in `address` when several cities have a district of that name. */
export function RegionSheet({region, address, onSelect, onClose}: RegionSheetProps): ReactElement {
  const {t} = useTranslation('noteEditor');
  const [searchText, setSearchText] = useState(region.city === null ? (parseAddress(address).district ?? '') : '');
  const composedText = removeZhuyin(searchText);
  return (
    <BottomSheet title={t('region.label')} onClose={onClose}>
      <SearchField
        label={t('region.search')}
        value={searchText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        onChangeText={setSearchText}
      />
      <View style={styles.options}>
        {composedText === '' ? (
          <RegionBrowser region={region} onSelect={onSelect} />
        ) : (
          <SearchResults searchText={composedText} onSelect={onSelect} />
        )}
      </View>
    </BottomSheet>
  );
}

/** Lists the cities, and then the districts of the chosen one. */
function RegionBrowser({region, onSelect}: RegionSelection): ReactElement {
  const {t} = useTranslation('noteEditor');
  const language = useLanguage();
  const [city, setCity] = useState(region.city);

  if (city === null) {
    const cityOptions = CITIES.map(({name}) => ({value: name, label: formatCity(name, language)}));
    return <ChipGroup<string> options={cityOptions} value={region.city} onSelect={setCity} />;
  }
  const districts = findCity(city)?.districts ?? [];
  const districtOptions = districts.map(({name}) => ({value: name, label: formatDistrict(city, name, language)}));
  return (
    <>
      <View style={styles.cityRow}>
        <Text variant="heading" role="heading">
          {formatCity(city, language)}
        </Text>
        <Button variant="text" label={t('region.allCities')} onPress={() => setCity(null)} />
      </View>
      <ChipGroup<string | null>
        options={[...districtOptions, {value: null, label: t('region.cityOnly')}]}
        value={city === region.city ? region.district : undefined}
        onSelect={(district) => onSelect({city, district})}
      />
    </>
  );
}

function SearchResults({searchText, onSelect}: Pick<RegionSelection, 'onSelect'> & {searchText: string}): ReactNode {
  const {t} = useTranslation('noteEditor');
  const language = useLanguage();
  const matches = searchDistricts(searchText);
  if (matches.length === 0) {
    return <Text color="textSecondary">{t('region.noMatches')}</Text>;
  }
  return matches.map((match) => (
    <ListRow
      key={match.city + match.district}
      label={formatRegion(match, language) ?? match.district}
      onPress={() => onSelect(match)}
    />
  ));
}

const styles = StyleSheet.create({
  // A minimum height keeps the search field in place while the number of results changes.
  options: {minHeight: 360},
  cityRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between'},
});
