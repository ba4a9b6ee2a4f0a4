import { Text } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { DARK, fonts } from '../../theme';

/** The reference size is 1366 × 768 (or 768 × 1366). `unit` is the scale factor for the display. */
export function useBoardScale() {
  const { width, height } = useLayout();
  const isPortrait = height > width;
  const unit = isPortrait
    ? Math.min(width / 768, height / 1366)
    : Math.min(width / 1366, height / 768);
  return { unit, isPortrait };
}

export const BoardText = ({ size, heavy, tone = 'ink', style, ...props }) => {
  const { unit } = useBoardScale();
  const fontStyle = {
    color: DARK[tone],
    fontFamily: heavy ? fonts.heavy : fonts.semibold,
    fontSize: size * unit,
    lineHeight: size * unit * 1.2,
    fontVariant: ['tabular-nums'],
  };
  return <Text allowFontScaling={false} style={[fontStyle, style]} {...props} />;
};

/** One line of text. The font shrinks when `name` is longer than `maxLength`. */
export const BoardName = ({ name, size, maxLength, style, ...props }) => (
  <BoardText
    size={size * Math.min(1, maxLength / name.length)}
    numberOfLines={1}
    style={[{ flex: 1 }, style]}
    {...props}
  >
    {name}
  </BoardText>
);
