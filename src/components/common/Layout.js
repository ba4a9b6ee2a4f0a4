import { Children, createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/useLayout';
import { space } from '../../theme';

/** Children top to bottom. `gap` names a step of the spacing scale. */
export const Stack = ({ gap = 'md', grow, style, ...props }) => (
  <View style={[gaps[gap], grow && styles.grow, style]} {...props} />
);

/** Children side by side, centred on the line. */
export const Row = ({ gap = 'sm', wrap, spread, grow, style, ...props }) => (
  <View
    style={[
      styles.row,
      gaps[gap],
      wrap && styles.wrap,
      spread && styles.spread,
      grow && styles.grow,
      style,
    ]}
    {...props}
  />
);

/** The width that a screen, side panel or sheet gives its content. */
export const ContentWidth = createContext(358);

export const useContentWidth = () => useContext(ContentWidth);

const NARROW_WIDTH = 320;

/** True on the smallest phones, and on any phone with large text. */
export const useIsNarrow = () => useContentWidth() / useTextScale() < NARROW_WIDTH;

/** How many columns of at least `minWidth` fit. Larger text gets fewer. */
export function useColumns(minWidth, most = Infinity) {
  const fitting = Math.floor(
    (useContentWidth() + space.md) / (minWidth * useTextScale() + space.md),
  );
  return Math.max(1, Math.min(most, fitting));
}

export const Grid = ({ minWidth, most, gap = 'md', children }) => {
  const columnCount = useColumns(minWidth, most);
  const cellWidth = (useContentWidth() + space[gap]) / columnCount - space[gap];
  const cell = { width: `${100 / columnCount - 0.001}%`, padding: space[gap] / 2 };
  return (
    <View style={[styles.grid, { margin: -space[gap] / 2 }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cell}>
          <ContentWidth value={cellWidth}>{child}</ContentWidth>
        </View>
      ))}
    </View>
  );
};

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([step, gap]) => [step, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
