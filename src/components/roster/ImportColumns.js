import { EVERY_COLUMN } from '../../domain/files/roster/columns.js';
import { LIMITS } from '../../domain/limits.js';
import { Options } from '../common/Options';
import { FoldedSection } from '../common/Section';

const NO_COLUMN = { value: null, label: 'None' };

/** Column mapping for a tabular roster. `table` is from `readRoster`. */
export const ImportColumns = ({ table, onChange }) => {
  const options = table.choices.map(({ column, heading, example }) => ({
    value: column,
    label: heading.slice(0, LIMITS.nameLength),
    hint: `For example: ${example.slice(0, LIMITS.titleLength)}`,
  }));
  const bindColumn = (role) => ({
    minWidth: 110,
    value: table.columns[role],
    onChange: (column) => onChange({ ...table.columns, [role]: column }),
  });
  return (
    <FoldedSection
      title="Columns"
      detail={
        table.unclear ? 'Check which ones hold the names' : 'Only names and club IDs are kept'
      }
      forcedOpen={table.unclear}
    >
      <Options
        label="Name"
        options={[...options, { value: EVERY_COLUMN, label: 'Every column' }]}
        {...bindColumn('name')}
      />
      <Options
        label="Surname, if it has its own column"
        options={[NO_COLUMN, ...options]}
        {...bindColumn('surname')}
      />
      <Options label="Club ID" options={[NO_COLUMN, ...options]} {...bindColumn('clubId')} />
    </FoldedSection>
  );
};
