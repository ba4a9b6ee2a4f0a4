import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { memo } from 'react';
import { owedTables, tablesOf } from '../../domain/event/tables.js';
import { radius, themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CHILDREN_WIDTH_IN_CHIPS = 4;

const TableChip = memo(function TableChip({ table, state, onSelect }) {
  const styles = useStyles();
  const tone = { selected: 'ground', scored: 'green', waiting: 'ink' }[state];
  return (
    <Touchable
      label={`Table ${table}, ${state}`}
      onPress={() => onSelect(table)}
      style={[styles.chip, styles[state]]}
    >
      <Text variant="heading" tone={tone}>
        {table}
      </Text>
      {state === 'scored' && <Icon icon={Tick02Icon} tone="green" size={16} />}
    </Touchable>
  );
});

/** Above `maxCount` tables, only the outstanding ones are listed, followed by `children`. */
export const TableChips = ({ round, selectedTable, maxCount = Infinity, onSelect, children }) => {
  const owed = new Set(owedTables(round));
  const all = tablesOf(round).map(({ table }) => table);
  const listed =
    all.length > maxCount ? all.filter((table) => owed.has(table) || table === selectedTable) : all;

  function getState(table) {
    if (table === selectedTable) return 'selected';
    return owed.has(table) ? 'waiting' : 'scored';
  }

  return (
    <Row wrap style={useStyles().chips}>
      {listed
        .slice(0, all.length > maxCount ? maxCount - CHILDREN_WIDTH_IN_CHIPS : maxCount)
        .map((table) => (
          <TableChip key={table} table={table} state={getState(table)} onSelect={onSelect} />
        ))}
      {all.length > maxCount && children}
    </Row>
  );
};

const useStyles = themedStyles((theme) => ({
  chips: { gap: 6 },
  chip: {
    minWidth: 47,
    minHeight: 50,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selected: { backgroundColor: theme.ink },
  scored: { backgroundColor: theme.greenWash },
  waiting: {
    backgroundColor: theme.fill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.outline,
  },
}));
