import File01Icon from '@hugeicons/core-free-icons/File01Icon';
import { useState } from 'react';
import { changeSettings, useSettings } from '../../store/settings';
import { Checkbox } from '../common/Checkbox';
import { Stack } from '../common/Layout';
import { ListGroup, ListRow } from '../common/ListRow';
import { Options } from '../common/Options';
import { OptionsSheet } from './OptionsSheet';

const PAPER_NAMES = { letter: 'Letter', a4: 'A4' };

/** Paper size and large print, which are remembered for every document. */
export const PaperOptions = () => {
  const { paper, largePrint } = useSettings();
  return (
    <Stack gap="sm">
      <Options
        label="Paper"
        options={Object.entries(PAPER_NAMES).map(([value, label]) => ({ value, label }))}
        value={paper}
        onChange={(value) => changeSettings({ paper: value })}
      />
      <Checkbox
        label="Large print"
        hint="Bigger type, on more pages."
        value={largePrint}
        onChange={(value) => changeSettings({ largePrint: value })}
      />
    </Stack>
  );
};

/** "Letter paper", or "A4 paper, large print". */
export const usePaperName = () =>
  useSettings(
    ({ paper, largePrint }) => `${PAPER_NAMES[paper]} paper${largePrint ? ', large print' : ''}`,
  );

export const PaperRow = () => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={File01Icon}
          color="blue"
          title={usePaperName()}
          detail="Print on one side only"
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      {open && (
        <OptionsSheet onClose={() => setOpen(false)}>
          <PaperOptions />
        </OptionsSheet>
      )}
    </>
  );
};
