import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../../ui/tokens.ts';

/** In points, at the default font scale. Fields wrap to the next line instead of becoming narrower. */
const MIN_FIELD_WIDTH = 96;

export function FieldRow({children}: {children: ReactNode}): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (field) => field && <View style={[styles.column, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  column: {flexGrow: 1, flexShrink: 1},
});
