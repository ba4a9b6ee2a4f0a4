import { Grid } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Gallery } from '../../components/print/Gallery';
import { KitHero } from '../../components/print/KitHero';
import { PaperRow } from '../../components/print/PaperOptions';
import { RuleSetRow } from '../../components/print/RuleSetRow';
import { playersWithStaleSlips } from '../../domain/event/slips.js';
import { countOf } from '../../domain/text.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';

export const PrintCentreScreen = ({ event }) => {
  const go = useEventNavigation(event.id);
  const stale = event.state === 'finished' ? 0 : playersWithStaleSlips(event).length;
  return (
    <Screen title="Print Centre">
      {event.players.length === 0 && (
        <Notice
          text="There are no players yet, so cards and slips print blank."
          action={{ label: 'Add players', run: () => go.to('Roster') }}
        />
      )}
      {stale > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(stale, 'player needs', 'players need')} a new slip`}
          action={{
            label: 'See the slips',
            run: () => go.to('PrintPreview', { kind: 'playerSlips' }),
          }}
        />
      )}
      <KitHero event={event} />
      <Grid minWidth={300} most={2} gap="sm">
        <RuleSetRow event={event} />
        <PaperRow />
      </Grid>
      <Gallery event={event} />
    </Screen>
  );
};
