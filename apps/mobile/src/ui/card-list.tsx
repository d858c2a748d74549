import {LegendList, type LegendListRef} from '@legendapp/list/react-native';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from './tokens.ts';
import {usePullToRefresh} from './use-pull-to-refresh.ts';

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 50};

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderCard(item: Item): ReactElement;
  /** Changing this value re-renders the mounted cards. */
  extraData?: unknown;
  estimatedCardHeight: number;
  /** Keeps the visible cards stationary when items are inserted above them. */
  keepsScrollAnchor?: boolean;
  onFirstItemVisible?(item: Item): void;
  onScroll?(offset: number): void;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onRefresh(): Promise<unknown>;
  onEndReached?(): void;
  contentStyle: StyleProp<ViewStyle>;
  ref?: Ref<LegendListRef>;
}

/** A virtualized list with pull to refresh. */
export function CardList<Item>({ref, ...props}: CardListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(props.onRefresh);
  return (
    <LegendList
      ref={ref}
      data={props.items}
      keyExtractor={props.getKey}
      renderItem={({item}) => <View style={styles.item}>{props.renderCard(item)}</View>}
      extraData={props.extraData}
      estimatedItemSize={props.estimatedCardHeight + spacing.md}
      recycleItems={false}
      maintainVisibleContentPosition={{data: props.keepsScrollAnchor ?? false, size: true}}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems}) => {
        const firstItemToken = viewableItems.find(({index}) => index === 0);
        if (firstItemToken) {
          props.onFirstItemVisible?.(firstItemToken.item);
        }
      }}
      onScroll={({nativeEvent}) => props.onScroll?.(nativeEvent.contentOffset.y)}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.emptyState}
      {...refreshProps}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={[props.contentStyle, props.items.length === 0 && styles.emptyContent]}
    />
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  emptyContent: {flexGrow: 1},
  item: {paddingBottom: spacing.md},
});
