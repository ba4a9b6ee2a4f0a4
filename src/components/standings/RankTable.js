import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useState } from 'react';
import { useTextScale } from '../../hooks/useLayout';
import { space, themedStyles } from '../../theme';
import { Button } from '../common/Button';
import { Row, Stack, useContentWidth } from '../common/Layout';
import { LongList } from '../common/LongList';
import { Text } from '../common/Text';
import { RankRow } from './RankRow';

const WIDTHS = { rank: 46, name: 140, figure: 62 };
const MAX_WRAPPED_COLUMNS = 12;

/** Computes the visible column count. If too few fit, the cells wrap below the name. */
function useColumnLayout({ columns, figures, cellWidth, hasDecimals, brief }) {
  const scale = useTextScale();
  const width = useContentWidth() / scale;
  const isWide = width > 560;
  const figure = WIDTHS.figure + (isWide ? 16 : 0) + (hasDecimals ? 14 : 0);
  const availableWidth =
    width - WIDTHS.rank - WIDTHS.name - (isWide ? 50 : 0) - figure * figures.length;
  const fittingCount = Math.max(0, Math.floor(availableWidth / cellWidth));
  const underName = !brief && fittingCount < Math.min(columns.length, 8);
  // With too little width, only the ranking figure stays beside the name.
  const isCompact = width - WIDTHS.rank - figure * figures.length < WIDTHS.name;
  const count = Math.min(columns.length, underName ? MAX_WRAPPED_COLUMNS : fittingCount);
  const cell = underName ? cellWidth + 26 : Math.min(72, availableWidth / Math.max(count, 1));
  return { count, underName, cell: cell * scale, figure: figure * scale, isCompact };
}

/**
 * Standings of any kind. `columns` and `figures` are headings, the last figure being the one that
 * ranks. `describe(row)` is `{ id, name, detail, cells: [{ text, struck }], figures: [text] }`.
 * `onOpen(id)` should be stable. A `brief` table shows only the latest columns that fit.
 */
export const RankTable = ({
  rows,
  columns,
  figures,
  describe,
  onOpen,
  legend = [],
  cellWidth = 44,
  hasDecimals,
  brief,
  header,
  empty,
}) => {
  const styles = useStyles();
  const layout = useColumnLayout({ columns, figures, cellWidth, hasDecimals, brief });
  const [pageOffset, setPageOffset] = useState(0);
  const startIndex = Math.max(0, columns.length - layout.count * (pageOffset + 1));
  const visibleColumns = columns.slice(startIndex, startIndex + layout.count);

  const wrappedFigureCount = layout.isCompact ? figures.length - 1 : 0;
  const renderHeading = (label, style) => (
    <Text key={label} variant="label" tone="muted" align="right" style={style}>
      {label}
    </Text>
  );
  const renderRow = ({ item }) => {
    const { cells, figures: values, ...rowProps } = describe(item);
    const wrappedFigures = figures
      .slice(0, wrappedFigureCount)
      .map((label, index) => ({ label, text: values[index] }));
    const labelled = visibleColumns.map((label, index) => ({
      label,
      ...cells[startIndex + index],
    }));
    return (
      <RankRow
        rank={item.rank}
        tied={item.tied}
        {...rowProps}
        cells={[...wrappedFigures, ...labelled]}
        figures={values.slice(wrappedFigureCount)}
        layout={layout}
        onOpen={onOpen}
      />
    );
  };
  const legendView = (
    <Stack gap="xs" style={styles.legend}>
      {legend.map((line) => (
        <Text key={line} variant="caption" tone="muted">
          {line}
        </Text>
      ))}
    </Stack>
  );

  return (
    <Stack gap="none" grow>
      {!brief && layout.count < columns.length && (
        <Row spread wrap>
          <Button
            variant="plain"
            small
            icon={ArrowLeft01Icon}
            label="Earlier"
            disabled={startIndex === 0}
            onPress={() => setPageOffset(pageOffset + 1)}
          />
          <Button
            variant="plain"
            small
            icon={ArrowRight01Icon}
            label="Later"
            disabled={pageOffset === 0}
            onPress={() => setPageOffset(pageOffset - 1)}
          />
        </Row>
      )}
      <Row gap="none" style={styles.headings}>
        <Text variant="label" tone="muted" style={styles.rank}>
          Rank
        </Text>
        <Text variant="label" tone="muted" grow numberOfLines={1}>
          Player
        </Text>
        {!layout.underName &&
          visibleColumns.map((label) => renderHeading(label, { width: layout.cell }))}
        {figures
          .slice(wrappedFigureCount)
          .map((label) =>
            renderHeading(label, layout.isCompact ? styles.tight : { width: layout.figure }),
          )}
      </Row>
      <LongList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={rows.length > 0 ? legendView : null}
      />
    </Stack>
  );
};

const useStyles = themedStyles((theme) => ({
  headings: { paddingBottom: 6, borderBottomWidth: 1, borderBottomColor: theme.hairline },
  rank: { minWidth: WIDTHS.rank, paddingRight: space.sm },
  tight: { paddingLeft: space.sm },
  legend: { paddingTop: space.md },
}));
