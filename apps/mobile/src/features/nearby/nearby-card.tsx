import {findNearbyFacilities} from '@viewing-notes/domain/facilities/find-nearby';
import {formatDistance} from '@viewing-notes/domain/format/format-home';
import type {Location} from '@viewing-notes/domain/geography/location';
import School from 'lucide-react-native/icons/school';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {Badge} from '../../ui/badge.tsx';
import {Card} from '../../ui/card.tsx';
import {Icon} from '../../ui/icon.tsx';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';

const FACILITY_ICONS = {
  transit_station: TrainFront,
  school: School,
  supermarket: ShoppingCart,
  convenience_store: Store,
  park: Trees,
};

export function NearbyCard({location}: {location: Location}): ReactElement | null {
  const {t} = useTranslation('noteDetail');
  const language = useLanguage();
  const {facilities} = usePlatform();
  const nearbyFacilities = useMemo(
    () => findNearbyFacilities(facilities.loadDataset(), location),
    [facilities, location],
  );
  if (nearbyFacilities.length === 0) {
    return null;
  }
  return (
    <Card title={t('nearby.title')} accessory={!facilities.isNationwide && <Badge label={t('nearby.partialData')} />}>
      {nearbyFacilities.map(({facility, type, distanceMeters}) => (
        <View key={type} accessible role="listitem" style={styles.row}>
          <Icon icon={FACILITY_ICONS[type]} color="primary" label={t(`nearby.types.${type}`)} />
          <Text style={styles.name}>{facility.name}</Text>
          <Text variant="callout" color="textSecondary">
            {formatDistance(distanceMeters, language)}
          </Text>
        </View>
      ))}
      <Text variant="badge" color="textSecondary">
        {t('nearby.credit')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
});
