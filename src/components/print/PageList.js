import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Stack, useContentWidth } from '../common/Layout';
import { LongList } from '../common/LongList';
import { Text } from '../common/Text';
import { PageFrame } from './PageFrame';

const Page = memo(function Page({ printout, number }) {
  const styles = useStyles();
  const { width, height, pageCount } = printout;
  const scale = Math.min(1, (useContentWidth() - 2 * space.md) / width);
  const label = `Page ${number} of ${pageCount}`;
  return (
    <Stack gap="xs" style={styles.page}>
      <View style={[styles.paper, { width: width * scale, height: height * scale }]}>
        <PageFrame
          html={printout.toHtml(number)}
          label={label}
          size={{ width, height }}
          scale={scale}
        />
      </View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Stack>
  );
});

/** Virtualized list of a printout's pages. */
export const PageList = ({ printout }) => {
  const pages = useMemo(
    () =>
      Array.from({ length: printout.pageCount }, (_, index) => ({ printout, number: index + 1 })),
    [printout],
  );
  return (
    <View style={useStyles().desk}>
      <LongList
        key={printout.pageCount}
        data={pages}
        renderItem={({ item }) => <Page {...item} />}
      />
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  desk: { flex: 1, borderRadius: radius.tile, backgroundColor: theme.fill, overflow: 'hidden' },
  page: { alignItems: 'center', paddingTop: space.md },
  paper: {
    backgroundColor: theme.white,
    overflow: 'hidden',
    boxShadow: '0 1px 5px rgba(0, 0, 0, 0.25)',
  },
}));
