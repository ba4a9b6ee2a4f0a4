import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DARK } from '../../theme';
import { useBoardScale } from './BoardText';

/** Cycles through `items`, one page every `seconds`. Returns `{ pageItems, startIndex }`. */
export function usePageRotation(items, perPage, seconds) {
  const [tickCount, setTickCount] = useState(0);
  const pageCount = Math.max(1, Math.ceil(items.length / perPage));
  useEffect(() => {
    if (pageCount === 1) return undefined;
    const timer = setInterval(() => setTickCount((count) => count + 1), seconds * 1000);
    return () => clearInterval(timer);
  }, [pageCount, seconds]);
  const startIndex = (tickCount % pageCount) * perPage;
  return { pageItems: items.slice(startIndex, startIndex + perPage), startIndex };
}

/** Lays `items` out in column-major order. A change of `page` triggers a scroll animation. */
export const BoardColumns = ({ items, page, columns, rows, renderItem }) => {
  const { unit } = useBoardScale();
  const reducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));
  useEffect(
    () => () => {
      if (reducedMotion) return;
      progress.setValue(0);
      Animated.timing(progress, {
        toValue: 1,
        duration: 450,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    },
    [progress, page, reducedMotion],
  );

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [120 * unit, 0] });
  const renderRange = (length, renderIndex) =>
    Array.from({ length }, (_, index) => renderIndex(index));
  return (
    <View style={styles.window}>
      <Animated.View
        style={[styles.columns, { gap: 44 * unit, opacity: progress, transform: [{ translateY }] }]}
      >
        {renderRange(columns, (column) => (
          <View key={column} style={styles.column}>
            {renderRange(rows, (row) => {
              const item = items[column * rows + row];
              return (
                <View
                  key={row}
                  style={[styles.row, { gap: 12 * unit }, item && row > 0 && styles.ruled]}
                >
                  {item && renderItem(item)}
                </View>
              );
            })}
          </View>
        ))}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderTopColor: DARK.hairline },
});
