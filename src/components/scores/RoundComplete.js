import { owedTables } from '../../domain/event/tables.js';
import { Grid } from '../common/Layout';
import { Notice } from '../common/Notice';
import { NextStepButton } from '../event/NextStepButton';

/** Shown when every card of `round` is entered, with the event's next step. */
export const RoundComplete = ({ event, round }) => {
  if (owedTables(round).length > 0) return null;
  return (
    <Grid minWidth={240} most={2} gap="sm">
      <Notice tone="good" title={`Every card for round ${round.number} is in`} />
      <NextStepButton event={event} />
    </Grid>
  );
};
