import { memo } from 'react';
import { space, themedStyles } from '../../theme';
import { Labelled } from '../common/Labelled';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RankBadge } from './RankBadge';

const RankRowContent = ({ id, rank, tied, name, detail, cells, figures, layout, onOpen }) => {
  const styles = useStyles();
  const wrapsCells = layout.underName || layout.isCompact;
  const figureWidth = layout.isCompact ? styles.tight : { minWidth: layout.figure };
  const getFigureVariant = (index) => (index < figures.length - 1 ? 'strong' : 'heading');
  return (
    <Touchable onPress={() => onOpen(id)} style={styles.row}>
      <Row gap="none">
        <Row grow>
          <RankBadge rank={rank} tied={tied} />
          <Labelled title={name} detail={detail} />
        </Row>
        {!wrapsCells &&
          cells.map(({ label, text, struck }) => (
            <Text
              key={label}
              tone="muted"
              align="right"
              style={[{ minWidth: layout.cell }, struck && styles.struck]}
            >
              {text}
            </Text>
          ))}
        {figures.map((text, index) => (
          <Text key={index} variant={getFigureVariant(index)} align="right" style={figureWidth}>
            {text}
          </Text>
        ))}
      </Row>
      {wrapsCells && (
        <Row gap="none" wrap style={styles.under}>
          {cells.map(({ label, text, struck }) => (
            <Text
              key={label}
              variant="caption"
              tone="muted"
              style={[styles.cell, { minWidth: layout.cell }]}
            >
              {label}{' '}
              <Text variant="label" style={struck && styles.struck}>
                {text}
              </Text>
            </Text>
          ))}
        </Row>
      )}
    </Touchable>
  );
};

// Rows are rebuilt after every score, so they are compared by value.
const hasSameContent = (previous, next) =>
  previous.onOpen === next.onOpen && JSON.stringify(previous) === JSON.stringify(next);

export const RankRow = memo(RankRowContent, hasSameContent);

const useStyles = themedStyles((theme) => ({
  row: { gap: 2, paddingVertical: 9, borderBottomWidth: 1, borderBottomColor: theme.hairline },
  under: { paddingLeft: 46 },
  cell: { paddingRight: 6 },
  tight: { paddingLeft: space.sm },
  struck: { textDecorationLine: 'line-through' },
}));
