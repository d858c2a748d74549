import {FEED_SORTS, MAX_DISTRICT_SEARCH_LENGTH, type FeedSort} from '@viewing-notes/domain/api/feed';
import {formatCity} from '@viewing-notes/domain/format/format-home';
import {CITIES} from '@viewing-notes/domain/geography/districts';
import {DEAL_TYPES, type DealType} from '@viewing-notes/domain/notes/note-enums';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {useLanguage} from '../../i18n/use-language.ts';
import {removeZhuyin} from '../../i18n/zhuyin.ts';
import {Button} from '../../ui/button.tsx';
import {EmptyState} from '../../ui/empty-state.tsx';
import {SearchField} from '../../ui/search-field.tsx';
import {SegmentedControl} from '../../ui/segmented-control.tsx';
import {SelectChip} from '../../ui/select-chip.tsx';
import {spacing} from '../../ui/tokens.ts';
import {useSyncOnFocus} from '../account/use-sync-on-focus.ts';
import {TabScreen} from '../home/tab-screen.tsx';
import {FeedList} from './feed-list.tsx';

const SEARCH_DEBOUNCE_MS = 300;

export function ExploreScreen(): ReactElement {
  const {t} = useTranslation(['community', 'note', 'common']);
  const language = useLanguage();
  const [sort, setSort] = useState<FeedSort>('popular');
  const [city, setCity] = useState<string | null>(null);
  const [dealType, setDealType] = useState<DealType | null>(null);
  const [searchText, setSearchText] = useState('');
  const [district] = useDebounce(removeZhuyin(searchText), SEARCH_DEBOUNCE_MS);
  const filters = {sort, city, district, dealType: dealType ?? undefined};
  const isFiltered = city !== null || dealType !== null || district !== '';
  const allOption = {value: null, label: t('common:all')};
  useSyncOnFocus();

  function clearFilters(): void {
    setCity(null);
    setDealType(null);
    setSearchText('');
  }

  return (
    <TabScreen
      title={t('common:tabs.explore')}
      actions={
        <SegmentedControl
          label={t('sortLabel')}
          options={FEED_SORTS.map((value) => ({value, label: t(`sort.${value}`)}))}
          value={sort}
          onChange={setSort}
        />
      }
      toolbar={
        <View style={styles.filters}>
          <SearchField
            label={t('searchDistrict')}
            value={searchText}
            maxLength={MAX_DISTRICT_SEARCH_LENGTH}
            onChangeText={setSearchText}
            style={styles.search}
          />
          <View style={styles.chips}>
            <SelectChip
              title={t('note:fields.city')}
              options={[allOption, ...CITIES.map(({name}) => ({value: name, label: formatCity(name, language)}))]}
              value={city}
              onChange={setCity}
            />
            <SelectChip
              title={t('dealTypeFilter')}
              options={[allOption, ...DEAL_TYPES.map((value) => ({value, label: t(`note:dealType.${value}`)}))]}
              value={dealType}
              onChange={setDealType}
            />
          </View>
        </View>
      }
    >
      <FeedList
        key={JSON.stringify(filters)}
        filters={filters}
        emptyState={
          isFiltered ? (
            <EmptyState icon={SearchX} title={t('noMatches')}>
              <Button variant="secondary" label={t('common:clearFilters')} onPress={clearFilters} />
            </EmptyState>
          ) : (
            <EmptyState icon={Compass} title={t('emptyFeed.title')} message={t('emptyFeed.message')} />
          )
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm},
  search: {flexGrow: 1, flexBasis: 160, minWidth: 0},
});
