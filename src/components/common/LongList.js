import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';

const STAY_PUT = { disabled: true };

/** A list that draws only the rows in view. Put it in a `<Screen scroll={false}>`. */
export const LongList = (props) => (
  <FlashList
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={STAY_PUT}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({ content: { paddingBottom: space.lg } });
