import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { fonts, useTheme } from '../../theme';

const HEIGHT = 160;
const PLOT = { side: 28, top: 28, bottom: 116, axis: 132 };
const LABEL_WIDTH = 56;

function plotted(points, width, lowerIsBetter) {
  const heights = points.map(({ value }) => (lowerIsBetter ? -value : value));
  const least = Math.min(...heights);
  const range = Math.max(...heights) - least;
  const share = (part, whole) => (whole === 0 ? 0.5 : part / whole);
  return points.map((point, index) => ({
    ...point,
    x: PLOT.side + share(index, points.length - 1) * (width - PLOT.side * 2),
    y: PLOT.bottom - share(heights[index] - least, range) * (PLOT.bottom - PLOT.top),
  }));
}

/** A line through `points` (`[{ label, value, text }]`), with better always higher. */
export const Chart = ({ name, points, lowerIsBetter }) => {
  const theme = useTheme();
  const [width, setWidth] = useState(280);
  if (points.length === 0) return null;

  const dots = plotted(points, width, lowerIsBetter);
  const line = dots.map(({ x, y }) => `${x},${y}`).join(' ');
  const stride = Math.ceil(((dots.length - 1) * LABEL_WIDTH) / (width - PLOT.side * 2)) || 1;
  const labelled = dots.filter((_dot, index) => (dots.length - 1 - index) % stride === 0);
  const spoken = points.map(({ label, value, text }) => `${label}: ${text ?? value}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}. ${spoken}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon
          points={`${dots[0].x},${PLOT.axis} ${line} ${dots.at(-1).x},${PLOT.axis}`}
          fill={theme.greenWash}
        />
        <Line x1={0} x2={width} y1={PLOT.axis} y2={PLOT.axis} stroke={theme.hairline} />
        <Polyline
          points={line}
          fill="none"
          stroke={theme.green}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {labelled.map(({ x, y, label, value, text }) => (
          <G key={x} fontFamily={fonts.semibold} fontSize={14} textAnchor="middle">
            <Circle
              cx={x}
              cy={y}
              r={5}
              fill={theme.ground}
              stroke={theme.green}
              strokeWidth={2.5}
            />
            <Text x={x} y={y - 12} fill={theme.ink}>
              {text ?? value}
            </Text>
            <Text x={x} y={HEIGHT - 8} fill={theme.muted}>
              {label}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
};
