import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { useColors } from '@/context/ColorContext';
import { formatDate, formatNumber } from '@/lib/format';
import { AppText, MaxFontScaleContext } from '../AppText';

/** Larger axis labels would leave little space for the plot. */
const MAX_FONT_SCALE = 1.3;
const PLOT_HEIGHT = 120;
const PLOT_PADDING = 8;
const MAX_MARKER_COUNT = 24;

interface LinePoint {
  /** YYYY-MM-DD. */
  date: string;
  value: number;
}

interface LineChartProps {
  /** In date order. */
  points: LinePoint[];
  formatValue?: (value: number) => string;
}

/** Returns a linear scale from the extent of `values` to [start, end]. Equal values map to the midpoint. */
function createScale(values: number[], start: number, end: number): (value: number) => number {
  const minValue = Math.min(...values);
  const extent = Math.max(...values) - minValue;
  return (value) => start + (end - start) * (extent === 0 ? 0.5 : (value - minValue) / extent);
}

/** A value over time, labelled with its extremes and its first and last dates. */
export function LineChart({ points, formatValue = formatNumber }: LineChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];
  if (!firstPoint || !lastPoint) return null;

  const values = points.map((point) => point.value);
  const scaleTime = createScale(
    points.map((point) => Date.parse(point.date)),
    PLOT_PADDING,
    width - PLOT_PADDING,
  );
  const getX = (point: LinePoint) => scaleTime(Date.parse(point.date));
  const getY = createScale(values, PLOT_HEIGHT - PLOT_PADDING, PLOT_PADDING);
  const vertices = points.map((point) => `${getX(point)},${getY(point.value)}`).join(' ');
  const axisValues = [...new Set([Math.max(...values), Math.min(...values)])];
  const axisDates = [...new Set([firstPoint.date, lastPoint.date])];
  const description = [...new Set([firstPoint, lastPoint])]
    .map((point) => `${formatDate(point.date)}: ${formatValue(point.value)}`)
    .join(', ');

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View accessible role="img" aria-label={description} className="flex-row gap-2">
        <View
          className={axisValues.length > 1 ? 'justify-between' : 'justify-center'}
          style={{ height: PLOT_HEIGHT }}
        >
          {axisValues.map((value) => (
            <AppText key={value} variant="badge" weight="regular" color="textMuted" className="text-right">
              {formatValue(value)}
            </AppText>
          ))}
        </View>
        <View className="flex-1 gap-1">
          <View
            style={{ height: PLOT_HEIGHT }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            {width > 0 && (
              <Svg width={width} height={PLOT_HEIGHT}>
                {axisValues.map((value) => (
                  <Line
                    key={value}
                    x1={0}
                    x2={width}
                    y1={getY(value)}
                    y2={getY(value)}
                    stroke={colors.border}
                    strokeDasharray="3 4"
                  />
                ))}
                <Polygon
                  points={`${getX(firstPoint)},${PLOT_HEIGHT} ${vertices} ${getX(lastPoint)},${PLOT_HEIGHT}`}
                  fill={colors.primary}
                  fillOpacity={0.1}
                />
                <Polyline
                  points={vertices}
                  fill="none"
                  stroke={colors.primary}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                {(points.length > MAX_MARKER_COUNT ? [lastPoint] : points).map((point, index) => (
                  <Circle
                    key={index}
                    cx={getX(point)}
                    cy={getY(point.value)}
                    r={4}
                    fill={point === lastPoint ? colors.primary : colors.surface}
                    stroke={colors.primary}
                    strokeWidth={2}
                  />
                ))}
              </Svg>
            )}
          </View>
          <View className={axisDates.length > 1 ? 'flex-row justify-between' : 'flex-row justify-center'}>
            {axisDates.map((date) => (
              <AppText key={date} variant="caption" color="textMuted">
                {formatDate(date)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}
