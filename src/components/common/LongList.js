import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';

const NO_SCROLL_ANCHORING = { disabled: true };
// Each initial batch forces a synchronous layout, so larger batches mount faster.
const INITIAL_BATCH = { initialDrawBatchSize: 6 };
const DRAW_DISTANCE = 250;

/** A virtualized list for a `<Screen scroll={false}>`. It mounts after the screen's first paint. */
export const LongList = (props) => {
  const isReady = useDeferredValue(true, false);
  if (!isReady) return null;
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      overrideProps={INITIAL_BATCH}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ content: { paddingBottom: space.lg } });
