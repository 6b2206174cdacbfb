import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { useTranslation } from '../../text/use-translation';
import { IconButton } from '../button';
import { Row, Stack } from '../layout';
import { createLazyComponent } from '../lazy-component';
import { Text } from '../text';
import { type ColorName, createThemedStyles, useColors } from '../theme';
import { type ChartMarkers, type ChartProps, type ChartSeries, PLOT_PADDING } from './chart-types';
import { createPlotScale } from './plot-scale';

const VictoryPlot = createLazyComponent(
  async () => (await import(/* webpackChunkName: 'charts' */ './victory-plot')).VictoryPlot,
);

function listMeasuredXValues(series: ChartSeries[]): number[] {
  const xValues = series
    .filter(({ isBackground }) => !isBackground)
    .flatMap(({ points }) => points.filter((point) => point.y !== null).map((point) => point.x));
  return [...new Set(xValues)].sort((left, right) => left - right);
}

function clipMarkers({ markers = [], xAxis, yAxis }: Pick<ChartProps, 'markers' | 'xAxis' | 'yAxis'>): ChartMarkers[] {
  return markers
    .map((group) => {
      const [min, max] = (group.axis === 'x' ? xAxis : yAxis).domain;
      return { ...group, values: group.values.filter((value) => value >= min && value <= max) };
    })
    .filter(({ values }) => values.length > 0);
}

function LegendItem({ color, label, isVertical }: { color: ColorName; label: string; isVertical?: boolean }) {
  const colors = useColors();
  return (
    <Row>
      <View
        style={{
          width: 16,
          height: 4,
          borderRadius: 2,
          backgroundColor: colors[color],
          transform: [{ rotate: isVertical ? '90deg' : '0deg' }],
        }}
      />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

/** A plot with labelled axes and a legend. The legend reads out the point chosen by touch or with the arrows. */
export function Chart({ title, series, markers: allMarkers, xAxis, yAxis, height = 200 }: ChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [chosenX, setChosenX] = useState<number>();
  const xValues = useMemo(() => listMeasuredXValues(series), [series]);
  const markers = useMemo(() => clipMarkers({ markers: allMarkers, xAxis, yAxis }), [allMarkers, xAxis, yAxis]);
  const selectedIndex =
    chosenX !== undefined && xValues.includes(chosenX) ? xValues.indexOf(chosenX) : xValues.length - 1;
  const selectedX = xValues[selectedIndex];
  const { scaleX, invertX } = createPlotScale(xAxis, yAxis, width, height);

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    const touchedX = invertX(nativeEvent.locationX);
    const getDistance = (x: number) => Math.abs(x - touchedX);
    setChosenX(
      xValues.reduce((nearest, x) => (getDistance(x) < getDistance(nearest) ? x : nearest), Number.POSITIVE_INFINITY),
    );
  }

  function describeSeries({ label, color, negativeColor = color, points }: ChartSeries) {
    const y = points.find((point) => point.x === selectedX && point.y !== null)?.y ?? null;
    if (y === null) return { label, color };
    return {
      label: t('common.labelledValue', { label, value: yAxis.formatValue(y) }),
      color: y < 0 ? negativeColor : color,
    };
  }

  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <Text variant="strong">{title}</Text>
      <View
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedPoint}
        onResponderMove={selectTouchedPoint}
      >
        {width > 0 && (
          <View aria-hidden style={styles.plot}>
            {selectedX !== undefined && <View style={[styles.cursor, { left: scaleX(selectedX) }]} />}
            <VictoryPlot series={series} markers={markers} xAxis={xAxis} yAxis={yAxis} width={width} height={height} />
          </View>
        )}
      </View>
      <Row gap="none">
        <Stack gap="xs" fills aria-live="polite">
          {selectedX !== undefined && <Text variant="label">{xAxis.formatValue(selectedX)}</Text>}
          {series.map((item) => (
            <LegendItem key={item.label} {...describeSeries(item)} />
          ))}
          {markers.map(({ label, color, axis }) => (
            <LegendItem key={label} color={color} label={label} isVertical={axis === 'x'} />
          ))}
        </Stack>
        <IconButton
          label={t('common.previousValue')}
          icon={ChevronLeft}
          isDisabled={selectedIndex <= 0}
          onPress={() => setChosenX(xValues[selectedIndex - 1])}
        />
        <IconButton
          label={t('common.nextValue')}
          icon={ChevronRight}
          isDisabled={selectedIndex === xValues.length - 1}
          onPress={() => setChosenX(xValues[selectedIndex + 1])}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Touches go to the parent, so that `locationX` is relative to it.
  plot: { position: 'absolute', pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: PLOT_PADDING.top,
    bottom: PLOT_PADDING.bottom,
    width: 1,
    backgroundColor: colors.outline,
  },
}));
