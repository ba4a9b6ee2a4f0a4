import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { LIGHT } from '../../theme';
import { SKETCHES } from './sketches';

const SCALE = 1.1;

// Paper is white in either theme.
const STROKE_STYLES = {
  rules: { stroke: LIGHT.muted, strokeWidth: 0.6 },
  cuts: { stroke: LIGHT.ink, strokeWidth: 0.7, strokeDasharray: [1.6, 2] },
  words: { stroke: LIGHT.fieldLine, strokeWidth: 1.6 },
  titles: { stroke: LIGHT.ink, strokeWidth: 3 },
  green: { stroke: LIGHT.green, strokeWidth: 1.4 },
  solid: { fill: LIGHT.ink, fillRule: 'evenodd' },
};

export const Thumbnail = memo(function Thumbnail({ kind }) {
  const { landscape, ...paths } = SKETCHES[kind];
  const [width, height] = landscape ? [110, 85] : [85, 110];
  return (
    <Svg width={width * SCALE} height={height * SCALE} viewBox={`0 0 ${width} ${height}`}>
      <Rect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={height - 1}
        rx={3}
        fill={LIGHT.ground}
        stroke={LIGHT.hairline}
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {Object.entries(paths).map(([styleName, d]) => (
          <Path key={styleName} d={d} {...STROKE_STYLES[styleName]} />
        ))}
      </G>
    </Svg>
  );
});
