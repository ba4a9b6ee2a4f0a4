import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const POINTS = [
  { turn: 0, shade: '#05603A', light: '#00BF63' },
  { turn: 90, shade: '#D92D20', light: '#F97066' },
  { turn: 180, shade: '#05603A', light: '#00BF63' },
  { turn: 270, shade: '#05603A', light: '#00BF63' },
];

/** The mark: a tile bearing a wind rose, with East in red. */
export const Logo = ({ height = 44, style }) => (
  <View aria-hidden style={style}>
    <Svg width={(height * 90) / 118} height={height} viewBox="0 0 90 118">
      <G stroke="#111111" strokeWidth={2.5}>
        <Rect x={7} y={8} width={81} height={108} rx={14} fill="#05603A" />
        <Rect x={2} y={2} width={80} height={106} rx={13} fill="#FFFFFF" />
      </G>
      <G transform="translate(42 55) scale(0.92)">
        <Circle r={21} fill="none" stroke="#05603A" strokeWidth={2} />
        {POINTS.map(({ turn, shade, light }) => (
          <G key={turn} transform={`rotate(${turn})`}>
            <Path d="M0 0L-9 -9L0 -34Z" fill={shade} />
            <Path d="M0 0L9 -9L0 -34Z" fill={light} />
          </G>
        ))}
      </G>
    </Svg>
  </View>
);
