import type { Range, Tone } from '@gi/clinical';
import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { clearestPlace, layOutTrend, nearestDot, valueTicks, type Measurement } from '@/domain/trend-layout';
import { useFormat } from '@/i18n/format';
import { useSeverity } from '@/ui/severity';
import { FONTS, useColors } from '@/ui/theme';

export interface TrendPoint extends Measurement {
  id: string;
  /** The value as it is shown elsewhere. */
  text: string;
  band?: { name: string; tone: Tone };
}

export interface TrendBand {
  name: string;
  tone: Tone;
  range: Range;
}

export interface TrendSeries {
  /** Oldest first, and at least one. */
  points: readonly TrendPoint[];
  /** Lowest first. */
  bands: readonly TrendBand[];
  /** The finest step that the value axis may take: 1 for whole points. */
  smallestStep: number;
}

interface Props extends TrendSeries {
  selectedId: string;
  onSelect: (id: string) => void;
  /** What a screen reader says in place of the picture. */
  description: string;
}

const HEIGHT = 200;
const FONT_SIZE = 11;
const DIGIT_WIDTH = 6.6;
/** Past this many, dots would hide the line. */
const MOST_DOTS = 40;

export function TrendPlot({ points, bands, smallestStep, selectedId, onSelect, description }: Props) {
  const colors = useColors();
  const severity = useSeverity();
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const { plot, dots, stripes, valueAxis, dateAxis } = useMemo(() => {
    const ticks = valueTicks(
      points.map(({ value }) => value),
      bands,
      smallestStep,
    );
    const left = 8 + DIGIT_WIDTH * Math.max(...ticks.map((tick) => String(tick).length));
    const area = { left, right: Math.max(width, left), top: 10, bottom: HEIGHT - 24 };
    return { plot: area, ...layOutTrend(points, bands, ticks, area) };
  }, [points, bands, smallestStep, width]);

  const selected = dots.find(({ point }) => point.id === selectedId);
  const across = { x1: plot.left, x2: plot.right };
  const lettering = { fontSize: FONT_SIZE, fontFamily: FONTS.regular, fill: colors.muted };
  const fillOf = ({ band }: TrendPoint) => (band ? severity[band.tone].bar : colors.brand);
  const bandLabel = ({ name, tone }: TrendBand, top: number) => {
    const { x, anchor } = clearestPlace(dots, top + FONT_SIZE * 0.75, plot);
    return (
      <SvgText {...lettering} x={x} y={top + FONT_SIZE + 1} textAnchor={anchor} fill={severity[tone].text}>
        {name}
      </SvgText>
    );
  };
  const anchorOf = (index: number) => {
    if (dateAxis.length > 1 && index === 0) return 'start';
    return index > 0 && index === dateAxis.length - 1 ? 'end' : 'middle';
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      // A press in the browser carries no position, and the responder's events do.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSelect(nearestDot(dots, nativeEvent.locationX, nativeEvent.locationY).point.id)
      }
      testID="trend-chart"
    >
      <View style={styles.drawing}>
        <Svg width={width} height={HEIGHT}>
          {stripes.map(({ band, top, bottom }) => (
            <Fragment key={band.name}>
              <Rect
                x={plot.left}
                y={top}
                width={plot.right - plot.left}
                height={bottom - top}
                fill={severity[band.tone].wash}
              />
              <Line {...across} y1={bottom} y2={bottom} stroke={colors.card} strokeWidth={1.5} />
              {bottom - top > FONT_SIZE + 4 && bandLabel(band, top)}
            </Fragment>
          ))}
          {valueAxis.map(({ value, y }) => (
            <Fragment key={value}>
              {stripes.length === 0 && <Line {...across} y1={y} y2={y} stroke={colors.line} />}
              <Line x1={plot.left - 3} x2={plot.left} y1={y} y2={y} stroke={colors.outline} />
              <SvgText {...lettering} fontFamily={FONTS.number} x={plot.left - 6} y={y + 4} textAnchor="end">
                {format.number(value)}
              </SvgText>
            </Fragment>
          ))}
          {dateAxis.map(({ date, x }, index) => (
            <Fragment key={date}>
              <Line x1={x} x2={x} y1={plot.bottom} y2={plot.bottom + 5} stroke={colors.outline} />
              <SvgText {...lettering} x={x} y={HEIGHT - 5} textAnchor={anchorOf(index)}>
                {format.date(date)}
              </SvgText>
            </Fragment>
          ))}
          {selected && (
            <Line
              x1={selected.x}
              x2={selected.x}
              y1={plot.top}
              y2={plot.bottom}
              stroke={colors.outline}
              strokeDasharray="3 3"
            />
          )}
          <Polyline
            points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.brand}
            strokeWidth={dots.length > MOST_DOTS ? 1.2 : 2}
            strokeLinejoin="round"
          />
          {dots.length <= MOST_DOTS &&
            dots.map(({ point, x, y }) => (
              <Circle
                key={point.id}
                cx={x}
                cy={y}
                r={4.5}
                fill={fillOf(point)}
                stroke={colors.card}
                strokeWidth={1.5}
              />
            ))}
          {selected && (
            <Circle
              cx={selected.x}
              cy={selected.y}
              r={6.5}
              fill={fillOf(selected.point)}
              stroke={colors.text}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
