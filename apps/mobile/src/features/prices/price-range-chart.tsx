import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {radius} from '../../ui/tokens.ts';

/** The axis extends beyond the plotted values by this fraction of the median. */
const AXIS_MARGIN = 0.12;
const MARKER_SIZE = 18;

interface PriceRangeChartProps {
  lowerQuartile: number;
  upperQuartile: number;
  median: {value: number; label: string};
  asking: {value: number; label: string} | null;
}

export function PriceRangeChart({lowerQuartile, upperQuartile, median, asking}: PriceRangeChartProps): ReactElement {
  const styles = useStyles();
  const plottedValues = [lowerQuartile, upperQuartile, asking?.value ?? median.value];
  const axisStart = Math.min(...plottedValues) - median.value * AXIS_MARGIN;
  const axisEnd = Math.max(...plottedValues) + median.value * AXIS_MARGIN;

  function getPercent(value: number): number {
    return ((value - axisStart) / (axisEnd - axisStart)) * 100;
  }

  return (
    <View>
      {asking !== null && (
        <AxisLabel percent={getPercent(asking.value)}>
          <Text variant="label" color="price" style={styles.label}>
            {asking.label}
          </Text>
        </AxisLabel>
      )}
      <View aria-hidden style={styles.plot}>
        <View style={styles.axis} />
        <View
          style={[
            styles.quartiles,
            {left: `${getPercent(lowerQuartile)}%`, right: `${100 - getPercent(upperQuartile)}%`},
          ]}
        />
        <View style={[styles.median, {left: `${getPercent(median.value)}%`}]} />
        {asking !== null && <View style={[styles.asking, {left: `${getPercent(asking.value)}%`}]} />}
      </View>
      <AxisLabel percent={getPercent(median.value)}>
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {median.label}
        </Text>
      </AxisLabel>
    </View>
  );
}

/** Proportional spacers keep the label over its marker and inside the row. */
function AxisLabel({percent, children}: {percent: number; children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.labelRow}>
      <View style={{flexGrow: percent}} />
      {children}
      <View style={{flexGrow: 100 - percent}} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelRow: {flexDirection: 'row'},
  label: {flexShrink: 1},
  plot: {height: 28, justifyContent: 'center'},
  axis: {height: 4, borderRadius: radius.pill, backgroundColor: colors.border},
  quartiles: {
    position: 'absolute',
    height: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    opacity: 0.3,
  },
  median: {position: 'absolute', width: 2, height: 20, marginLeft: -1, backgroundColor: colors.primary},
  asking: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.price,
  },
}));
