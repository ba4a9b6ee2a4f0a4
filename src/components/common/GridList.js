import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { ContentWidth, Stack, useColumns, useContentWidth } from './Layout';
import { LongList } from './LongList';

/** A virtualized grid whose column count follows `minWidth`. `renderCell` receives one item. */
export const GridList = ({ minWidth, renderCell, header, ...props }) => {
  const columnCount = useColumns(minWidth);
  const cellWidth = (useContentWidth() + space.md) / columnCount - space.md;
  return (
    <View style={styles.list}>
      <LongList
        key={columnCount}
        numColumns={columnCount}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ContentWidth value={cellWidth}>{renderCell(item)}</ContentWidth>
          </View>
        )}
        ListHeaderComponent={header ? <Stack style={styles.section}>{header}</Stack> : null}

        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -space.md / 2 },
  cell: { flexGrow: 1, paddingHorizontal: space.md / 2, paddingBottom: space.md },
  section: { paddingHorizontal: space.md / 2, paddingBottom: space.md },
});
